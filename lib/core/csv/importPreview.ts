import { METRICS } from '@/lib/core/model/units';

import type { ImportedMeasurement } from './importResult';

/** One person's weight does not differ by this ratio within a day. */
const MAX_DAILY_WEIGHT_RATIO = 1.1;

/** Returns the samples and the value range of each metric that occurs, weight first. */
export function summarizeMetrics(measurements: readonly ImportedMeasurement[]) {
  return METRICS.flatMap((metric) => {
    const samples = measurements.filter((measurement) => measurement.metric === metric);
    const min = samples.reduce((lowest, { value }) => Math.min(lowest, value), Infinity);
    const max = samples.reduce((highest, { value }) => Math.max(highest, value), -Infinity);
    return samples.length > 0 ? { metric, samples, min, max } : [];
  });
}

/** Detects a shared scale whose export has no person column. `measurements` must be in date order. */
export function hasConflictingWeights(measurements: readonly ImportedMeasurement[]): boolean {
  const weights = measurements.filter(({ metric }) => metric === 'weight');
  return weights.some(({ date, value }, index) => {
    const next = weights[index + 1];
    if (next?.date !== date) return false;
    return Math.max(value, next.value) / Math.min(value, next.value) > MAX_DAILY_WEIGHT_RATIO;
  });
}
