import { z } from 'zod';

import type { Phase } from '@/lib/core/model/records';

import type { CravingPeak } from './cravings';

const EDITABLE_REMINDER_KINDS = ['weighIn', 'foodNoise', 'checkIn'] as const;
export type EditableReminderKind = (typeof EDITABLE_REMINDER_KINDS)[number];

export const REMINDER_KINDS = [...EDITABLE_REMINDER_KINDS, 'cravingPeak'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Weekday indexes; 0 is Monday. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const reminderSchema = z.object({
  isEnabled: z.boolean(),
  weekdays: z.array(z.int().min(0).max(6)).min(1),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});
export type Reminder = z.infer<typeof reminderSchema>;
/** Wall-clock days and time, without a time zone. */
export type ReminderSchedule = Omit<Reminder, 'isEnabled'>;

export const reminderSettingsSchema = z.object({
  /** The reminders that the user changed. Every other one follows the phase's default. */
  edited: z.partialRecord(z.enum(EDITABLE_REMINDER_KINDS), reminderSchema),
  isCravingPeakEnabled: z.boolean(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export type ReminderContext = {
  phase: Phase;
  isWeightTrackingPaused: boolean;
  cravingPeak: CravingPeak | null;
};

export type ActiveReminder = ReminderSchedule & { kind: ReminderKind };

function getDefaultReminder(kind: EditableReminderKind, phase: Phase): Reminder {
  switch (kind) {
    case 'weighIn': {
      const weekdays = phase === 'maintaining' ? [0] : [0, 2, 4];
      return { isEnabled: true, weekdays, hour: 7, minute: 30 };
    }
    case 'foodNoise': {
      const isEnabled = phase === 'tapering' || phase === 'stopped';
      return { isEnabled, weekdays: ALL_WEEKDAYS, hour: 19, minute: 0 };
    }
    case 'checkIn':
      return { isEnabled: false, weekdays: ALL_WEEKDAYS, hour: 21, minute: 0 };
  }
}

export function resolveReminder(
  kind: EditableReminderKind,
  settings: ReminderSettings,
  phase: Phase,
): Reminder {
  return settings.edited[kind] ?? getDefaultReminder(kind, phase);
}

/** Returns the time 30 minutes before `peak`, which is the previous day for a peak at midnight. */
export function getPeakSchedule({ startHour, weekdayIndex }: CravingPeak): ReminderSchedule {
  const dayOffset = startHour === 0 ? 6 : 0;
  return {
    weekdays: weekdayIndex === null ? ALL_WEEKDAYS : [(weekdayIndex + dayOffset) % 7],
    hour: (startHour + 23) % 24,
    minute: 30,
  };
}

export function listAvailableKinds(isWeightTrackingPaused: boolean): EditableReminderKind[] {
  return EDITABLE_REMINDER_KINDS.filter((kind) => kind !== 'weighIn' || !isWeightTrackingPaused);
}

export function listActiveReminders(
  settings: ReminderSettings,
  { phase, isWeightTrackingPaused, cravingPeak }: ReminderContext,
): ActiveReminder[] {
  const reminders: ActiveReminder[] = listAvailableKinds(isWeightTrackingPaused).flatMap((kind) => {
    const { isEnabled, ...schedule } = resolveReminder(kind, settings, phase);
    return isEnabled ? { kind, ...schedule } : [];
  });
  if (settings.isCravingPeakEnabled && cravingPeak) {
    reminders.push({ kind: 'cravingPeak', ...getPeakSchedule(cravingPeak) });
  }
  return reminders;
}
