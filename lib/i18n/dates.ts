import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';

import { t } from './index';

/** Formats a 'YYYY-MM-DD' date as '9 Jan 2027'. */
export function formatFullDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Formats a 'YYYY-MM-DD' date as 'Sat 9 Jan', with the year when it is not the year of `today`. */
export function formatShortDate(date: string, today: string): string {
  const pattern = isSameYear(parseISO(date), parseISO(today)) ? 'EEE d MMM' : 'EEE d MMM yyyy';
  return format(parseISO(date), pattern);
}

/** As `formatShortDate`, with 'Today' and 'Yesterday'. */
export function formatRelativeDate(date: string, today: string): string {
  const daysAgo = differenceInCalendarDays(parseISO(today), parseISO(date));
  if (daysAgo === 0) return t('common.today');
  return daysAgo === 1 ? t('common.yesterday') : formatShortDate(date, today);
}

/** Formats the month of `date` as 'January', with the year when it is not the year of `today`. */
export function formatMonth(date: string, today: string): string {
  return format(parseISO(date), isSameYear(parseISO(date), parseISO(today)) ? 'MMMM' : 'MMMM yyyy');
}

/** Formats a local time as '9:05 pm'. */
export function formatTimeOfDay(hour: number, minute: number): string {
  return format(new Date(2000, 0, 1, hour, minute), 'h:mm aaa');
}

/** Formats a remaining time as '2:05', rounding up to whole seconds. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
