import { format, isExists, isValid, parseISO } from 'date-fns';

import { type LocalDate, shiftDate, toLocalDate } from '@/lib/core/model/localDate';

export type DateOrder = 'dayFirst' | 'monthFirst';
/** The date that a cell means under each order; null where that gives no calendar day. */
export type DateCandidates = Record<DateOrder, LocalDate | null>;

const TIME_PATTERN =
  /(?:T|\bat )?\d{1,2}(?::\d\d){1,2}(?:[.,]\d+)?\s*(?:[ap]\.?m\.?)?\s*(?:Z|UTC|GMT)?(?:[+-]\d\d:?\d\d)?/i;
const UTC_PATTERN = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?(?:Z|UTC|\+00:?00)$/i;
const IGNORED_WORD_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun|of$|st$|nd$|rd$|th$)/;
const MONTH_PREFIXES = Array.from({ length: 12 }, (_, monthIndex) =>
  format(new Date(2000, monthIndex), 'MMM').toLowerCase(),
);
const MIN_YEAR = 1900;
/** Spreadsheets count days from this date. */
const SERIAL_EPOCH = '1899-12-30';
const NO_DATE: DateCandidates = { dayFirst: null, monthFirst: null };

function toCandidates(date: LocalDate | null): DateCandidates {
  return { dayFirst: date, monthFirst: date };
}

function buildDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const [month, day] = [Number(monthText), Number(dayText)];
  if (year < MIN_YEAR || year > 9999 || !isExists(year, month - 1, day)) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Reads a cell that is one number: 20260303, a spreadsheet's day serial, or Unix time. */
function parseNumericDate(digits: string): LocalDate | null {
  switch (digits.length) {
    case 5:
      return shiftDate(SERIAL_EPOCH, Number(digits));
    case 8:
      return buildDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
    case 10:
      return toLocalDate(Number(digits) * 1000);
    case 13:
      return toLocalDate(Number(digits));
    default:
      return null;
  }
}

function parseCalendarDate(text: string): DateCandidates {
  const digits = /^(\d+)(?:[.,]\d+)?$/.exec(text)?.[1];
  if (digits) return toCandidates(parseNumericDate(digits));

  const tokens = text.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
  const parts = tokens.filter((token) => !IGNORED_WORD_PATTERN.test(token));
  if (parts.length !== 3) return NO_DATE;
  const monthName = parts.find((part) => part >= 'a');
  if (monthName) {
    const month = String(MONTH_PREFIXES.indexOf(monthName.slice(0, 3)) + 1);
    const [first, second] = parts.filter((part) => part !== monthName) as [string, string?];
    const [year = '', day = ''] = first.length === 4 ? [first, second] : [second, first];
    return toCandidates(buildDate(year, month, day));
  }
  const [first, second, third] = parts as [string, string, string];
  if (first.length === 4) return toCandidates(buildDate(first, second, third));
  return { dayFirst: buildDate(third, second, first), monthFirst: buildDate(third, first, second) };
}

export function hasTimeOfDay(text: string): boolean {
  return TIME_PATTERN.test(text);
}

export function isTimeOnly(text: string): boolean {
  return text !== '' && text.replace(TIME_PATTERN, '') === '';
}

/**
 * A UTC time gives the day in the device's time zone. Any other time is already local, and
 * midnight UTC is how exporters write a day without a time, so those keep the day as written.
 */
export function parseDateCell(text: string): DateCandidates {
  const [, utcDate, utcTime] = UTC_PATTERN.exec(text) ?? [];
  if (utcTime && /[1-9]/.test(utcTime)) {
    const instant = parseISO(`${utcDate}T${utcTime}Z`);
    const isPlausible = isValid(instant) && instant.getFullYear() >= MIN_YEAR;
    return isPlausible ? toCandidates(toLocalDate(instant)) : NO_DATE;
  }
  return parseCalendarDate(text.replace(TIME_PATTERN, '').trim());
}

export function isAmbiguousDate({ dayFirst, monthFirst }: DateCandidates): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** Returns the order that `dates` prove, or undefined when they prove neither or both. */
export function inferDateOrder(dates: readonly DateCandidates[]): DateOrder | undefined {
  const hasDayFirst = dates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = dates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst === hasMonthFirst) return undefined;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}
