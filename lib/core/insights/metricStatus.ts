import { type LocalDate, toDayNumber } from '@/lib/core/model/localDate';
import type { Collections, Phase } from '@/lib/core/model/records';
import type { Metric } from '@/lib/core/model/units';

import { type DailySeries, getMetricSeries, sliceSeries } from './series';
import { calculateWeeklySlope } from './statistics';
import { classifyZone, getZoneValue, type Zone, ZONE_WINDOW_DAYS, type ZoneValue } from './zone';
import { type DatedTarget, findZoneTarget, listDailyZones, listZoneTargets } from './zoneHistory';

/** 'approaching' is above the green range with a falling trend. */
export type ZoneDirection = 'inRange' | 'above' | 'approaching' | 'below';

export type ZoneStatus = {
  zone: Zone;
  direction: ZoneDirection;
  target: DatedTarget;
  /** Consecutive green days that end today. */
  greenDayCount: number;
  /** True after four level weeks above the range: the value can be offered as a new goal. */
  isLevelAboveRange: boolean;
};

export type MetricStatus = ZoneValue & {
  series: DailySeries;
  targets: DatedTarget[];
  /** Null for a metric without zones or without a baseline. */
  zoneStatus: ZoneStatus | null;
};

const TREND_WINDOW_DAYS = 28;
const MIN_TREND_DAYS = 3;
/** Over a shorter span, day-to-day noise decides the sign of the slope. */
const MIN_TREND_SPAN_DAYS = 12;
/** Of the 28 days, this many need a reading in their window. It allows one missed weekly weigh-in. */
const MIN_LEVEL_ZONE_DAYS = 21;
/** A weekly slope within this fraction of the baseline is level: 0.14 kg at 70 kg. */
const LEVEL_SLOPE_FRACTION = 0.002;

function classifyTrend(series: DailySeries, baseline: number, day: number) {
  const recentSeries = sliceSeries(series, day - TREND_WINDOW_DAYS + 1, day);
  const slope = calculateWeeklySlope(recentSeries);
  if (slope === null || recentSeries.length < MIN_TREND_DAYS) return 'unknown';
  const spanDays = (recentSeries.at(-1)?.day ?? day) - (recentSeries[0]?.day ?? day);
  if (spanDays < MIN_TREND_SPAN_DAYS) return 'unknown';
  if (Math.abs(slope) <= baseline * LEVEL_SLOPE_FRACTION) return 'level';
  return slope < 0 ? 'falling' : 'rising';
}

/** Reads history backwards one window at a time, so the cost follows the run, not the history. */
function countGreenDays(series: DailySeries, targets: DatedTarget[], day: number): number {
  for (let count = 0; ; count += TREND_WINDOW_DAYS) {
    const lastDay = day - count;
    const zones = listDailyZones(series, targets, lastDay - TREND_WINDOW_DAYS + 1, lastDay);
    const runLength = zones.reverse().findIndex((zone) => zone !== 'green');
    if (runLength >= 0) return count + runLength;
  }
}

function getZoneStatus(
  series: DailySeries,
  targets: DatedTarget[],
  value: number,
  day: number,
): ZoneStatus | null {
  const target = findZoneTarget(targets, day);
  if (!target) return null;
  const zone = classifyZone(value, target);
  const status = { zone, target, greenDayCount: 0, isLevelAboveRange: false };
  if (zone === 'green') {
    return { ...status, direction: 'inRange', greenDayCount: countGreenDays(series, targets, day) };
  }
  if (value < target.baseline) return { ...status, direction: 'below' };
  const trend = classifyTrend(series, target.baseline, day);
  if (trend === 'falling') return { ...status, direction: 'approaching' };
  const recentZones = listDailyZones(series, targets, day - TREND_WINDOW_DAYS + 1, day);
  const hasReadingsAtBothEnds = recentZones[0] !== null && recentZones.at(-1) !== null;
  const hasEnoughReadings = recentZones.filter(Boolean).length >= MIN_LEVEL_ZONE_DAYS;
  const hasStayedOutside =
    hasReadingsAtBothEnds && hasEnoughReadings && !recentZones.includes('green');
  return {
    ...status,
    direction: 'above',
    isLevelAboveRange: trend === 'level' && hasStayedOutside,
  };
}

/** Returns where `metric` stands on `today`, or null when it has no reading by then. */
export function getMetricStatus(
  { measurements, goals }: Pick<Collections, 'measurements' | 'goals'>,
  metric: Metric,
  today: LocalDate,
): MetricStatus | null {
  const day = toDayNumber(today);
  const series = getMetricSeries(measurements, metric);
  const zoneValue = getZoneValue(series, day);
  if (!zoneValue) return null;
  const targets = listZoneTargets(metric, goals, series);
  const zoneStatus = getZoneStatus(series, targets, zoneValue.representativeValue, day);
  return { ...zoneValue, series, targets, zoneStatus };
}

/** Returns the value that a phase began with on `date`, or the first one logged after it. */
export function findPhaseStartValue(series: DailySeries, date: LocalDate): number | undefined {
  const day = toDayNumber(date);
  const zoneValue = getZoneValue(series, day);
  const isRecent = zoneValue && zoneValue.latestDay > day - ZONE_WINDOW_DAYS;
  return isRecent ? zoneValue.representativeValue : sliceSeries(series, day, Infinity)[0]?.value;
}

/** True while a user who is starting treatment is still above the range; the zone is then secondary. */
export function isLosingTowardGoal(phase: Phase, zoneStatus: ZoneStatus | null): boolean {
  const direction = zoneStatus?.direction;
  return phase === 'starting' && (direction === 'above' || direction === 'approaching');
}
