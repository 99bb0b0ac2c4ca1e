import { CopyButton } from '../../components/copy-button';
import { WriteButton } from '../../components/write-button';
import { useHasFeed, useIssueFeed, useRevokeFeed } from '../../data/calendar';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Detail } from '../../ui/rows';
import { Text } from '../../ui/text';

const TEXT = {
  title: { ja: 'カレンダーアプリに表示する', en: 'Show in your calendar app' },
  note: {
    ja: 'リンクをカレンダーアプリで購読すると、確定したシフトが自動で入ります。リンクを知っている人は誰でも見られます。',
    en: 'Subscribe to a link, and confirmed shifts appear by themselves. Anyone who has the link can see them.',
  },
  make: { ja: 'リンクを作る', en: 'Make a link' },
  remake: { ja: 'リンクを作り直す', en: 'Replace the link' },
  revoke: { ja: 'リンクを無効にする', en: 'Revoke the link' },
};

export function FeedCard() {
  const { t } = useLanguage();
  const [isOn, issue, revoke] = [useHasFeed().data, useIssueFeed(), useRevokeFeed()];
  const address = issue.data;
  return (
    <Card>
      <Detail label={t(TEXT.title)} value={t(TEXT.note)} />
      {address ? (
        <>
          <Text size="small" selectable>
            {address}
          </Text>
          <CopyButton text={address} />
        </>
      ) : (
        <WriteButton
          kind="secondary"
          label={t(isOn ? TEXT.remake : TEXT.make)}
          write={issue}
          onPress={issue.mutate}
        />
      )}
      {isOn && (
        <WriteButton
          kind="link"
          label={t(TEXT.revoke)}
          write={revoke}
          onPress={() => revoke.mutate(undefined, { onSuccess: issue.reset })}
        />
      )}
    </Card>
  );
}
