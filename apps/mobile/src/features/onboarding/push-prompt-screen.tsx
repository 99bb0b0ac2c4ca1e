import { useState } from 'react';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useLocalState } from '../../data/local-state';
import { useSavePreferences } from '../../data/me';
import { useAskForNotifications } from '../../data/notifications';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CheckRow } from '../../ui/check-row';
import { BellRingIcon, CheckIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { IconLine } from '../../ui/rows';
import { Text } from '../../ui/text';

const TEXT = {
  title: { ja: '大事なお知らせを受け取りましょう', en: 'Hear about what matters' },
  body: {
    ja: '「設定」で、あとから変更できます。',
    en: 'You can change this later in Settings.',
  },
  promotions: {
    ja: 'おすすめの求人やキャンペーンも受け取る',
    en: 'Also send me promotions and suggested shifts',
  },
  allow: { ja: '通知を許可する', en: 'Allow notifications' },
};

const REASONS = [
  { ja: 'シフトが確定したとき', en: 'When a shift is confirmed' },
  { ja: '時間や場所が変わったとき', en: 'When its time or place changes' },
  { ja: '給与が振り込まれたとき', en: 'When you have been paid' },
];

const answer = (isGranted: boolean) =>
  useLocalState.setState({ pushAnswer: isGranted ? 'granted' : 'declined' });

export function PushPromptScreen() {
  const { t } = useLanguage();
  const preferences = useSavePreferences();
  const ask = useAskForNotifications();
  const [wantsPromotions, setWantsPromotions] = useState(false);

  async function allow(): Promise<void> {
    const isGranted = await ask.mutateAsync();
    if (wantsPromotions)
      preferences.mutate({ pushPromo: true }, { onSuccess: () => answer(isGranted) });
    else answer(isGranted);
  }
  const footer = (
    <>
      <WriteButton label={t(TEXT.allow)} write={preferences} onPress={allow} />
      <Button kind="link" label={t(COMMON.notNow)} onPress={() => answer(false)} />
    </>
  );
  return (
    <Screen root footer={footer}>
      <Placeholder icon={BellRingIcon} title={t(TEXT.title)} body={t(TEXT.body)} />
      <Card>
        {REASONS.map((reason) => (
          <IconLine key={reason.en} icon={CheckIcon}>
            <Text>{t(reason)}</Text>
          </IconLine>
        ))}
      </Card>
      <Card>
        <CheckRow
          label={t(TEXT.promotions)}
          checked={wantsPromotions}
          onChange={setWantsPromotions}
        />
      </Card>
    </Screen>
  );
}
