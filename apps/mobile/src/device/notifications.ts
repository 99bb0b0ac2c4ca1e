import type { Notification as Notice } from '@single-shift/api-client';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type NotificationPermission = 'granted' | 'unasked' | 'blocked';

/** The server's pushes name it too. */
export const CHANNEL = 'shifts';

const shownIds = new Set<unknown>();

Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    // A push that the server tried again can arrive just after the open app showed it itself.
    const id = request.content.data?.id;
    const isNew = !id || !shownIds.has(id);
    shownIds.add(id);
    return {
      shouldShowBanner: isNew,
      shouldShowList: isNew,
      shouldPlaySound: false,
      shouldSetBadge: false,
    };
  },
});

/** Until it exists, Android shows neither its prompt nor a push. */
async function makeChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance });
}

export async function askForNotifications(channelName: string): Promise<boolean> {
  await makeChannel(channelName);
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function notificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'blocked';
}

/** Null in a build that has no Expo project to issue one. */
export async function pushToken(channelName: string): Promise<string | null> {
  // The permission may have been given in the phone's settings, without our prompt.
  await makeChannel(channelName);
  const { projectId } = (Constants.expoConfig?.extra?.eas ?? {}) as { projectId?: string };
  if (!projectId) return null;
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

/** Reports a push that arrives while the app is open. */
export function onPush(handle: () => void): () => void {
  const subscription = Notifications.addNotificationReceivedListener(({ request: { trigger } }) => {
    if (trigger && 'type' in trigger && trigger.type === 'push') handle();
  });
  return () => subscription.remove();
}

/** One with the same id replaces its twin, so showing it twice does no harm. */
export async function showNotification(notice: Notice): Promise<void> {
  const { id, title, body } = notice;
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: notice },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

/** Also reports the tap that started the app, if one did. */
export function onNotificationTap(handle: (notice: Notice) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handle(response.notification.request.content.data as Notice);
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
