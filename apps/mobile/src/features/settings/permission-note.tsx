import { Platform } from 'react-native';
import { useAskForNotifications, useNotificationPermission } from '../../data/notifications';
import { openSystemSettings } from '../../device/links';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { BellIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/text';

const TEXT = {
  off: {
    ja: 'この端末では通知が許可されていません。',
    en: 'This phone does not allow our notifications.',
  },
  allow: { ja: '通知を許可する', en: 'Allow notifications' },
  system: { ja: '端末の通知設定', en: "The phone's notification settings" },
  browser: {
    ja: '通知の許可は、ブラウザのサイト設定で変更できます。',
    en: "The permission is changed in your browser's site settings.",
  },
};

/** The toggles decide what is sent. Whether it is shown is the system's to say. */
export function PermissionNote() {
  const { t } = useLanguage();
  const permission = useNotificationPermission().data;
  const ask = useAskForNotifications();
  if (permission === 'unasked') {
    return (
      <Callout tone="notice" text={t(TEXT.off)}>
        <Button kind="link" label={t(TEXT.allow)} onPress={ask.mutate} />
      </Callout>
    );
  }
  return (
    <>
      {permission === 'blocked' && <Callout tone="notice" text={t(TEXT.off)} />}
      {Platform.OS === 'web' ? (
        <Text size="small" quiet>
          {t(TEXT.browser)}
        </Text>
      ) : (
        <LinkRow icon={BellIcon} label={t(TEXT.system)} onPress={openSystemSettings} />
      )}
    </>
  );
}
