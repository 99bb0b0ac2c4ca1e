import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
}

const CHANNEL = 'shifts';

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

/** Null without permission, or in a build that has no Expo project to issue one. */
export async function pushToken(): Promise<string | null> {
  if (!Constants.easConfig?.projectId || !(await Notifications.getPermissionsAsync()).granted)
    return null;
  return (await Notifications.getExpoPushTokenAsync()).data;
}

/** One with the same id replaces its twin, so showing it twice does no harm. */
export async function showNotification({ id, title, body }: LocalNotification): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

export function onNotificationTap(handle: () => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
