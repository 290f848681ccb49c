import { useMemo } from 'react';

import { findCravingPeak } from '@/lib/core/insights/cravings';
import { type ReminderContext, reminderSettingsSchema } from '@/lib/core/insights/reminders';
import { useToday } from '@/lib/core/services/today';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { useCurrentPhase, useDeviceValue, useProfile, useRecords } from '@/lib/core/store/hooks';

/** Kept per phone, as the notification permission is. */
export const reminderSettingsValue = defineDeviceValue('reminderSettings', reminderSettingsSchema, {
  edited: {},
  isCravingPeakEnabled: false,
});

export function useReminderSettings() {
  const [settings] = useDeviceValue(reminderSettingsValue);
  const { phase } = useCurrentPhase();
  const { isWeightTrackingPaused } = useProfile();
  const logs = useRecords('foodNoiseLogs');
  const today = useToday();
  const cravingPeak = useMemo(() => findCravingPeak(logs, today), [logs, today]);
  const context: ReminderContext = { phase, isWeightTrackingPaused, cravingPeak };
  return { settings, context };
}
