import fc from 'fast-check';

import { detectWeightRebound } from '@/lib/core/insights/rebound';
import { shiftDate } from '@/lib/core/model/localDate';

import { createRamp, createReadings, getDateBefore, repeatValue, TODAY } from './insightFixtures';

function detectLevel(values: number[], stepDays = 1, goalWeightKg = 70) {
  return detectWeightRebound(createReadings(values, stepDays), goalWeightKg, TODAY)?.level ?? null;
}

describe('level possible', () => {
  const sixRisingEntries = createRamp(70.2, (0.5 / 7) * 4, 6);

  test('six entries rising 0.5 kg a week above the goal raise it', () => {
    expect(detectWeightRebound(createReadings(sixRisingEntries, 4), 70, TODAY)).toMatchObject({
      level: 'possible',
      trendPerWeek: expect.closeTo(0.5),
    });
  });

  test('an average at or below the goal raises nothing', () => {
    expect(detectLevel(sixRisingEntries, 4, 72)).toBeNull();
  });

  test('four entries are too few', () => {
    expect(detectLevel(sixRisingEntries.slice(2), 4)).toBeNull();
  });

  test('a slope of exactly 0.25 kg a week raises nothing', () => {
    expect(detectLevel(createRamp(70, 0.25 / 7, 21))).toBeNull();
  });

  test('five readings on one day count as one entry', () => {
    const samples = createRamp(70, 0.5, 5).map((value) => ({ date: TODAY, value }));
    expect(
      detectWeightRebound([{ date: getDateBefore(9), value: 70 }, ...samples], 70, TODAY),
    ).toBeNull();
  });
});

describe('level confirmed', () => {
  test('weekly 70, 71, 72, 73, 74 is confirmed at 1 kg a week for 4 weeks', () => {
    expect(detectWeightRebound(createReadings([70, 71, 72, 73, 74], 7), 70, TODAY)).toEqual({
      level: 'confirmed',
      trendPerWeek: expect.closeTo(1),
      weekCount: 4,
    });
  });

  test.each([
    ['a slow rise after a level period', [...repeatValue(70, 90), ...createRamp(70, 0.026, 42)], 1],
    ['a slow rise at weekly weigh-ins', [...repeatValue(70, 13), ...createRamp(70, 0.184, 6)], 7],
    ['a rise at monthly weigh-ins', createRamp(70, 1.2, 6), 30],
    ['a history that starts with the rise', createRamp(70, 0.06, 35), 1],
    [
      'a rise straight after a loss',
      [...createRamp(80, -0.1, 100), ...createRamp(70, 0.06, 35)],
      1,
    ],
    [
      'a slow rise two months after a loss',
      [...createRamp(80, -0.1, 100), ...repeatValue(70, 60), ...createRamp(70, 0.026, 42)],
      1,
    ],
    ['a jump that lasts five days', [...repeatValue(70, 90), ...repeatValue(74, 5)], 1],
    [
      'a rise with a stray low reading',
      [...repeatValue(70, 60), ...createRamp(70, 0.06, 33), 62, 72],
      1,
    ],
  ])('%s is confirmed', (_name, values, stepDays) => {
    expect(detectLevel(values, stepDays, 68)).toBe('confirmed');
  });

  test.each([
    ['one 75 after a month of 70s', [...repeatValue(70, 30), 75], 1],
    ['one 75 among a month of 70s', [...repeatValue(70, 25), 75, ...repeatValue(70, 5)], 1],
    ['one 76 after weekly 70s', [...repeatValue(70, 20), 76], 7],
    ['a stray low first reading', [60, ...repeatValue(70, 5)], 7],
    ['two mistyped readings, the latest', [...repeatValue(70, 90), 80, 80], 1],
    ['two mistyped readings, corrected since', [...repeatValue(70, 90), 80, 80, 70, 70], 1],
    [
      'two low readings in the baseline',
      [...repeatValue(70, 30), 40, 40, ...createRamp(70, 0.001, 50)],
      1,
    ],
    [
      'a return to the earlier level after an illness',
      [...repeatValue(70, 120), ...createRamp(67.5, 0.125, 20)],
      1,
    ],
    ['a three-day bump', [...repeatValue(70, 90), 71.5, 71.5, 71.5], 1],
    ['a steady loss above the goal', createRamp(90, -0.07, 120), 1],
    ['a loss after a rise', [...repeatValue(70, 90), ...createRamp(74, -0.05, 28)], 1],
    [
      'a level that rose three months ago',
      [...repeatValue(70, 90), ...createRamp(73, 0.001, 90)],
      1,
    ],
  ])('%s is not confirmed', (_name, values, stepDays) => {
    expect(detectLevel(values, stepDays, 68)).not.toBe('confirmed');
  });

  test('a rise that stays below the goal raises nothing', () => {
    expect(detectLevel([70, 71, 72, 73, 74], 7, 75)).toBeNull();
  });

  test('the same rise is not confirmed for a user whose readings vary more', () => {
    const values = [...repeatValue(70, 13), ...createRamp(70, 0.184, 6)];
    const noisyValues = values.map((value, index) => value + (index % 2 === 0 ? 0.8 : -0.8));
    expect(detectLevel(noisyValues, 7)).toBeNull();
  });

  test('after a gap, the second high reading confirms the rise and the first does not', () => {
    const before = createReadings(repeatValue(70, 150)).slice(0, 90);
    const samples = [...before, ...createReadings([73.4, 73.6])];
    expect(detectWeightRebound(samples, 70, getDateBefore(1))).toBeNull();
    expect(detectWeightRebound(samples, 70, TODAY)?.level).toBe('confirmed');
  });

  test('a rise from a lower level is confirmed after a gap in the log', () => {
    const before = createReadings(repeatValue(80, 180)).slice(0, 60);
    const samples = [...before, ...createReadings(createRamp(70, 0.1, 28))];
    expect(detectWeightRebound(samples, 70, TODAY)?.level).toBe('confirmed');
  });

  test('readings older than three weeks raise nothing', () => {
    const samples = createReadings([70, 71, 72, 73, 74], 7);
    expect(detectWeightRebound(samples, 70, shiftDate(TODAY, 21))).toBeNull();
  });
});

test('no readings raise nothing', () => {
  expect(detectWeightRebound([], 70, TODAY)).toBeNull();
});

test('sample order and later readings do not change the result', () => {
  const weights = fc.array(fc.double({ min: 68, max: 75, noNaN: true }), { maxLength: 60 });
  const property = fc.property(weights, fc.integer({ min: 1, max: 9 }), (values, stepDays) => {
    const samples = createReadings(values, stepDays);
    const changedSamples = [{ date: shiftDate(TODAY, 1), value: 90 }, ...samples.toReversed()];
    expect(detectWeightRebound(changedSamples, 70, TODAY)).toEqual(
      detectWeightRebound(samples, 70, TODAY),
    );
  });
  fc.assert(property, { seed: 1 });
});
