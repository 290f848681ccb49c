import { fromDayNumber, type LocalDate, toDayNumber } from '@/lib/core/model/localDate';
import type { Collections } from '@/lib/core/model/records';
import { sliceByDate } from '@/lib/core/model/sorted';

import {
  ALERT_METRICS,
  type AlertLevel,
  type AlertMetric,
  detectRebound,
  type Rebound,
} from './rebound';
import { type DailySeries, getMetricSeries, sliceSeries } from './series';
import { isRising, RISE_LOOKBACK_DAYS, type SustainedRise } from './sustainedRise';
import { findZoneTarget, listZoneTargets } from './zoneHistory';

type MeasuredCollections = Pick<Collections, 'measurements' | 'goals'>;
type AlertCollections = MeasuredCollections & Pick<Collections, 'profiles' | 'alertDismissals'>;

export type ReboundAlert = Rebound & {
  metric: AlertMetric;
  /** `settling`: the condition held within the last 7 days and does not hold today. */
  state: 'active' | 'settling' | 'dismissed';
  /** False when the last 7 days have no reading, so a `settling` alert may only lack data. */
  hasRecentReading: boolean;
};

/** An alert at level `confirmed`. The rate and period are those of `lastConfirmedDate`. */
export type AlertEpisode = SustainedRise & {
  metric: AlertMetric;
  confirmedDate: LocalDate;
  lastConfirmedDate: LocalDate;
  /** Null when the alert was unresolved at the end of the range. */
  resolvedDate: LocalDate | null;
};

const SETTLING_DAYS = 7;
const DISMISSAL_DAYS = 7;
const RESOLUTION_DAYS = 14;
/** Episodes are replayed from this long before the range, which bounds `confirmedDate`. */
const REPLAY_LEAD_DAYS = 182;

/** Returns only the days that set a waist baseline, which may be years before the alert window. */
function buildWaistBaselineSeries({ measurements, goals }: MeasuredCollections): DailySeries {
  const readings = goals.flatMap(({ waistBaselineDate }) => {
    const later = sliceByDate(measurements, waistBaselineDate, measurements.at(-1)?.date ?? '');
    const date = later.find(({ metric }) => metric === 'waist')?.date;
    return date ? sliceByDate(later, date, date) : [];
  });
  return getMetricSeries(readings, 'waist');
}

/** Reads only the measurements that the days from `firstDay` to `lastDay` depend on. */
function createDetector(
  collections: MeasuredCollections,
  metric: AlertMetric,
  firstDay: number,
  lastDay: number,
) {
  const { measurements, goals } = collections;
  const startDate = fromDayNumber(firstDay - RISE_LOOKBACK_DAYS);
  const series = getMetricSeries(
    sliceByDate(measurements, startDate, fromDayNumber(lastDay)),
    metric,
  );
  const baselineSeries = metric === 'waist' ? buildWaistBaselineSeries(collections) : series;
  const targets = listZoneTargets(metric, goals, baselineSeries);
  const detectOnDay = (day: number) =>
    detectRebound(metric, series, findZoneTarget(targets, day)?.baseline ?? null, day);
  return { series, detectOnDay };
}

/** A dismissal covers its own day and the 7 after it. Dismissing `possible` covers only that level. */
function isDismissed(
  { alertDismissals }: AlertCollections,
  metric: AlertMetric,
  level: AlertLevel,
  day: number,
): boolean {
  return alertDismissals.some((dismissal) => {
    if (dismissal.metric !== metric) return false;
    if (dismissal.level === 'possible' && level === 'confirmed') return false;
    const age = day - toDayNumber(dismissal.date);
    // A dismissal is dated tomorrow after travel westward across midnight.
    return age >= -1 && age <= DISMISSAL_DAYS;
  });
}

function findAlert(
  collections: AlertCollections,
  metric: AlertMetric,
  today: number,
): ReboundAlert | null {
  const { series, detectOnDay } = createDetector(collections, metric, today - SETTLING_DAYS, today);
  const current = detectOnDay(today);
  let rebound = current;
  let reboundDay = today;
  // Finds the latest day at the highest level: an alert upgrades in place and does not downgrade.
  for (let day = today - 1; day >= today - SETTLING_DAYS; day -= 1) {
    if (rebound?.level === 'confirmed') break;
    const earlier = detectOnDay(day);
    if (earlier && (!rebound || earlier.level === 'confirmed')) {
      rebound = earlier;
      reboundDay = day;
    }
  }
  if (!rebound) return null;

  const hasRecentReading = sliceSeries(series, today - SETTLING_DAYS, today).length > 0;
  const alert = { ...rebound, metric, hasRecentReading };
  // An alert that stopped holding while dismissed does not return as `settling`.
  const isHidden =
    isDismissed(collections, metric, rebound.level, today) ||
    (!current && isDismissed(collections, metric, rebound.level, reboundDay));
  if (isHidden) return { ...alert, state: 'dismissed' };
  return { ...alert, state: current ? 'active' : 'settling' };
}

const alertCache = new WeakMap<AlertCollections, { day: number; alerts: ReboundAlert[] }>();

/**
 * Returns at most one alert per metric, weight first; none while weight tracking is paused.
 * The result is computed once per immutable `collections` and day.
 */
export function listAlerts(
  collections: AlertCollections,
  today: LocalDate,
): readonly ReboundAlert[] {
  if (collections.profiles[0]?.isWeightTrackingPaused) return [];
  const day = toDayNumber(today);
  const cacheEntry = alertCache.get(collections);
  if (cacheEntry?.day === day) return cacheEntry.alerts;
  const alerts = ALERT_METRICS.flatMap((metric) => findAlert(collections, metric, day) ?? []);
  alertCache.set(collections, { day, alerts });
  return alerts;
}

/** Returns the first active alert at level `confirmed`, whose banner links to the weekly plan. */
export function findLeadingAlert(alerts: readonly ReboundAlert[]): ReboundAlert | undefined {
  return alerts.find(({ state, level }) => state === 'active' && level === 'confirmed');
}

function replayEpisodes(
  collections: MeasuredCollections,
  metric: AlertMetric,
  firstDay: number,
  lastDay: number,
): AlertEpisode[] {
  const { series, detectOnDay } = createDetector(collections, metric, firstDay, lastDay);
  const episodes: AlertEpisode[] = [];
  let lastRisingDay = firstDay;
  for (let day = firstDay; day <= lastDay; day += 1) {
    const rebound = detectOnDay(day);
    const latestEpisode = episodes.at(-1);
    const openEpisode = latestEpisode?.resolvedDate === null ? latestEpisode : undefined;
    if (rebound?.level === 'confirmed') {
      const date = fromDayNumber(day);
      const { trendPerWeek, weekCount } = rebound;
      const fields = { trendPerWeek, weekCount, lastConfirmedDate: date };
      if (openEpisode) Object.assign(openEpisode, fields);
      else episodes.push({ ...fields, metric, confirmedDate: date, resolvedDate: null });
      lastRisingDay = day;
    } else if (openEpisode && isRising(series, day)) {
      lastRisingDay = day;
    } else if (openEpisode && day - lastRisingDay >= RESOLUTION_DAYS) {
      openEpisode.resolvedDate = fromDayNumber(day);
    }
  }
  return episodes;
}

/**
 * Returns the episodes that were `confirmed` between `startDate` and `endDate`, oldest first.
 * An episode resolves after 14 days in a row without a positive slope; dismissal does not end it.
 */
export function listConfirmedEpisodes(
  collections: MeasuredCollections,
  startDate: LocalDate,
  endDate: LocalDate,
): AlertEpisode[] {
  const firstDay = toDayNumber(startDate) - REPLAY_LEAD_DAYS;
  return ALERT_METRICS.flatMap((metric) =>
    replayEpisodes(collections, metric, firstDay, toDayNumber(endDate)),
  )
    .filter(({ lastConfirmedDate }) => lastConfirmedDate >= startDate)
    .sort((first, second) => toDayNumber(first.confirmedDate) - toDayNumber(second.confirmedDate));
}
