import { useState } from 'react';
import { useSignOut } from '../../data/auth';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { LogOutIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const TEXT = {
  title: { ja: 'ログアウトしますか？', en: 'Sign out?' },
  note: {
    ja: 'この端末に保存したシフトは消えます。予約はそのままです。',
    en: 'Shifts saved on this phone are cleared. Your bookings stay as they are.',
  },
};

export function SignOut() {
  const { t } = useLanguage();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <LinkRow icon={LogOutIcon} label={t(COMMON.signOut)} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet title={t(TEXT.title)} onClose={() => setIsAsking(false)}>
          <Text quiet>{t(TEXT.note)}</Text>
          <Button
            kind="danger"
            label={t(COMMON.signOut)}
            busy={signOut.isPending}
            onPress={signOut.mutate}
          />
        </Sheet>
      )}
    </>
  );
}
