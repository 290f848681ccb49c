import { shiftDate } from '@/lib/core/model/localDate';
import {
  type ActivityLog,
  type CheckIn,
  COLLECTION_NAMES,
  type Collections,
  type FoodNoiseLog,
  type Goal,
  type Measurement,
} from '@/lib/core/model/records';
import type { Metric } from '@/lib/core/model/units';

/** A Sunday. */
export const TODAY = '2027-01-10';

export function getDateBefore(daysAgo: number): string {
  return shiftDate(TODAY, -daysAgo);
}

/** Returns one reading per value, `stepDays` apart, with the last one on TODAY. */
export function createReadings(
  values: number[],
  stepDays = 1,
  metric: Metric = 'weight',
): Measurement[] {
  return values.map((value, index) => {
    const date = getDateBefore((values.length - 1 - index) * stepDays);
    return { id: `${metric}-${date}`, updatedAt: 0, date, metric, value };
  });
}

export function repeatValue(value: number, count: number): number[] {
  return Array<number>(count).fill(value);
}

/** Returns `count` values that start one `step` after `start`. */
export function createRamp(start: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + step * (index + 1));
}

export function createGoal(weightKg: number, daysAgo = 400): Goal {
  const date = getDateBefore(daysAgo);
  return {
    id: date,
    updatedAt: 0,
    date,
    weightKg,
    greenPct: 2,
    yellowPct: 4,
    waistBaselineDate: date,
  };
}

export function createLog(daysAgo: number, fields: Partial<FoodNoiseLog> = {}): FoodNoiseLog {
  return {
    id: `log-${daysAgo}`,
    updatedAt: 0,
    loggedAt: 0,
    date: getDateBefore(daysAgo),
    hour: 12,
    minute: 0,
    intensity: 5,
    hungerType: 'habit',
    triggerIds: [],
    note: null,
    didHelpByTriggerId: {},
    ...fields,
  };
}

export function createCheckIn(daysAgo: number, sleepHours: number): CheckIn {
  const date = getDateBefore(daysAgo);
  return { id: date, updatedAt: 0, date, mood: 3, sleepHours, hunger: 3, fullness: 3 };
}

export function createWalk(daysAgo: number, minutes: number): ActivityLog {
  const date = getDateBefore(daysAgo);
  return { id: date, updatedAt: 0, date, type: 'walk', workoutId: null, minutes, steps: null };
}

/** Returns one record per day from `firstDaysAgo` to `lastDaysAgo`, oldest first. */
export function createDaily<Item>(
  firstDaysAgo: number,
  lastDaysAgo: number,
  createRecord: (daysAgo: number) => Item,
): Item[] {
  return Array.from({ length: firstDaysAgo - lastDaysAgo + 1 }, (_, index) =>
    createRecord(firstDaysAgo - index),
  );
}

/** Returns collections with a goal of 70 kg and nothing else but `overrides`. */
export function createCollections(overrides: Partial<Collections>): Collections {
  const emptyCollections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  return { ...emptyCollections, goals: [createGoal(70)], ...overrides } as Collections;
}
