import { findPartitionIndex } from '@/lib/core/model/sorted';

import type { AnyRecord } from './storageFormat';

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
  const removed = new Set(removedRecords);
  const keptRecords = records.filter((record) => !removed.has(record));
  const segments: AnyRecord[][] = [];
  let startIndex = 0;
  for (const record of sortRecords([...addedRecords])) {
    const endIndex = findPartitionIndex(keptRecords, (kept) => compareRecords(kept, record) < 0);
    segments.push(keptRecords.slice(startIndex, endIndex), [record]);
    startIndex = endIndex;
  }
  return [...segments, keptRecords.slice(startIndex)].flat();
}
