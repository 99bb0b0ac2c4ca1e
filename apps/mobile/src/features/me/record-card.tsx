import { suspensionRefusal } from '@single-shift/rules';
import { describeRefusal, describeReliability } from '@single-shift/words';
import { useReliability } from '../../data/applications';
import { useNow } from '../../data/clock';
import { useMe } from '../../data/me';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

const TEXT = {
  title: { ja: 'あなたの勤務記録', en: 'Your record' },
  note: {
    ja: '事務局にも同じ内容が表示されます。やむを得ないと認められた欠勤は数えません。',
    en: 'The office sees the same. An excused absence does not count.',
  },
};

export function RecordCard() {
  const { t, language } = useLanguage();
  const [facts, me, now] = [useReliability().data, useMe().data, useNow()];
  const suspension = me?.hasProfile && suspensionRefusal(me, now);
  if (!facts) return null;
  return (
    <Card>
      <Text bold>{t(TEXT.title)}</Text>
      <Text>{describeReliability(facts, language)}</Text>
      <Text size="small" quiet>
        {t(TEXT.note)}
      </Text>
      {suspension && <Callout tone="notice" text={describeRefusal(suspension, language)} />}
    </Card>
  );
}
