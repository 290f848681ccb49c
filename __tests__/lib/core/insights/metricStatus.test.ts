import { createDailyMeasurements, createGoal } from '@/__tests__/support/records';
import { getMetricStatus } from '@/lib/core/insights/metricStatus';

const TODAY = '2027-01-10';

function getZoneStatus(values, { goals = [createGoal('2026-01-01', 70)], metric = 'weight' } = {}) {
  const measurements = createDailyMeasurements(values, metric);
  return getMetricStatus({ measurements, goals }, metric, TODAY).zoneStatus;
}

const repeatValue = (value, dayCount) => Array(dayCount).fill(value);

test('a new goal does not recolour past days', () => {
  const goals = [createGoal('2026-01-01', 70), createGoal('2027-01-08', 75)];
  expect(getZoneStatus(repeatValue(75, 20), { goals }).greenDayCount).toBe(3);
});

test('days before the first goal use the first goal', () => {
  expect(getZoneStatus(repeatValue(70, 60), { goals: [createGoal(TODAY, 70)] }).greenDayCount).toBe(
    60,
  );
});

test('a day without a weight in its window is not a green day', () => {
  expect(getZoneStatus([70, ...repeatValue(null, 7), 70]).greenDayCount).toBe(1);
});

test('a weight below the range has the direction "below"', () => {
  expect(getZoneStatus([68])).toMatchObject({ zone: 'yellow', direction: 'below' });
});

test('a falling weight above the range is approaching it', () => {
  const values = Array.from({ length: 21 }, (_, index) => 74 - index * 0.07);
  expect(getZoneStatus(values).direction).toBe('approaching');
});

test('a dip within one week is not a falling trend', () => {
  expect(getZoneStatus([73.4, null, 72.7, null, null, 73]).direction).toBe('above');
});

test.each([
  ['four level weeks above the range', repeatValue(72.2, 28), true],
  ['three level weeks above the range', repeatValue(72.2, 21), false],
  [
    'one level week, then three without a weight',
    [...repeatValue(72.2, 7), ...repeatValue(null, 21)],
    false,
  ],
  [
    'level weights on both sides of a three-week gap',
    [...repeatValue(72.2, 3), ...repeatValue(null, 21), ...repeatValue(72.2, 4)],
    false,
  ],
  [
    'five level weekly weights',
    Array.from({ length: 29 }, (_, index) => (index % 7 === 0 ? 72.2 : null)),
    true,
  ],
  ['four level weeks below the range', repeatValue(68, 28), false],
  ['four rising weeks', Array.from({ length: 28 }, (_, index) => 72 + index * 0.05), false],
])('the hold offer after %s', (_name, values, expected) => {
  expect(getZoneStatus(values).isLevelAboveRange).toBe(expected);
});

test('the waist baseline is the first entry on or after the goal date', () => {
  const goals = [createGoal('2027-01-09', 70)];
  expect(getZoneStatus([90, 80, 82], { goals, metric: 'waist' }).target.baseline).toBe(80);
});

test('body fat has no zone', () => {
  expect(getZoneStatus([27], { metric: 'bodyFat' })).toBeNull();
});
