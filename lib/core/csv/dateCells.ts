import { format, isExists } from 'date-fns';

import { type LocalDate, shiftDate } from '@/lib/core/model/localDate';

export type DateOrder = 'dayFirst' | 'monthFirst';
/** The date that a cell means under each order; null where that gives no calendar day. */
export type DateCandidates = Record<DateOrder, LocalDate | null> & {
  /** Set when the cell also reads with a two-digit year first. */
  yearFirst?: LocalDate | null;
};

const CLOCK_PATTERN =
  /(?:T|\bat )?\d{1,2}(?:(?::\d\d){1,2}(?:[.,]\d+)?\s*(?:[ap]\.?m\.?)?|\s?[ap]m\b)/;
const ZONE_PATTERN = /\s*(?:Z|UTC|[a-z]{1,2}[sdme]T\b)?(?:[+-]\d\d(?::?\d\d)?)?(?: \(.*\))?/;
const TIME_PATTERN = new RegExp(CLOCK_PATTERN.source + ZONE_PATTERN.source, 'i');
const TIME_ONLY_PATTERN = new RegExp(`^${TIME_PATTERN.source}$`, 'i');
/** The form of nearly every export: an ISO date, with or without a local or UTC time. */
const ISO_PATTERN = /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d:[\d:.]+) ?(Z|UTC|\+00(?::?00)?)?)?$/i;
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

function formatDate(year: number, month: number, day: number): LocalDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

function buildDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const month = Number(monthText);
  const day = Number(dayText);
  const isInEveryMonth = month >= 1 && month <= 12 && day >= 1 && day <= 28;
  const isDate =
    year >= MIN_YEAR && year <= 9999 && (isInEveryMonth || isExists(year, month - 1, day));
  return isDate ? formatDate(year, month, day) : null;
}

/** Returns the day in the device's time zone. date-fns `format` is too slow to call for each row. */
function convertInstant(milliseconds: number): LocalDate | null {
  const instant = new Date(milliseconds);
  const year = instant.getFullYear();
  return year >= MIN_YEAR ? formatDate(year, instant.getMonth() + 1, instant.getDate()) : null;
}

/** Reads a cell that is one number: 20260303, a spreadsheet's day serial, or Unix time. */
function parseNumericDate(digits: string): LocalDate | null {
  switch (digits.length) {
    case 5:
      return shiftDate(SERIAL_EPOCH, Number(digits));
    case 8:
      return buildDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
    case 10:
      return convertInstant(Number(digits) * 1000);
    case 13:
      return convertInstant(Number(digits));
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
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: third.length === 2 ? buildDate(first, second, third) : null,
  };
}

export function hasTimeOfDay(text: string): boolean {
  return TIME_PATTERN.test(text);
}

export function isTimeOnly(text: string): boolean {
  return TIME_ONLY_PATTERN.test(text);
}

/**
 * A UTC time gives the day in the device's time zone. Any other time is already local, and
 * midnight UTC is how exporters write a day without a time, so those keep the day as written.
 */
export function parseDateCell(text: string): DateCandidates {
  const match = ISO_PATTERN.exec(text);
  if (!match) return parseCalendarDate(text.replace(TIME_PATTERN, '').trim());
  const { 1: year = '', 2: month = '', 3: day = '', 4: time = '', 5: utcMark } = match;
  const date = buildDate(year, month, day);
  const isUtcInstant = date && utcMark && /[1-9]/.test(time);
  return toCandidates(isUtcInstant ? convertInstant(Date.parse(`${date}T${time}Z`)) : date);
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
