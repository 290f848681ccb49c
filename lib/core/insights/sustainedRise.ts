import { type DailySeries, type DailyValue, sliceSeries } from './series';
import { calculateWeeklySlope } from './statistics';

/** A metric's ordinary variation, as fractions of its current value. */
export type NoiseProfile = {
  /** The smallest change between consecutive readings that the detector assumes. */
  noiseFloor: number;
  /** Slow variation that more readings do not average out. */
  driftAllowance: number;
};

/** The least-squares line through the last `weekCount` weeks. */
export type SustainedRise = { trendPerWeek: number; weekCount: number };

/** In the metric's stored unit. */
type Variation = { noise: number; noiseFloor: number; drift: number };
/** `isEstablished` is false after a loss, after a gap and in a short history. */
type Baseline = { readings: DailySeries; isEstablished: boolean };
type FittedLine = SustainedRise & { marginRatio: number };

const HISTORY_DAYS = 182;
const RECENT_DAYS = 21;
/** A result depends on no reading older than this. */
export const RISE_LOOKBACK_DAYS = HISTORY_DAYS + RECENT_DAYS;
const MIN_READING_COUNT = 4;
/** The baseline ends this long before the latest reading, so a slow rise does not lift it. */
const BASELINE_GAP_DAYS = 35;
const SHORT_BASELINE_DAYS = 42;
/** A lower baseline makes an alert likelier, so moving it down takes more than one margin. */
const BASELINE_DROP_MARGINS = 1.5;
const OUTLIER_NOISE_MULTIPLE = 4;
/** A pair that ends this long after the previous reading is a new level, not two outliers. */
const OUTLIER_PAIR_DAYS = 14;
const SHORT_PERIOD_DAYS = [21, 28, 42, 56];
const ALL_PERIOD_DAYS = [...SHORT_PERIOD_DAYS, 84, HISTORY_DAYS];
const MIN_LINE_SPAN_DAYS = 14;
/** The end of a fitted line varies more than a mean does, so its rise must exceed this many margins. */
const LINE_MARGIN_MULTIPLE = 2.5;
/** The shortest line that reaches this fraction of the clearest one gives the rate and period. */
const REPORTED_LINE_FRACTION = 0.75;

const SLOPE_WINDOW_DAYS = 21;
const MIN_SLOPE_DAYS = 5;
/** Keeps a limit exclusive under floating-point error, as in the slope of equal readings. */
export const EPSILON = 1e-9;

/** Returns the weekly slope of the 21 days ending on `day`, or null with under 5 days logged. */
export function calculateRecentSlope(series: DailySeries, day: number): number | null {
  const readings = sliceSeries(series, day - SLOPE_WINDOW_DAYS + 1, day);
  return readings.length < MIN_SLOPE_DAYS ? null : calculateWeeklySlope(readings);
}

/** Whether the 21-day slope is positive; with under 5 days in it, that of the last 5 days logged. */
export function isRising(series: DailySeries, day: number): boolean {
  const slope =
    calculateRecentSlope(series, day) ??
    calculateWeeklySlope(sliceSeries(series, -Infinity, day).slice(-MIN_SLOPE_DAYS));
  return slope !== null && slope > EPSILON;
}

function calculateSeriesMean(series: DailySeries): number {
  return series.reduce((sum, { value }) => sum + value, 0) / series.length;
}

function calculateMedianChange(series: DailySeries): number {
  const changes = series
    .slice(1)
    .map(({ value }, index) => Math.abs(value - (series[index] as DailyValue).value));
  return new Float64Array(changes).sort()[changes.length >> 1] ?? 0;
}

/** Whether the readings at `firstIndex` and `lastIndex` are over `limit` above, or below, both neighbours. */
function isOutlierRun(series: DailySeries, firstIndex: number, lastIndex: number, limit: number) {
  const first = series[firstIndex];
  const last = series[lastIndex];
  const previous = series[firstIndex - 1] ?? series[lastIndex + 1];
  if (!first || !last || !previous) return false;
  if (first !== last && Math.abs(last.day - previous.day) >= OUTLIER_PAIR_DAYS) return false;
  const next = series[lastIndex + 1] ?? previous;
  return (
    Math.min(first.value, last.value) > Math.max(previous.value, next.value) + limit ||
    Math.max(first.value, last.value) < Math.min(previous.value, next.value) - limit
  );
}

/** Drops outliers that occur alone or as two consecutive readings. */
function removeOutliers(series: DailySeries, limit: number): DailySeries {
  const readings: DailyValue[] = [];
  for (let index = 0; index < series.length; index += 1) {
    const reading = series[index] as DailyValue;
    const change = reading.value - (series[index - 1]?.value ?? Infinity);
    if (Math.abs(change) <= limit) readings.push(reading);
    else if (isOutlierRun(series, index, index + 1, limit)) index += 1;
    else if (!isOutlierRun(series, index, index, limit)) readings.push(reading);
  }
  return readings;
}

/** Returns the mean of `later` minus the mean of `earlier`, in margins. */
function compareMeans(later: DailySeries, earlier: DailySeries, { noise, drift }: Variation) {
  const margin = drift + noise * Math.sqrt(1 / later.length + 1 / earlier.length);
  return (calculateSeriesMean(later) - calculateSeriesMean(earlier)) / margin;
}

/** Returns all of `earlier`, or its last six weeks when the level changed before them. */
function selectBaseline(earlier: DailySeries, lastDay: number, variation: Variation): Baseline {
  const newer = sliceSeries(earlier, lastDay - SHORT_BASELINE_DAYS + 1, lastDay);
  const older = earlier.slice(0, earlier.length - newer.length);
  if (newer.length < MIN_READING_COUNT || older.length === 0) {
    return { readings: earlier, isEstablished: false };
  }
  const shift = compareMeans(newer, older, variation);
  if (shift < -BASELINE_DROP_MARGINS) return { readings: newer, isEstablished: false };
  return { readings: shift > 1 ? newer : earlier, isEstablished: true };
}

/** Applies the level test. Returns null without a baseline. */
function compareWithBaseline(series: DailySeries, latestDay: number, variation: Variation) {
  const recentCount = sliceSeries(series, latestDay - RECENT_DAYS + 1, latestDay).length;
  const recent = series.slice(-Math.max(recentCount, MIN_READING_COUNT));
  const baselineEndDay = latestDay - BASELINE_GAP_DAYS;
  const earlier = sliceSeries(series.slice(0, -recent.length), -Infinity, baselineEndDay);
  if (earlier.length < MIN_READING_COUNT) return null;
  const { readings, isEstablished } = selectBaseline(earlier, baselineEndDay, variation);
  return { isEstablished, isExceeded: compareMeans(recent, readings, variation) > 1 };
}

/** Fits a line to `series`. Its noise is the scatter around the line, which a steep rise leaves small. */
function fitLine(series: DailySeries, { noiseFloor, drift }: Variation): FittedLine | null {
  const spanDays = (series.at(-1)?.day ?? 0) - (series[0]?.day ?? 0);
  if (series.length < MIN_READING_COUNT || spanDays < MIN_LINE_SPAN_DAYS) return null;
  const trendPerWeek = calculateWeeklySlope(series) ?? 0;
  const meanDay = series.reduce((sum, { day }) => sum + day, 0) / series.length;
  const meanValue = calculateSeriesMean(series);
  let daySquareSum = 0;
  let residualSquareSum = 0;
  for (const { day, value } of series) {
    daySquareSum += (day - meanDay) ** 2;
    residualSquareSum += (value - meanValue - (trendPerWeek * (day - meanDay)) / 7) ** 2;
  }
  const noise = Math.max(Math.sqrt(residualSquareSum / (series.length - 2)), noiseFloor);
  const margin = drift + (noise * spanDays) / Math.sqrt(daySquareSum);
  const spanWeeks = spanDays / 7;
  return {
    trendPerWeek,
    weekCount: Math.round(spanWeeks),
    marginRatio: (trendPerWeek * spanWeeks) / margin,
  };
}

/**
 * Returns the rise that the readings up to `day` show beyond their own variation, or null.
 * The margin is the drift allowance plus one standard error. Either the recent mean exceeds the
 * baseline by one margin or, without an established baseline, a line through the latest weeks
 * rises by 2.5 margins.
 */
export function detectSustainedRise(
  series: DailySeries,
  day: number,
  profile: NoiseProfile,
): SustainedRise | null {
  const latestDay = sliceSeries(series, day - RECENT_DAYS + 1, day).at(-1)?.day;
  if (latestDay === undefined) return null;
  const history = sliceSeries(series, latestDay - HISTORY_DAYS, latestDay);
  const level = calculateSeriesMean(history.slice(-MIN_READING_COUNT));
  const noiseFloor = level * profile.noiseFloor;
  const noise = Math.max(calculateMedianChange(history), noiseFloor);
  const variation = { noise, noiseFloor, drift: level * profile.driftAllowance };
  const readings = removeOutliers(history, OUTLIER_NOISE_MULTIPLE * noise);
  if (!isRising(readings, day)) return null;

  const baseline = compareWithBaseline(readings, latestDay, variation);
  // A rise that stays within the margin of an established baseline is a recovery, as after illness.
  if (baseline?.isEstablished && !baseline.isExceeded) return null;
  // When the baseline shows no rise, a long line would only repeat a rise that has ended.
  const periods = !baseline || baseline.isExceeded ? ALL_PERIOD_DAYS : SHORT_PERIOD_DAYS;
  const lines = periods.flatMap(
    (dayCount) => fitLine(sliceSeries(readings, latestDay - dayCount, latestDay), variation) ?? [],
  );
  const maxRatio = Math.max(...lines.map(({ marginRatio }) => marginRatio));
  if (maxRatio <= (baseline?.isExceeded ? EPSILON : LINE_MARGIN_MULTIPLE)) return null;
  const line = lines.find(({ marginRatio }) => marginRatio >= REPORTED_LINE_FRACTION * maxRatio);
  return line ? { trendPerWeek: line.trendPerWeek, weekCount: line.weekCount } : null;
}
