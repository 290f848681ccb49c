import type { LocalDate } from './localDate';

type Dated = { date: LocalDate };

/** Binary search: returns the length of the prefix of `items` for which `isInPrefix` holds. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isInPrefix: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isInPrefix(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the items from `startDate` to `endDate`, inclusive. `items` must be in date order. */
export function sliceByDate<Item extends Dated>(
  items: readonly Item[],
  startDate: LocalDate,
  endDate: LocalDate,
): Item[] {
  return items.slice(
    findPartitionIndex(items, (item) => item.date < startDate),
    findPartitionIndex(items, (item) => item.date <= endDate),
  );
}

/** Returns the entry of a date-ordered `history` in effect on `date`; earlier days use the first. */
export function findEffectiveEntry<Entry extends Dated>(
  history: readonly Entry[],
  date: LocalDate,
): Entry | undefined {
  return history[Math.max(0, findPartitionIndex(history, (entry) => entry.date <= date) - 1)];
}
