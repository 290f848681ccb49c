import {
  fromDayNumber,
  getWeekStart,
  type LocalDate,
  shiftDate,
  toDayNumber,
} from '@/lib/core/model/localDate';
import type { Collections, HungerType } from '@/lib/core/model/records';
import { findEffectiveEntry, sliceByDate } from '@/lib/core/model/sorted';

import { calculateMeanIntensity } from './cravings';
import { findDominantHungerType, rankTriggers } from './foodNoiseSummary';
import { getMetricSeries } from './series';
import { calculateMean } from './statistics';
import { getZoneValue } from './zone';
import { listDailyZones, listZoneTargets } from './zoneHistory';

const MIN_LOGGED_DAYS = 3;

/** A figure is null when the week has no record of its kind. */
export type WeekSummary = {
  meanIntensity: number | null;
  previousMeanIntensity: number | null;
  dominantHungerType: HungerType | null;
  topTriggerId: string | null;
  /** Also null while weight tracking is paused. */
  greenDayCount: number | null;
  /** Replaces `greenDayCount` in a week of the starting phase without a green day. */
  weightChangeKg: number | null;
  meanSleepHours: number | null;
};

type WeeklyInsight = {
  weekStart: LocalDate;
  loggedDayCount: number;
  /** Null with under 3 logged days. */
  summary: WeekSummary | null;
};

/** Returns the Monday of each finished week since the first log, newest first, up to `maxCount`. */
export function listPastWeekStarts(
  { foodNoiseLogs, checkIns, measurements }: Collections,
  today: LocalDate,
  maxCount = Infinity,
): LocalDate[] {
  const [firstDate] = [foodNoiseLogs[0], checkIns[0], measurements[0]]
    .flatMap((record) => record?.date ?? [])
    .sort();
  if (firstDate === undefined) return [];
  const firstMonday = toDayNumber(getWeekStart(firstDate));
  const weekStarts: LocalDate[] = [];
  for (let day = toDayNumber(getWeekStart(today)) - 7; day >= firstMonday; day -= 7) {
    if (weekStarts.length === maxCount) break;
    weekStarts.push(fromDayNumber(day));
  }
  return weekStarts;
}

function countGreenDays({ measurements, goals, profiles }: Collections, weekStart: LocalDate) {
  if (profiles[0]?.isWeightTrackingPaused) return null;
  const series = getMetricSeries(measurements, 'weight');
  const monday = toDayNumber(weekStart);
  const zones = listDailyZones(
    series,
    listZoneTargets('weight', goals, series),
    monday,
    monday + 6,
  );
  return zones.some(Boolean) ? zones.filter((zone) => zone === 'green').length : null;
}

/** Compares the zone values of two Sundays; null unless both weeks have a weight. */
function calculateWeightChange({ measurements }: Collections, weekStart: LocalDate) {
  const series = getMetricSeries(measurements, 'weight');
  const monday = toDayNumber(weekStart);
  const previous = getZoneValue(series, monday - 1);
  const current = getZoneValue(series, monday + 6);
  if (!previous || !current || previous.latestDay < monday - 7) return null;
  return current.representativeValue - previous.representativeValue;
}

function summarizeWeight(collections: Collections, weekStart: LocalDate) {
  const greenDayCount = countGreenDays(collections, weekStart);
  const phase = findEffectiveEntry(collections.phases, shiftDate(weekStart, 6))?.phase;
  return phase === 'starting' && greenDayCount === 0
    ? { greenDayCount: null, weightChangeKg: calculateWeightChange(collections, weekStart) }
    : { greenDayCount, weightChangeKg: null };
}

export function calculateWeeklyInsight(
  collections: Collections,
  weekStart: LocalDate,
): WeeklyInsight {
  const weekEnd = shiftDate(weekStart, 6);
  const logs = sliceByDate(collections.foodNoiseLogs, weekStart, weekEnd);
  const checkIns = sliceByDate(collections.checkIns, weekStart, weekEnd);
  const measurements = sliceByDate(collections.measurements, weekStart, weekEnd);
  const loggedDayCount = new Set([...logs, ...checkIns, ...measurements].map(({ date }) => date))
    .size;
  if (loggedDayCount < MIN_LOGGED_DAYS) return { weekStart, loggedDayCount, summary: null };

  const previousLogs = sliceByDate(
    collections.foodNoiseLogs,
    shiftDate(weekStart, -7),
    shiftDate(weekStart, -1),
  );
  const summary = {
    meanIntensity: calculateMeanIntensity(logs),
    previousMeanIntensity: calculateMeanIntensity(previousLogs),
    dominantHungerType: findDominantHungerType(logs),
    topTriggerId: rankTriggers(logs)[0]?.triggerId ?? null,
    ...summarizeWeight(collections, weekStart),
    meanSleepHours: calculateMean(checkIns.map(({ sleepHours }) => sleepHours)),
  };
  return { weekStart, loggedDayCount, summary };
}
