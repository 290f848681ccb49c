import type { AnyRecord } from './storageFormat';

import { findPartitionIndex } from '@/lib/core/model/sorted';

type SortableRecord = { id: string; updatedAt: number; date?: string; loggedAt?: number };

/** Orders by date, then by time of logging or of the last change. The id makes the order total. */
function compareRecords(first: SortableRecord, second: SortableRecord): number {
  if (first.date !== second.date) return (first.date ?? '') < (second.date ?? '') ? -1 : 1;
  const timeDifference =
    (first.loggedAt ?? first.updatedAt) - (second.loggedAt ?? second.updatedAt);
  if (timeDifference !== 0 || first.id === second.id) return timeDifference;
  return first.id < second.id ? -1 : 1;
}

export function sortRecords(records: AnyRecord[]): AnyRecord[] {
  return records.sort(compareRecords);
}

/** Returns a sorted copy of `records` without `removedRecords` and with `addedRecords`. */
export function replaceRecords(
  records: readonly AnyRecord[],
  removedRecords: readonly AnyRecord[],
  addedRecords: readonly AnyRecord[],
): AnyRecord[] {
  const result = records.slice();
  const findIndex = (record: AnyRecord): number =>
    findPartitionIndex(result, (other) => compareRecords(other, record) < 0);
  for (const record of removedRecords) result.splice(findIndex(record), 1);
  for (const record of addedRecords) result.splice(findIndex(record), 0, record);
  return result;
}
