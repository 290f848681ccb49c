import {
  BELOW_RANGE_ACTION_IDS,
  DEFAULT_ACTION_IDS,
  PLAN_ACTIONS,
  type PlanActionId,
} from '@/lib/content/planActions';
import { type CounterMove, findTrigger } from '@/lib/content/triggers';
import { type LocalDate, shiftDate, toDayNumber } from '@/lib/core/model/localDate';
import type { Collections, FoodNoiseLog, Phase } from '@/lib/core/model/records';
import { sliceByDate } from '@/lib/core/model/sorted';

import { sumMinutes } from './activity';
import { findDominantHungerType, rankTriggers } from './foodNoiseSummary';
import { getMetricStatus } from './metricStatus';
import { calculateMean } from './statistics';

export const PLAN_FACTORS = ['foodNoise', 'sleep', 'activity'] as const;
export type PlanFactor = (typeof PLAN_FACTORS)[number];

/** In intensity points, hours a night or minutes a week. */
export type FactorChange = {
  recent: number;
  previous: number;
  direction: 'up' | 'down' | 'steady';
};

/** `factor` is the change that the action answers, or null for a default action. */
export type PlanAction = { move: CounterMove; factor: PlanFactor | null; triggerLabel?: string };

type WeeklyPlan = {
  /** A change is null when either period has too few records. */
  changes: Record<PlanFactor, FactorChange | null>;
  actions: PlanAction[];
  isBelowRange: boolean;
};

const RECENT_DAYS = 14;
const PREVIOUS_DAYS = 28;
const MIN_RECORD_COUNT = 3;
const MAX_ACTION_COUNT = 3;
/** A smaller difference reads as steady. */
const MIN_CHANGE: Record<PlanFactor, number> = { foodNoise: 0.5, sleep: 0.5, activity: 30 };
/** By trigger id, the plan action that replaces its counter-move, so that the plan lists only one. */
const EQUIVALENT_ACTIONS: Partial<Record<string, CounterMove>> = {
  tiredness: PLAN_ACTIONS.bedtime,
  timeOfDay: PLAN_ACTIONS.ifThenPlan,
};

function splitPeriods<Item extends { date: LocalDate }>(
  records: readonly Item[],
  today: LocalDate,
) {
  const previousEnd = shiftDate(today, -RECENT_DAYS);
  return {
    recent: sliceByDate(records, shiftDate(previousEnd, 1), today),
    previous: sliceByDate(records, shiftDate(previousEnd, 1 - PREVIOUS_DAYS), previousEnd),
  };
}

function describeChange(factor: PlanFactor, recent: number, previous: number): FactorChange {
  if (Math.abs(recent - previous) < MIN_CHANGE[factor]) {
    return { recent, previous, direction: 'steady' };
  }
  return { recent, previous, direction: recent > previous ? 'up' : 'down' };
}

function compareMeans<Item>(
  factor: PlanFactor,
  periods: { recent: Item[]; previous: Item[] },
  getValue: (record: Item) => number,
): FactorChange | null {
  if (Math.min(periods.recent.length, periods.previous.length) < MIN_RECORD_COUNT) return null;
  const recentMean = calculateMean(periods.recent.map(getValue)) ?? 0;
  return describeChange(factor, recentMean, calculateMean(periods.previous.map(getValue)) ?? 0);
}

/** No recent activity counts as zero minutes; days before the first activity do not count. */
function compareActivity({ activities }: Collections, today: LocalDate): FactorChange | null {
  const { recent, previous } = splitPeriods(activities, today);
  if (previous.length < MIN_RECORD_COUNT) return null;
  const historyDays = toDayNumber(today) - toDayNumber(activities[0]?.date ?? today) + 1;
  const previousDays = Math.min(PREVIOUS_DAYS, Math.max(7, historyDays - RECENT_DAYS));
  return describeChange(
    'activity',
    (7 * sumMinutes(recent)) / RECENT_DAYS,
    (7 * sumMinutes(previous)) / previousDays,
  );
}

function isWeightBelowRange(collections: Collections, today: LocalDate): boolean {
  if (collections.profiles[0]?.isWeightTrackingPaused) return false;
  return getMetricStatus(collections, 'weight', today)?.zoneStatus?.direction === 'below';
}

/** Physical hunger gets food; other food noise gets the counter-move of its top trigger. */
function selectFoodNoiseAction(
  recentLogs: readonly FoodNoiseLog[],
  { customTriggers }: Collections,
): PlanAction {
  const factor = 'foodNoise';
  if (findDominantHungerType(recentLogs) === 'physical')
    return { move: PLAN_ACTIONS.protein, factor };
  const [topRecord] = rankTriggers(recentLogs);
  const trigger = topRecord && findTrigger(topRecord.triggerId, customTriggers);
  if (!trigger) return { move: PLAN_ACTIONS.ifThenPlan, factor };
  const move = EQUIVALENT_ACTIONS[trigger.id] ?? trigger.counterMove;
  return { move, factor, triggerLabel: trigger.label };
}

function toDefaultActions(ids: readonly PlanActionId[]): PlanAction[] {
  return ids.map((id) => ({ move: PLAN_ACTIONS[id], factor: null }));
}

/** Compares the 14 days ending on `today` with the 28 before and selects up to three actions. */
export function buildWeeklyPlan(
  collections: Collections,
  phase: Phase,
  today: LocalDate,
): WeeklyPlan {
  const logPeriods = splitPeriods(collections.foodNoiseLogs, today);
  const checkInPeriods = splitPeriods(collections.checkIns, today);
  const changes = {
    foodNoise: compareMeans('foodNoise', logPeriods, ({ intensity }) => intensity),
    sleep: compareMeans('sleep', checkInPeriods, ({ sleepHours }) => sleepHours),
    activity: compareActivity(collections, today),
  };
  if (isWeightBelowRange(collections, today)) {
    return { changes, actions: toDefaultActions(BELOW_RANGE_ACTION_IDS), isBelowRange: true };
  }

  const candidates: PlanAction[] = [];
  if (changes.foodNoise?.direction === 'up') {
    candidates.push(selectFoodNoiseAction(logPeriods.recent, collections));
  }
  if (changes.sleep?.direction === 'down') {
    candidates.push({ move: PLAN_ACTIONS.bedtime, factor: 'sleep' });
  }
  if (changes.activity?.direction === 'down') {
    candidates.push({ move: PLAN_ACTIONS.walk, factor: 'activity' });
  }
  candidates.push(...toDefaultActions(DEFAULT_ACTION_IDS[phase]));
  const actions = candidates
    .filter(({ move }, index) => candidates.findIndex((other) => other.move === move) === index)
    .slice(0, MAX_ACTION_COUNT);
  return { changes, actions, isBelowRange: false };
}
