import { countDaysBetween } from '@/lib/core/model/localDate';

import { hasTimeOfDay } from './dateCells';
import type { SkipReason } from './importResult';
import type { Layout } from './layouts';
import type { DatedRow } from './rowDates';

function joinReadings({ readings }: DatedRow): string {
  return readings.map(({ quantity, number }) => `${quantity}=${number}`).join();
}

/**
 * Returns a function that finds a reading listed again with the same timestamp, and a day that
 * was filled in. Call it once for each row, in date order.
 */
export function createRepeatDetector(layout: Layout | undefined) {
  const firstRowsByDateText = new Map<string, DatedRow>();
  const readingKeys = new Set<string>();
  let previousRow: DatedRow | undefined;

  const isRepeatedReading = (row: DatedRow): boolean => {
    const firstRow = firstRowsByDateText.get(row.dateText);
    if (!firstRow) firstRowsByDateText.set(row.dateText, row);
    if (!firstRow || !hasTimeOfDay(row.dateText)) return false;
    readingKeys.add(`${row.dateText} ${joinReadings(firstRow)}`);
    const key = `${row.dateText} ${joinReadings(row)}`;
    const isRepeated = readingKeys.has(key);
    readingKeys.add(key);
    return isRepeated;
  };

  return (row: DatedRow): SkipReason | null => {
    const isFilledIn =
      layout?.fillsMissingDays &&
      previousRow &&
      countDaysBetween(previousRow.date, row.date) === 1 &&
      joinReadings(previousRow) === joinReadings(row);
    if (previousRow?.date !== row.date) firstRowsByDateText.clear();
    previousRow = row;
    if (isFilledIn) return 'filledInDay';
    return isRepeatedReading(row) ? 'repeatedReading' : null;
  };
}
