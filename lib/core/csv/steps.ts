/** A long task that yields its completed fraction, so that the caller can render between steps. */
export type Steps<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 4000;

/** Calls `visit` for each item. The progress goes from `startFraction` to `endFraction`. */
export function* visitInSteps<Item>(
  items: readonly Item[],
  [startFraction, endFraction]: readonly [number, number],
  visit: (item: Item) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    if (items.length > ITEMS_PER_STEP) {
      yield startFraction + ((endFraction - startFraction) * index) / items.length;
    }
    items.slice(index, index + ITEMS_PER_STEP).forEach(visit);
  }
}
