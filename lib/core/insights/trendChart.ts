import { type DailySeries, sliceSeries } from './series';
import { getZoneLimits, getZoneValue, ZONE_WINDOW_DAYS } from './zone';
import type { DatedTarget } from './zoneHistory';

/** `reading` is null for the last point when the last day has no reading of its own. */
export type ChartPoint = { day: number; reading: number | null; zoneValue: number };
export type ChartBand = { firstDay: number; lastDay: number; target: DatedTarget };

export type ChartData = {
  firstDay: number;
  lastDay: number;
  points: ChartPoint[];
  bands: ChartBand[];
  minValue: number;
  maxValue: number;
};

type ChartOptions = {
  firstDay: number;
  lastDay: number;
  /** Leaves the zones out of the vertical range, for a user who is far from the goal. */
  isScaledToReadings: boolean;
};

const MAX_POINT_COUNT = 120;
/** Padding above and below the values, as a fraction of their spread. */
const SPREAD_PADDING = 0.09;
/** The axis spans at least this fraction of the largest value, so that noise looks small. */
const MIN_AXIS_SPAN = 0.07;

function listPoints(series: DailySeries, firstDay: number, lastDay: number): ChartPoint[] {
  const readings = sliceSeries(series, firstDay, lastDay);
  const stride = Math.ceil(readings.length / MAX_POINT_COUNT);
  const points: ChartPoint[] = readings
    .filter((_reading, index) => (readings.length - 1 - index) % stride === 0)
    .map(({ day, value }) => ({
      day,
      reading: value,
      zoneValue: getZoneValue(series, day)?.representativeValue ?? value,
    }));
  // The line ends on the value that the zone badge shows, while that has a reading in its window.
  const current = getZoneValue(series, lastDay);
  if (current && current.latestDay < lastDay && current.latestDay > lastDay - ZONE_WINDOW_DAYS) {
    points.push({ day: lastDay, reading: null, zoneValue: current.representativeValue });
  }
  return points;
}

function listBands(
  targets: readonly DatedTarget[],
  firstDay: number,
  lastDay: number,
): ChartBand[] {
  return targets
    .map((target, index) => ({
      target,
      firstDay: index === 0 ? firstDay : Math.max(firstDay, target.day),
      lastDay: Math.min(lastDay, (targets[index + 1]?.day ?? Infinity) - 1),
    }))
    .filter((band) => band.firstDay <= band.lastDay);
}

/** Returns what a trend chart draws. `series` must have a reading on or before `lastDay`. */
export function buildChartData(
  series: DailySeries,
  targets: readonly DatedTarget[],
  { firstDay, lastDay, isScaledToReadings }: ChartOptions,
): ChartData {
  const points = listPoints(series, firstDay, lastDay);
  const bands = listBands(targets, firstDay, lastDay);
  const values = points.flatMap(({ reading, zoneValue }) => [reading ?? zoneValue, zoneValue]);
  if (values.length === 0) values.push(getZoneValue(series, lastDay)?.representativeValue ?? 0);
  for (const { target } of isScaledToReadings ? [] : bands) {
    const { yellowMin, yellowMax } = getZoneLimits(target);
    values.push(yellowMin, yellowMax);
  }
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const spread = highest - lowest;
  const padding = Math.max(spread * SPREAD_PADDING, (highest * MIN_AXIS_SPAN - spread) / 2);
  const minValue = lowest - padding;
  // Far above the goal, the only band in view would be a solid red background.
  const visibleBands = bands.filter(({ target }) => getZoneLimits(target).yellowMax > minValue);
  return { firstDay, lastDay, points, bands: visibleBands, minValue, maxValue: highest + padding };
}

/** Returns two to six round values between `min` and `max` for an axis. */
export function listAxisTicks(min: number, max: number): number[] {
  // Rounding up multiplies the step by less than 2.5, so it stays below half of the range.
  const roughStep = (max - min) / 5;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const ticks: number[] = [];
  for (let index = Math.ceil(min / step); index * step <= max; index += 1) {
    ticks.push(Number((index * step).toFixed(2)));
  }
  return ticks;
}
