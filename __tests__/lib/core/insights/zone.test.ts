import { createDailyMeasurements } from '@/__tests__/support/records';
import { calculateZone } from '@/lib/core/insights/zone';

const TODAY = '2027-01-10';
const target = { baseline: 70, greenPct: 2, yellowPct: 4 };
const calculateFromValues = (values) =>
  calculateZone(createDailyMeasurements(values), target, TODAY);

test('there is no zone without a reading', () => {
  expect(calculateFromValues([])).toBeNull();
});

test.each([
  [71.4, 'green'],
  [68.6, 'green'],
  [71.41, 'yellow'],
  [72.8, 'yellow'],
  [67.2, 'yellow'],
  [72.81, 'red'],
  [67.19, 'red'],
])('%s kg is %s', (value, expected) => {
  expect(calculateFromValues([value]).zone).toBe(expected);
});

test('several readings on one day count as their mean', () => {
  const repeatedSamples = [73, 73].map((value) => ({ date: TODAY, value }));
  const samples = [...repeatedSamples, ...createDailyMeasurements([70, 70, 73])];
  expect(calculateZone(samples, target, TODAY)).toMatchObject({
    zone: 'green',
    representativeValue: 71,
    isEstimate: false,
  });
});

test('with two days in the window, the latest is an estimate', () => {
  expect(calculateFromValues([70, 72.5])).toMatchObject({
    zone: 'yellow',
    representativeValue: 72.5,
    isEstimate: true,
  });
});

test('the window is today and the six days before', () => {
  expect(calculateFromValues([90, 73, null, null, null, null, 70, 70]).representativeValue).toBe(
    71,
  );
});

test('a reading after today is ignored', () => {
  expect(
    calculateZone(createDailyMeasurements([70, 80]), target, '2027-01-09').representativeValue,
  ).toBe(70);
});
