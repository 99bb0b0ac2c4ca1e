import type { LocalNotification } from './notifications';

const taps = new EventTarget();

// Safari on iOS has no Notification outside an installed app.
const isSupported = 'Notification' in globalThis;

export const askForNotifications = async (): Promise<boolean> =>
  isSupported && (await Notification.requestPermission()) === 'granted';

export const pushToken = async (): Promise<string | null> => null;

export async function showNotification({ id, title, body }: LocalNotification): Promise<void> {
  if (!isSupported || Notification.permission !== 'granted') return;
  new Notification(title, { body, tag: id }).addEventListener('click', () => {
    focus();
    taps.dispatchEvent(new Event('tap'));
  });
}

export function onNotificationTap(handle: () => void): () => void {
  taps.addEventListener('tap', handle);
  return () => taps.removeEventListener('tap', handle);
}
