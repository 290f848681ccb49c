import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import {
  type ActiveReminder,
  REMINDER_KINDS,
  type ReminderKind,
} from '@/lib/core/insights/reminders';
import { t } from '@/lib/i18n';

export type ReminderPermission = 'undetermined' | 'granted' | 'denied';

export interface ReminderService {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt while the permission is undetermined. */
  requestPermission(): Promise<ReminderPermission>;
  openSettings(): Promise<void>;
  /** Replaces every scheduled notification with those of `reminders`. */
  replaceAll(reminders: readonly ActiveReminder[]): Promise<void>;
  /** Removes every scheduled and delivered notification. */
  cancelAll(): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToTaps(listener: (kind: ReminderKind) => void): () => void;
}

/** A weekly trigger has no time zone, so iOS fires it at local time after travel or a clock change. */
function scheduleReminder({ kind, weekdays, hour, minute }: ActiveReminder): Promise<string>[] {
  return weekdays.map((weekdayIndex) =>
    Notifications.scheduleNotificationAsync({
      identifier: `${kind}-${weekdayIndex}`,
      content: {
        title: t(`reminders.notifications.${kind}.title`),
        body: t(`reminders.notifications.${kind}.body`),
        sound: true,
        data: { kind },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        // iOS numbers Sunday as 1.
        weekday: ((weekdayIndex + 1) % 7) + 1,
        hour,
        minute,
      },
    }),
  );
}

function subscribeToTaps(listener: (kind: ReminderKind) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { data } = response.notification.request.content;
    const kind = REMINDER_KINDS.find((candidate) => candidate === data?.kind);
    if (kind) listener(kind);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Sets no notification handler, so a reminder does not interrupt someone who is using the app. */
export function createDeviceReminders(): ReminderService {
  // Interleaved calls would leave the notifications of an earlier schedule behind.
  let queueTail: Promise<unknown> = Promise.resolve();
  const cancelScheduledThen = async (task: () => Promise<unknown>): Promise<void> => {
    const result = queueTail.then(Notifications.cancelAllScheduledNotificationsAsync).then(task);
    queueTail = result.catch(() => undefined);
    await result;
  };

  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => {
      const request = { ios: { allowAlert: true, allowSound: true } };
      return (await Notifications.requestPermissionsAsync(request)).status;
    },
    openSettings,
    replaceAll: (reminders) =>
      cancelScheduledThen(() => Promise.all(reminders.flatMap(scheduleReminder))),
    cancelAll: () => cancelScheduledThen(Notifications.dismissAllNotificationsAsync),
    subscribeToTaps,
  };
}
