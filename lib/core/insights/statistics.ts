import type { DailySeries } from './series';

/** Returns the arithmetic mean, or null when `values` is empty. */
export function calculateMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

/** Returns the least-squares slope per week, or null when `series` has fewer than two days. */
export function calculateWeeklySlope(series: DailySeries): number | null {
  if (series.length < 2) return null;
  let daySum = 0;
  let valueSum = 0;
  for (const { day, value } of series) {
    daySum += day;
    valueSum += value;
  }
  const meanDay = daySum / series.length;
  const meanValue = valueSum / series.length;
  let covariance = 0;
  let dayVariance = 0;
  for (const { day, value } of series) {
    covariance += (day - meanDay) * (value - meanValue);
    dayVariance += (day - meanDay) ** 2;
  }
  return (7 * covariance) / dayVariance;
}
