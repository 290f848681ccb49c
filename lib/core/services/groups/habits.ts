import { requestReview } from 'expo-store-review';

import { createDeviceReminders, type ReminderService } from '@/lib/core/services/reminders';

export type HabitServices = {
  reminders: ReminderService;
  /** Asks the system to show its rating prompt. Rejects while the app is in the background. */
  requestStoreReview(): Promise<void>;
};

export function createDeviceHabitServices(): HabitServices {
  return { reminders: createDeviceReminders(), requestStoreReview: requestReview };
}
