import type { Notification as Notice } from '@single-shift/api-client';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type NotificationPermission = 'granted' | 'unasked' | 'blocked';

export const CHANNEL = 'shifts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function askForNotifications(channelName: string): Promise<boolean> {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function notificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'blocked';
}

/** Null without permission, or in a build that has no Expo project to issue one. */
export async function pushToken(): Promise<string | null> {
  if (!Constants.easConfig?.projectId || !(await Notifications.getPermissionsAsync()).granted)
    return null;
  return (await Notifications.getExpoPushTokenAsync()).data;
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
