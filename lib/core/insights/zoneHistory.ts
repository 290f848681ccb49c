import { toDayNumber } from '@/lib/core/model/localDate';
import type { Goal } from '@/lib/core/model/records';
import { findPartitionIndex } from '@/lib/core/model/sorted';
import type { Metric } from '@/lib/core/model/units';

import type { DailySeries, DailyValue } from './series';
import {
  classifyZone,
  selectZoneValue,
  type Zone,
  ZONE_WINDOW_DAYS,
  type ZoneTarget,
} from './zone';

/** A target that applies from `day` until the next one. */
export type DatedTarget = ZoneTarget & { day: number };

function findBaseline(metric: Metric, goal: Goal, series: DailySeries): number | undefined {
  if (metric === 'weight') return goal.weightKg;
  if (metric !== 'waist') return undefined;
  const baselineDay = toDayNumber(goal.waistBaselineDate);
  return series[findPartitionIndex(series, ({ day }) => day < baselineDay)]?.value;
}

function isSameTarget(target: ZoneTarget, other: ZoneTarget | undefined): boolean {
  return (
    target.baseline === other?.baseline &&
    target.greenPct === other.greenPct &&
    target.yellowPct === other.yellowPct
  );
}

/** Returns the targets of `metric` in date order; empty for a metric without zones or a baseline. */
export function listZoneTargets(
  metric: Metric,
  goals: readonly Goal[],
  series: DailySeries,
): DatedTarget[] {
  const targets = goals.flatMap((goal) => {
    const baseline = findBaseline(metric, goal, series);
    if (baseline === undefined) return [];
    const { greenPct, yellowPct } = goal;
    return { day: toDayNumber(goal.date), baseline, greenPct, yellowPct };
  });
  // A new waist baseline adds a goal record that changes nothing for weight.
  return targets.filter((target, index) => !isSameTarget(target, targets[index - 1]));
}

/** Returns the target in effect on `day`; days before the first target use the first. */
export function findZoneTarget(
  targets: readonly DatedTarget[],
  day: number,
): DatedTarget | undefined {
  return targets[Math.max(0, findPartitionIndex(targets, (target) => target.day <= day) - 1)];
}

/**
 * Returns the zone of each day from `firstDay` to `lastDay`, judged by that day's target.
 * A day without a reading in its window is null.
 */
export function listDailyZones(
  series: DailySeries,
  targets: readonly DatedTarget[],
  firstDay: number,
  lastDay: number,
): (Zone | null)[] {
  const zones: (Zone | null)[] = [];
  // The window slides over `series` from `startIndex` up to, but not including, `endIndex`.
  let startIndex = findPartitionIndex(series, ({ day }) => day <= firstDay - ZONE_WINDOW_DAYS);
  let endIndex = startIndex;
  let sum = 0;
  let latestValue = 0;
  let targetIndex = 0;
  for (let day = firstDay; day <= lastDay; day += 1) {
    while (endIndex < series.length && (series[endIndex] as DailyValue).day <= day) {
      latestValue = (series[endIndex++] as DailyValue).value;
      sum += latestValue;
    }
    if (series[startIndex]?.day === day - ZONE_WINDOW_DAYS) {
      sum -= (series[startIndex++] as DailyValue).value;
    }
    while (targetIndex + 1 < targets.length && (targets[targetIndex + 1] as DatedTarget).day <= day)
      targetIndex += 1;
    const target = targets[targetIndex];
    const dayCount = endIndex - startIndex;
    const hasZone = target && dayCount > 0;
    zones.push(hasZone ? classifyZone(selectZoneValue(sum, dayCount, latestValue), target) : null);
  }
  return zones;
}
