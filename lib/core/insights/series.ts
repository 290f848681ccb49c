import { toDayNumber } from '@/lib/core/model/localDate';
import type { Measurement, MeasurementSample } from '@/lib/core/model/records';
import { findPartitionIndex } from '@/lib/core/model/sorted';
import type { Metric } from '@/lib/core/model/units';

/** The mean of one day's readings. `day` is a day number. */
export type DailyValue = { day: number; value: number };
/** One value per logged day, in ascending order. */
export type DailySeries = readonly DailyValue[];

function sortByDate(samples: readonly MeasurementSample[]): MeasurementSample[] {
  return [...samples].sort((first, second) => toDayNumber(first.date) - toDayNumber(second.date));
}

/** Averages `samples` by day. They may be unsorted and may repeat a date. */
export function buildDailySeries(samples: readonly MeasurementSample[]): DailySeries {
  const series: DailyValue[] = [];
  let current: DailyValue = { day: -Infinity, value: 0 };
  let readingCount = 0;
  // Without a JIT compiler, an indexed loop is faster than `for...of`.
  for (let index = 0; index < samples.length; index += 1) {
    const { date, value } = samples[index] as MeasurementSample;
    const day = toDayNumber(date);
    if (day < current.day) return buildDailySeries(sortByDate(samples));
    if (day === current.day) {
      readingCount += 1;
      current.value += (value - current.value) / readingCount;
    } else {
      current = { day, value };
      readingCount = 1;
      series.push(current);
    }
  }
  return series;
}

const seriesCache = new WeakMap<readonly Measurement[], Partial<Record<Metric, DailySeries>>>();

/** Returns the daily series of `metric`, computed once per immutable `measurements` array. */
export function getMetricSeries(measurements: readonly Measurement[], metric: Metric): DailySeries {
  const seriesByMetric = seriesCache.get(measurements) ?? {};
  seriesCache.set(measurements, seriesByMetric);
  return (seriesByMetric[metric] ??= buildDailySeries(
    measurements.filter((measurement) => measurement.metric === metric),
  ));
}

/** Returns the values from `firstDay` to `lastDay`, inclusive. */
export function sliceSeries(series: DailySeries, firstDay: number, lastDay: number): DailySeries {
  return series.slice(
    findPartitionIndex(series, ({ day }) => day < firstDay),
    findPartitionIndex(series, ({ day }) => day <= lastDay),
  );
}
