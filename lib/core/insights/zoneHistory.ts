import type { DailySeries } from './series';
import {
  classifyZone,
  getZoneValueAtIndex,
  type Zone,
  ZONE_WINDOW_DAYS,
  type ZoneTarget,
} from './zone';

import { toDayNumber } from '@/lib/core/model/localDate';
import type { Goal } from '@/lib/core/model/records';
import { findPartitionIndex } from '@/lib/core/model/sorted';
import type { Metric } from '@/lib/core/model/units';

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
  let latestIndex = findPartitionIndex(series, ({ day }) => day < firstDay) - 1;
  let targetIndex = 0;
  for (let day = firstDay; day <= lastDay; day += 1) {
    if (series[latestIndex + 1]?.day === day) latestIndex += 1;
    while ((targets[targetIndex + 1]?.day ?? Infinity) <= day) targetIndex += 1;
    const target = targets[targetIndex];
    const zoneValue = getZoneValueAtIndex(series, latestIndex, day);
    const hasZone = target && zoneValue && zoneValue.latestDay > day - ZONE_WINDOW_DAYS;
    zones.push(hasZone ? classifyZone(zoneValue.representativeValue, target) : null);
  }
  return zones;
}
