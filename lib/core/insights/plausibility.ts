import { type LocalDate, shiftDate } from '@/lib/core/model/localDate';
import type { Measurement } from '@/lib/core/model/records';
import { sliceByDate } from '@/lib/core/model/sorted';

const COMPARISON_DAYS = 30;
const MAX_CHANGE_FRACTION = 0.1;

/** Returns the previous weight within 30 days if `entry` differs from it by more than 10%. */
export function findConflictingWeight(
  measurements: readonly Measurement[],
  entry: { id: string; date: LocalDate; value: number },
): Measurement | undefined {
  const previous = sliceByDate(measurements, shiftDate(entry.date, -COMPARISON_DAYS), entry.date)
    .filter(({ id, metric }) => metric === 'weight' && id !== entry.id)
    .at(-1);
  const isConflict =
    previous && Math.abs(entry.value - previous.value) > previous.value * MAX_CHANGE_FRACTION;
  return isConflict ? previous : undefined;
}

const MIN_GOAL_RATIO = 0.5;
const MAX_GOAL_RATIO = 1.25;

/** True when `goalKg` is so far from `weightKg` that one of them is probably in the wrong unit. */
export function isGoalImplausible(goalKg: number, weightKg: number): boolean {
  return goalKg < weightKg * MIN_GOAL_RATIO || goalKg > weightKg * MAX_GOAL_RATIO;
}
