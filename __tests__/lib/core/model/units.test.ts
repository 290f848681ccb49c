import fc from 'fast-check';

import {
  formatDisplayValue,
  formatMeasurement,
  getDisplayRange,
  toMetricValue,
} from '@/lib/core/model/units';

test('a weight typed in pounds reads back as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 662, max: 7716 }), (tenths) => {
      const storedKg = toMetricValue('weight', tenths / 10, 'lb');
      expect(formatDisplayValue('weight', storedKg, 'lb')).toBe((tenths / 10).toFixed(1));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the range in pounds is rounded inward', () => {
  expect(getDisplayRange('weight', 'lb')).toEqual({ min: 66.2, max: 771.6 });
});

test.each([
  ['waist', 81.28, '32.0 in'],
  ['muscleMass', 45.359237, '100.0 lb'],
  ['bodyFat', 27, '27.0%'],
  ['visceralFat', 9, '9'],
])('%s is shown in the pound system', (metric, value, expected) => {
  expect(formatMeasurement(metric, value, 'lb')).toBe(expected);
});
