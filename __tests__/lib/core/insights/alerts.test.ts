import { listAlerts, listConfirmedEpisodes } from '@/lib/core/insights/alerts';
import type { AlertLevel, AlertMetric } from '@/lib/core/insights/rebound';
import { shiftDate } from '@/lib/core/model/localDate';
import type { Collections, Profile } from '@/lib/core/model/records';

import {
  createCollections,
  createGoal,
  createRamp,
  createReadings,
  getDateBefore,
  repeatValue,
  TODAY,
} from './insightFixtures';

const RISE = [...repeatValue(70, 90), ...createRamp(70, 0.06, 35)];
const confirmedRise = createReadings(RISE);
const possibleRise = createReadings(createRamp(70.2, (0.5 / 7) * 4, 6), 4);

function createDismissal(level: AlertLevel, daysAgo: number, metric: AlertMetric = 'weight') {
  return { id: `${metric}-${daysAgo}`, updatedAt: 0, date: getDateBefore(daysAgo), metric, level };
}

function describeAlerts(overrides: Partial<Collections>, today = TODAY): string[] {
  return listAlerts(createCollections(overrides), today).map(
    ({ metric, level, state }) => `${metric} ${level} ${state}`,
  );
}

describe('the current alerts', () => {
  test('a rise that meets both rules is one confirmed alert', () => {
    expect(describeAlerts({ measurements: confirmedRise })).toEqual(['weight confirmed active']);
  });

  test.each([
    ['waist', createRamp(82, 0.7, 8)],
    ['bodyFat', createRamp(27, 0.6, 8)],
  ] as const)('a sustained rise in %s is confirmed', (metric, values) => {
    const measurements = createReadings([...values], 7, metric);
    expect(describeAlerts({ measurements })).toEqual([`${metric} confirmed active`]);
  });

  test.each([
    ['waist', [...repeatValue(82, 10), 82.5, 82.5, 83, 83]],
    ['bodyFat', [...repeatValue(27, 10), 27.4, 27.6, 27.8, 28]],
  ] as const)('a rise within the noise floor of %s raises nothing', (metric, values) => {
    expect(describeAlerts({ measurements: createReadings([...values], 7, metric) })).toEqual([]);
  });

  test('a waist below its baseline raises nothing, however old the baseline is', () => {
    const [baseline] = createReadings([95, 0], 350, 'waist');
    const measurements = [baseline!, ...createReadings(createRamp(82, 0.7, 8), 7, 'waist')];
    expect(describeAlerts({ measurements })).toEqual([]);
  });

  test('a rise in muscle mass raises nothing', () => {
    const measurements = createReadings(createRamp(40, 1, 8), 7, 'muscleMass');
    expect(describeAlerts({ measurements })).toEqual([]);
  });

  test('paused weight tracking hides alerts', () => {
    const profiles = [{ isWeightTrackingPaused: true } as Profile];
    expect(describeAlerts({ measurements: confirmedRise, profiles })).toEqual([]);
  });

  test('correcting the entry that raised an alert withdraws it', () => {
    const level = repeatValue(70, 30);
    expect(describeAlerts({ measurements: createReadings([...level, 75]) })).toEqual([
      'weight possible active',
    ]);
    expect(describeAlerts({ measurements: createReadings([...level, 70]) })).toEqual([]);
  });

  test('backfilling a reading can raise an alert', () => {
    const measurements = createReadings([70, 71, 72, 73, 74], 7);
    const withoutMiddle = measurements.filter((_, index) => index !== 1 && index !== 2);
    expect(describeAlerts({ measurements: withoutMiddle })).toEqual([]);
    expect(describeAlerts({ measurements })).toEqual(['weight confirmed active']);
  });
});

describe('settling', () => {
  test.each([
    [0, ['weight confirmed settling']],
    [6, ['weight confirmed settling']],
    [7, []],
  ])('%i days after the condition stopped holding the alerts are %j', (daysAgo, expected) => {
    const goals = [createGoal(70), createGoal(73, daysAgo)];
    const measurements = createReadings([...RISE, ...createRamp(72.1, 0.06, 7)]);
    expect(describeAlerts({ measurements, goals })).toEqual(expected);
  });

  test('an alert that ends for lack of readings says so', () => {
    const collections = createCollections({ measurements: confirmedRise });
    expect(listAlerts(collections, shiftDate(TODAY, 22))).toMatchObject([
      { state: 'settling', hasRecentReading: false },
    ]);
  });

  test('nothing shows after weeks without a reading', () => {
    expect(describeAlerts({ measurements: confirmedRise }, shiftDate(TODAY, 40))).toEqual([]);
  });
});

describe('dismissal', () => {
  test.each([
    [0, 'dismissed'],
    [7, 'dismissed'],
    [8, 'active'],
  ])('%i days after a dismissal a continuing rise is %s', (daysAgo, expected) => {
    const alertDismissals = [createDismissal('confirmed', daysAgo)];
    expect(describeAlerts({ measurements: confirmedRise, alertDismissals })).toEqual([
      `weight confirmed ${expected}`,
    ]);
  });

  test('dismissing possible does not suppress confirmed', () => {
    const alertDismissals = [createDismissal('possible', 1)];
    expect(describeAlerts({ measurements: confirmedRise, alertDismissals })).toEqual([
      'weight confirmed active',
    ]);
  });

  test('dismissing confirmed suppresses possible', () => {
    const alertDismissals = [createDismissal('confirmed', 1)];
    expect(describeAlerts({ measurements: possibleRise, alertDismissals })).toEqual([
      'weight possible dismissed',
    ]);
  });

  test('a dismissal covers only its own metric', () => {
    const alertDismissals = [createDismissal('confirmed', 1, 'waist')];
    expect(describeAlerts({ measurements: confirmedRise, alertDismissals })).toEqual([
      'weight confirmed active',
    ]);
  });

  test('an alert that ended while dismissed does not return as settling', () => {
    const goals = [createGoal(70), createGoal(73, 2)];
    const alertDismissals = [createDismissal('confirmed', 8)];
    expect(describeAlerts({ measurements: confirmedRise, goals, alertDismissals })).toEqual([
      'weight confirmed dismissed',
    ]);
  });
});

describe('confirmed episodes', () => {
  function listEpisodes(values: number[], startDaysAgo = 179, stepDays = 1) {
    const collections = createCollections({ measurements: createReadings(values, stepDays) });
    return listConfirmedEpisodes(collections, getDateBefore(startDaysAgo), TODAY);
  }

  test('a continuing rise is one unresolved episode', () => {
    expect(listEpisodes(RISE)).toMatchObject([
      { metric: 'weight', lastConfirmedDate: TODAY, resolvedDate: null },
    ]);
  });

  // The 21-day slope is first zero when the window holds only the level readings.
  test.each([
    [33, null],
    [34, TODAY],
  ])('after %i level days the resolution date is %s', (levelDayCount, resolvedDate) => {
    const values = [...RISE, ...repeatValue(72.2, levelDayCount)];
    expect(listEpisodes(values)).toMatchObject([{ resolvedDate }]);
  });

  test('weekly weigh-ins resolve on the slope of the last 5 days logged', () => {
    const values = [70, 71, 72, 73, 74, ...repeatValue(74, 6)];
    expect(listEpisodes(values, 179, 7)).toMatchObject([{ resolvedDate: getDateBefore(1) }]);
  });

  test('a rise after resolution is a second episode', () => {
    const values = [...RISE, ...repeatValue(72.2, 60), ...createRamp(72.2, 0.06, 35)];
    expect(listEpisodes(values)).toHaveLength(2);
  });

  test('an episode that ended before the range is left out', () => {
    expect(listEpisodes([...RISE, ...repeatValue(72.2, 60)], 29)).toEqual([]);
  });

  test('a possible alert is not an episode', () => {
    const collections = createCollections({ measurements: possibleRise });
    expect(listConfirmedEpisodes(collections, getDateBefore(29), TODAY)).toEqual([]);
  });
});
