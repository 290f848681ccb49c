import { findTrigger } from '@/lib/content/triggers';
import { sumMinutes } from '@/lib/core/insights/activity';
import { listConfirmedEpisodes } from '@/lib/core/insights/alerts';
import { calculateMeanIntensity } from '@/lib/core/insights/cravings';
import { countHungerTypes, rankTriggers } from '@/lib/core/insights/foodNoiseSummary';
import { type DailySeries, getMetricSeries, sliceSeries } from '@/lib/core/insights/series';
import { calculateMean, calculateWeeklySlope } from '@/lib/core/insights/statistics';
import { getZoneValue, type Zone } from '@/lib/core/insights/zone';
import { listDailyZones, listZoneTargets } from '@/lib/core/insights/zoneHistory';
import {
  countDaysBetween,
  fromDayNumber,
  type LocalDate,
  toDayNumber,
  toLocalDate,
} from '@/lib/core/model/localDate';
import {
  type CheckIn,
  type Collections,
  type FoodNoiseLog,
  type Profile,
} from '@/lib/core/model/records';
import { findEffectiveEntry, sliceByDate } from '@/lib/core/model/sorted';
import { METRICS } from '@/lib/core/model/units';

/** Both dates are included. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };
export type ReportData = ReturnType<typeof buildReportData>;

/** Over fewer days, a slope mostly shows day-to-day fluctuation. */
const MIN_SLOPE_SPAN_DAYS = 14;
/** The halves of a shorter span of logs are too short to compare. */
const MIN_COMPARISON_DAYS = 14;
const TOP_TRIGGER_COUNT = 3;

/** Compares zone values, so the latest figure is the one that Today shows on `lastDay`. */
function summarizeWeight(series: DailySeries, firstDay: number, lastDay: number) {
  const readings = sliceSeries(series, firstDay, lastDay);
  const firstReading = readings[0];
  const first = firstReading && getZoneValue(series, firstReading.day);
  const latest = getZoneValue(series, lastDay);
  if (!first || !latest) return null;
  const hasSlope = latest.latestDay - first.latestDay >= MIN_SLOPE_SPAN_DAYS;
  return {
    readings,
    latestKg: latest.representativeValue,
    isEstimate: latest.isEstimate,
    firstDate: fromDayNumber(first.latestDay),
    latestDate: fromDayNumber(latest.latestDay),
    changeKg: readings.length > 1 ? latest.representativeValue - first.representativeValue : null,
    weeklySlopeKg: hasSlope ? calculateWeeklySlope(readings) : null,
  };
}

function countZoneDays(zones: readonly (Zone | null)[]): Record<Zone | 'none', number> {
  const counts = { green: 0, yellow: 0, red: 0, none: 0 };
  for (const zone of zones) counts[zone ?? 'none'] += 1;
  return counts;
}

function summarizeOtherMetrics({ measurements }: Collections, firstDay: number, lastDay: number) {
  return METRICS.filter((metric) => metric !== 'weight').flatMap((metric) => {
    const series = sliceSeries(getMetricSeries(measurements, metric), firstDay, lastDay);
    const [first, latest] = [series[0], series.at(-1)];
    return first && latest ? { metric, first, latest, dayCount: series.length } : [];
  });
}

function listTopTriggers(logs: readonly FoodNoiseLog[], { customTriggers }: Collections) {
  return rankTriggers(logs)
    .flatMap(({ triggerId, logCount }) => {
      const trigger = findTrigger(triggerId, customTriggers);
      return trigger ? { label: trigger.label, logCount } : [];
    })
    .slice(0, TOP_TRIGGER_COUNT);
}

function summarizeFoodNoise(collections: Collections, { startDate, endDate }: DateRange) {
  const logs = sliceByDate(collections.foodNoiseLogs, startDate, endDate);
  const meanIntensity = calculateMeanIntensity(logs);
  if (meanIntensity === null) return null;
  const firstDay = toDayNumber(logs[0]?.date ?? startDate);
  const lastDay = toDayNumber(logs.at(-1)?.date ?? endDate);
  const middleDate = fromDayNumber(Math.floor((firstDay + lastDay) / 2));
  const firstHalf = calculateMeanIntensity(logs.filter(({ date }) => date <= middleDate));
  const secondHalf = calculateMeanIntensity(logs.filter(({ date }) => date > middleDate));
  const isComparable = lastDay - firstDay + 1 >= MIN_COMPARISON_DAYS;
  return {
    logCount: logs.length,
    dayCount: new Set(logs.map(({ date }) => date)).size,
    meanIntensity,
    halves:
      isComparable && firstHalf !== null && secondHalf !== null ? { firstHalf, secondHalf } : null,
    hungerTypes: countHungerTypes(logs),
    topTriggers: listTopTriggers(logs, collections),
  };
}

function summarizeCheckIns(checkIns: readonly CheckIn[]) {
  const fields = ['mood', 'sleepHours', 'hunger', 'fullness'] as const;
  const means = fields.flatMap((field) => {
    const mean = calculateMean(checkIns.map((checkIn) => checkIn[field]));
    return mean === null ? [] : { field, mean };
  });
  return checkIns.length === 0 ? null : { dayCount: checkIns.length, means };
}

function summarizeActivity(
  { activities: history }: Collections,
  profile: Profile,
  { startDate, endDate }: DateRange,
) {
  const activities = sliceByDate(history, startDate, endDate);
  if (!activities[0]) return null;
  // The days before the user joined have no log, and would lower the average.
  const joinDate = toLocalDate(profile.createdAt);
  const firstDate = joinDate < activities[0].date ? joinDate : activities[0].date;
  const dayCount = countDaysBetween(firstDate > startDate ? firstDate : startDate, endDate) + 1;
  const walkCount = activities.filter(({ type }) => type === 'walk').length;
  return {
    walkCount,
    workoutCount: activities.length - walkCount,
    totalMinutes: sumMinutes(activities),
    // A range shorter than a week is not scaled up.
    weeklyMinutes: sumMinutes(activities) / Math.max(1, dayCount / 7),
  };
}

/** Returns the entries of `history` that replace an earlier entry within the range. */
function listChanges<Entry extends { date: LocalDate }>(
  history: readonly Entry[],
  { startDate, endDate }: DateRange,
): Entry[] {
  return sliceByDate(history.slice(1), startDate, endDate);
}

export function buildReportData(collections: Collections, profile: Profile, range: DateRange) {
  const { startDate, endDate } = range;
  const [firstDay, lastDay] = [toDayNumber(startDate), toDayNumber(endDate)];
  const dayCount = lastDay - firstDay + 1;
  const weightSeries = getMetricSeries(collections.measurements, 'weight');
  const weightTargets = listZoneTargets('weight', collections.goals, weightSeries);
  return {
    range,
    dayCount,
    profile,
    phase: findEffectiveEntry(collections.phases, endDate),
    goal: findEffectiveEntry(collections.goals, endDate),
    firstGoal: findEffectiveEntry(collections.goals, startDate),
    previousPhase: collections.phases.filter(({ date }) => date <= endDate).at(-2),
    phaseChanges: listChanges(collections.phases, range),
    goalChanges: listChanges(collections.goals, range),
    weightSeries,
    weightTargets,
    weight: summarizeWeight(weightSeries, firstDay, lastDay),
    zoneDays: countZoneDays(listDailyZones(weightSeries, weightTargets, firstDay, lastDay)),
    /** Null while weight tracking is paused, which hides alerts everywhere. */
    alertEpisodes: profile.isWeightTrackingPaused
      ? null
      : listConfirmedEpisodes(collections, startDate, endDate),
    otherMetrics: summarizeOtherMetrics(collections, firstDay, lastDay),
    foodNoise: summarizeFoodNoise(collections, range),
    checkIns: summarizeCheckIns(sliceByDate(collections.checkIns, startDate, endDate)),
    activity: summarizeActivity(collections, profile, range),
  };
}
