import { createDailyMeasurements, createGoal } from '@/__tests__/support/records';
import { buildDailySeries } from '@/lib/core/insights/series';
import { buildChartData, listAxisTicks } from '@/lib/core/insights/trendChart';
import { getZoneValue } from '@/lib/core/insights/zone';
import { listZoneTargets } from '@/lib/core/insights/zoneHistory';
import { toDayNumber } from '@/lib/core/model/localDate';

const lastDay = toDayNumber('2027-01-10');

function buildChart(
  values,
  { goals = [createGoal('2026-01-01', 70)], dayCount = 30, isScaledToReadings = false } = {},
) {
  const series = buildDailySeries(createDailyMeasurements(values));
  const options = { firstDay: lastDay - dayCount + 1, lastDay, isScaledToReadings };
  return { series, ...buildChartData(series, listZoneTargets('weight', goals, series), options) };
}

test('the line ends on the value of the zone badge', () => {
  const { points, series } = buildChart([73, 70, 71, 70, 70, 71, 70, null, null]);
  expect(points.at(-1).zoneValue).toBe(getZoneValue(series, lastDay).representativeValue);
});

test('one reading gives one point and the whole of the bands', () => {
  const { points, minValue, maxValue } = buildChart([70]);
  expect(points).toHaveLength(1);
  expect(minValue).toBeCloseTo(66.7, 1);
  expect(maxValue).toBeCloseTo(73.3, 1);
});

test('a chart scaled to the readings leaves a distant goal out', () => {
  const { minValue, bands } = buildChart([95, 94], { isScaledToReadings: true });
  expect(minValue).toBeGreaterThan(90);
  expect(bands).toEqual([]);
});

test('a goal change starts a new band', () => {
  const { bands } = buildChart([70], {
    goals: [createGoal('2026-01-01', 70), createGoal('2027-01-08', 72)],
  });
  expect(bands.map((band) => band.lastDay)).toEqual([lastDay - 3, lastDay]);
});

test('ten years are reduced to at most 120 points that end on the latest reading', () => {
  const { points } = buildChart(Array(3650).fill(70), { dayCount: 3650 });
  expect(points.length).toBeLessThanOrEqual(120);
  expect(points.at(-1).day).toBe(lastDay);
});

test('axis ticks are round values inside the range', () => {
  expect(listAxisTicks(66.7, 73.3)).toEqual([68, 70, 72]);
});

test('an axis has several ticks when its range holds one multiple of 5', () => {
  expect(listAxisTicks(90.2, 99)).toEqual([92, 94, 96, 98]);
});
