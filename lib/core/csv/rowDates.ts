import { countDaysBetween, type LocalDate } from '@/lib/core/model/localDate';

import type { DateOrder } from './dateCells';
import type { SkippedRow } from './importResult';
import type { SourceRow } from './sourceRows';

export type DatedRow = Omit<SourceRow, 'dates'> & { date: LocalDate };

function measureDates(dates: LocalDate[]) {
  const [first = '', last = ''] = [dates.sort()[0], dates.at(-1)];
  return { first, dayCount: countDaysBetween(first, last) };
}

/**
 * Detects dates such as 26-03-14 and 26-03-15, which read day first would be a year apart.
 * With the year first, they are both more recent and closer together.
 */
export function hasShortYearFirst(rows: readonly SourceRow[], today: LocalDate): boolean {
  if (!rows.every(({ dates }) => dates.yearFirst && dates.yearFirst <= today)) return false;
  const yearFirst = measureDates(rows.flatMap(({ dates }) => dates.yearFirst ?? []));
  const dayFirst = measureDates(rows.flatMap(({ dates }) => dates.dayFirst ?? []));
  return yearFirst.first > dayFirst.first && yearFirst.dayCount < dayFirst.dayCount;
}

/** Returns the rows whose date is valid and not after `today`, in date order. */
export function resolveDates(
  rows: readonly SourceRow[],
  dateOrder: DateOrder | undefined,
  today: LocalDate,
  skippedRows: SkippedRow[],
): DatedRow[] {
  const rowsByDate = new Map<LocalDate, DatedRow[]>();
  for (const { rowNumber, dateText, dates, readings } of rows) {
    const date = dateOrder ? dates[dateOrder] : (dates.dayFirst ?? dates.monthFirst);
    if (date && date <= today) {
      const dayRows = rowsByDate.get(date) ?? [];
      dayRows.push({ rowNumber, dateText, date, readings });
      rowsByDate.set(date, dayRows);
    } else {
      const reason = date ? 'futureDate' : 'invalidDate';
      skippedRows.push({ rowNumber, reason, cellText: dateText });
    }
  }
  // Sorting strings needs no comparison function, which is slow without a JIT compiler.
  return [...rowsByDate.keys()].sort().flatMap((date) => rowsByDate.get(date) ?? []);
}
