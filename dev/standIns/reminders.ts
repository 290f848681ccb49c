import type { ActiveReminder, ReminderKind } from '@/lib/core/insights/reminders';
import type { ReminderPermission, ReminderService } from '@/lib/core/services/reminders';

type ReminderStandIn = ReminderService & {
  listScheduled(): readonly ActiveReminder[];
  simulateTap(kind: ReminderKind): void;
};

/**
 * Keeps the schedule in memory. The `notifications` control is `granted`, `denied`, or `refuse`
 * (undetermined, and the prompt is refused); without it the prompt is accepted.
 */
export function createReminderStandIn(controls: URLSearchParams): ReminderStandIn {
  const control = controls.get('notifications');
  let permission: ReminderPermission =
    control === 'granted' || control === 'denied' ? control : 'undetermined';
  let scheduled: readonly ActiveReminder[] = [];
  const listeners = new Set<(kind: ReminderKind) => void>();
  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === 'undetermined') permission = control === 'refuse' ? 'denied' : 'granted';
      return permission;
    },
    // The simulated user allows notifications there.
    openSettings: async () => {
      permission = 'granted';
    },
    replaceAll: async (reminders) => {
      scheduled = reminders;
    },
    cancelAll: async () => {
      scheduled = [];
    },
    subscribeToTaps: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listScheduled: () => scheduled,
    simulateTap: (kind) => listeners.forEach((listener) => listener(kind)),
  };
}
