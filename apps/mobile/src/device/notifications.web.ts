import type { Notification as Notice } from '@single-shift/api-client';
import type { NotificationPermission } from './notifications';

let handleTap: ((notice: Notice) => void) | undefined;

// Safari on iOS has no Notification outside an installed app.
const isSupported = 'Notification' in globalThis;

export const askForNotifications = async (): Promise<boolean> =>
  isSupported && (await Notification.requestPermission()) === 'granted';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'blocked' } as const;

export const notificationPermission = async (): Promise<NotificationPermission> =>
  isSupported ? PERMISSIONS[Notification.permission] : 'blocked';

export const pushToken = async (): Promise<string | null> => null;

export const onPush = () => () => undefined;

export async function showNotification(notice: Notice): Promise<void> {
  if ((await notificationPermission()) !== 'granted') return;
  new Notification(notice.title, { body: notice.body, tag: notice.id }).addEventListener(
    'click',
    () => {
      focus();
      handleTap?.(notice);
    },
  );
}

export function onNotificationTap(handle: (notice: Notice) => void): () => void {
  handleTap = handle;
  return () => {
    handleTap = undefined;
  };
}
