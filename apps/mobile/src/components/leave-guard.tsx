import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { useLanguage } from '../i18n/language';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

const TEXT = {
  title: { ja: '入力内容を破棄しますか？', en: 'Discard what you entered?' },
  body: { ja: 'まだ保存されていません。', en: 'It has not been saved yet.' },
  stay: { ja: '入力を続ける', en: 'Keep editing' },
  leave: { ja: '破棄する', en: 'Discard' },
};

/** Asks before a screen with unsaved input is left. */
export function LeaveGuard({ hasUnsaved }: { hasUnsaved: boolean }) {
  const { t } = useLanguage();
  const [leave, setLeave] = useState<() => void>();
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(hasUnsaved && !isDiscarded, ({ repeat }) => setLeave(() => repeat));
  useEffect(() => {
    if (isDiscarded) leave?.();
  }, [isDiscarded, leave]);

  if (!leave || isDiscarded) return null;
  const stay = () => setLeave(undefined);
  return (
    <Sheet title={t(TEXT.title)} onClose={stay}>
      <Text>{t(TEXT.body)}</Text>
      <Button label={t(TEXT.stay)} onPress={stay} />
      <Button kind="danger" label={t(TEXT.leave)} onPress={() => setIsDiscarded(true)} />
    </Sheet>
  );
}
