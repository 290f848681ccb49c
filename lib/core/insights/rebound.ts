import { type LocalDate, toDayNumber } from '@/lib/core/model/localDate';
import type { AlertDismissal, MeasurementSample } from '@/lib/core/model/records';

import { buildDailySeries, type DailySeries } from './series';
import {
  calculateRecentSlope,
  detectSustainedRise,
  EPSILON,
  type NoiseProfile,
  type SustainedRise,
} from './sustainedRise';
import { getZoneValue } from './zone';

export const ALERT_METRICS = ['weight', 'waist', 'bodyFat'] as const;
export type AlertMetric = (typeof ALERT_METRICS)[number];
export type AlertLevel = AlertDismissal['level'];

/** `trendPerWeek` is in the metric's stored unit. */
export type Rebound = SustainedRise & { level: AlertLevel };

export const POSSIBLE_KG_PER_WEEK = 0.25;
const POSSIBLE_WEEK_COUNT = 3;

const NOISE_PROFILES: Record<AlertMetric, NoiseProfile> = {
  weight: { noiseFloor: 0.006, driftAllowance: 0.006 },
  waist: { noiseFloor: 0.01, driftAllowance: 0.008 },
  bodyFat: { noiseFloor: 0.02, driftAllowance: 0.02 },
};

function isAverageAbove(series: DailySeries, baseline: number, day: number): boolean {
  return (getZoneValue(series, day)?.representativeValue ?? -Infinity) > baseline + EPSILON;
}

/** Applies the rule of level `possible`: a steep 21-day slope with the average above the goal. */
export function detectPossibleRebound(
  weights: DailySeries,
  goalWeightKg: number,
  day: number,
): Rebound | null {
  const trendPerWeek = calculateRecentSlope(weights, day);
  if (trendPerWeek === null || trendPerWeek <= POSSIBLE_KG_PER_WEEK + EPSILON) return null;
  if (!isAverageAbove(weights, goalWeightKg, day)) return null;
  return { level: 'possible', trendPerWeek, weekCount: POSSIBLE_WEEK_COUNT };
}

/** Returns the highest level that holds on `day`. `baseline` is null for a metric without a goal. */
export function detectRebound(
  metric: AlertMetric,
  series: DailySeries,
  baseline: number | null,
  day: number,
): Rebound | null {
  if (baseline !== null && !isAverageAbove(series, baseline, day)) return null;
  const rise = detectSustainedRise(series, day, NOISE_PROFILES[metric]);
  if (rise) return { level: 'confirmed', ...rise };
  const hasPossibleLevel = metric === 'weight' && baseline !== null;
  return hasPossibleLevel ? detectPossibleRebound(series, baseline, day) : null;
}

export function detectWeightRebound(
  samples: readonly MeasurementSample[],
  goalWeightKg: number,
  today: LocalDate,
): Rebound | null {
  return detectRebound('weight', buildDailySeries(samples), goalWeightKg, toDayNumber(today));
}
