import { type Href, router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { listActiveReminders, type ReminderKind } from '@/lib/core/insights/reminders';
import { useServices } from '@/lib/core/services/context';

import { usePermissionRefresh, useReminderPermission } from './useReminderPermission';
import { useReminderSettings } from './useReminderSettings';

const REMINDER_ROUTES: Record<ReminderKind, Href> = {
  weighIn: '/weigh-in',
  foodNoise: '/food-noise',
  checkIn: '/check-in',
  cravingPeak: '/food-noise',
};

/** Keeps the scheduled notifications equal to the active reminders. */
export function useReminderScheduling(): void {
  usePermissionRefresh();
  const { reminders, crashReporter } = useServices();
  const { permission } = useReminderPermission();
  const { settings, context } = useReminderSettings();
  const scheduledJson = useRef<string | null>(null);

  useEffect(() => {
    if (permission === null) return;
    const activeReminders = permission === 'granted' ? listActiveReminders(settings, context) : [];
    const json = JSON.stringify(activeReminders);
    if (json === scheduledJson.current) return;
    scheduledJson.current = json;
    reminders.replaceAll(activeReminders).catch((error: unknown) => {
      // The next change retries.
      scheduledJson.current = null;
      crashReporter.reportError('reminders.schedule', error);
    });
  }, [permission, settings, context, reminders, crashReporter]);
}

export function useReminderTaps(): void {
  const { reminders } = useServices();
  useEffect(
    () => reminders.subscribeToTaps((kind) => router.navigate(REMINDER_ROUTES[kind])),
    [reminders],
  );
}
