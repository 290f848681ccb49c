import { format } from 'date-fns';

import { ALL_WEEKDAYS, type ReminderSchedule } from '@/lib/core/insights/reminders';
import { t } from '@/lib/i18n';
import { formatTimeOfDay } from '@/lib/i18n/dates';

/** Formats a weekday index with a date-fns `pattern`. 1 January 2001 is a Monday. */
export function formatWeekday(weekdayIndex: number, pattern: 'EEE' | 'EEEE' | 'EEEEE'): string {
  return format(new Date(2001, 0, 1 + weekdayIndex), pattern);
}

/** Formats a schedule as 'Mon, Wed, Fri at 7:30 am'. */
export function describeSchedule({ weekdays, hour, minute }: ReminderSchedule): string {
  const pattern = weekdays.length === 1 ? 'EEEE' : 'EEE';
  const days =
    weekdays.length === ALL_WEEKDAYS.length
      ? t('reminders.everyDay')
      : weekdays.map((weekdayIndex) => formatWeekday(weekdayIndex, pattern)).join(', ');
  return t('reminders.schedule', { days, time: formatTimeOfDay(hour, minute) });
}
