import { type LocalDate, toDayNumber } from '@/lib/core/model/localDate';
import type { MeasurementSample } from '@/lib/core/model/records';
import { findPartitionIndex } from '@/lib/core/model/sorted';

import { buildDailySeries, type DailySeries, sliceSeries } from './series';

export type Zone = 'green' | 'yellow' | 'red';
/** `greenPct` 2 means 2% of `baseline`. */
export type ZoneTarget = { baseline: number; greenPct: number; yellowPct: number };

/** The value that a day's zone is judged by. */
export type ZoneValue = {
  representativeValue: number;
  /** True when the window has too few days for an average and the latest day stands in. */
  isEstimate: boolean;
  latestDay: number;
};

export const ZONE_WINDOW_DAYS = 7;
const MIN_DAYS_FOR_AVERAGE = 3;
/** Keeps the limits inclusive under floating-point error: 71.4 is exactly 2% above 70. */
const PERCENT_EPSILON = 1e-9;

export function classifyZone(value: number, target: ZoneTarget): Zone {
  const deviationPct = Math.abs(value / target.baseline - 1) * 100 - PERCENT_EPSILON;
  if (deviationPct <= target.greenPct) return 'green';
  return deviationPct <= target.yellowPct ? 'yellow' : 'red';
}

/** Returns the limits of the green and yellow zones, in the unit of `target.baseline`. */
export function getZoneLimits({ baseline, greenPct, yellowPct }: ZoneTarget) {
  return {
    yellowMin: baseline * (1 - yellowPct / 100),
    greenMin: baseline * (1 - greenPct / 100),
    greenMax: baseline * (1 + greenPct / 100),
    yellowMax: baseline * (1 + yellowPct / 100),
  };
}

/** Returns the mean of a window of `dayCount` logged days, or `latestValue` when it has too few. */
export function selectZoneValue(sum: number, dayCount: number, latestValue: number): number {
  return dayCount < MIN_DAYS_FOR_AVERAGE ? latestValue : sum / dayCount;
}

/** Returns the mean of `day` and the six days before, or null when nothing was logged by `day`. */
export function getZoneValue(series: DailySeries, day: number): ZoneValue | null {
  const latest = series[findPartitionIndex(series, (dailyValue) => dailyValue.day <= day) - 1];
  if (!latest) return null;
  const windowValues = sliceSeries(series, day - ZONE_WINDOW_DAYS + 1, day);
  const sum = windowValues.reduce((total, { value }) => total + value, 0);
  return {
    representativeValue: selectZoneValue(sum, windowValues.length, latest.value),
    isEstimate: windowValues.length < MIN_DAYS_FOR_AVERAGE,
    latestDay: latest.day,
  };
}

export function calculateZone(
  samples: readonly MeasurementSample[],
  target: ZoneTarget,
  today: LocalDate,
): (ZoneValue & { zone: Zone }) | null {
  const zoneValue = getZoneValue(buildDailySeries(samples), toDayNumber(today));
  return zoneValue && { ...zoneValue, zone: classifyZone(zoneValue.representativeValue, target) };
}
