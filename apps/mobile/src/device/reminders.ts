import * as Notifications from 'expo-notifications';
import { CHANNEL } from './notifications';

export interface Reminder {
  applicationId: string;
  at: Date;
  title: string;
  body: string;
}

async function replaceAll(reminders: Reminder[]): Promise<void> {
  // Reminders are all that the app ever schedules.
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { applicationId, at: date, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: applicationId,
      content: {
        title,
        body,
        data: { type: 'application_status', status: 'confirmed', applicationId },
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  }
}

let lastChange = Promise.resolve();

/** The phone shows these by itself, with the app closed and no signal. Changes are made in turn. */
export function setReminders(reminders: Reminder[]): void {
  // One that fails is made again at the next start.
  lastChange = lastChange.then(() => replaceAll(reminders)).catch(() => undefined);
}
