import { format, parseISO } from 'date-fns';

/** A calendar day without a time zone, as 'YYYY-MM-DD'. String order is date order. */
export type LocalDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar day of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | number): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns midnight at the start of `date` in the device's time zone. */
export function toStartOfDay(date: LocalDate): Date {
  return parseISO(date);
}

/** Returns the count of days since 1970-01-01. A date-only ISO string parses as UTC. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Monday through 6 for Sunday. Day number 0 is a Thursday. */
export function getWeekdayIndex(dayNumber: number): number {
  return (((dayNumber + 3) % 7) + 7) % 7;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return shiftDate(date, -getWeekdayIndex(toDayNumber(date)));
}
