import { calculateWeeklyInsight, listPastWeekStarts } from '@/lib/core/insights/weeklyInsight';
import type { Collections, Profile } from '@/lib/core/model/records';

import {
  createCheckIn,
  createCollections,
  createGoal,
  createLog,
  createRamp,
  createReadings,
  createWalk,
  repeatValue,
  TODAY,
} from './insightFixtures';

/** This week runs from 13 to 7 days before TODAY. */
const LAST_MONDAY = '2026-12-28';

function summarizeLastWeek(overrides: Partial<Collections>) {
  return calculateWeeklyInsight(createCollections(overrides), LAST_MONDAY).summary;
}

test('every finished week since the first log is listed, newest first', () => {
  const collections = createCollections({ checkIns: [createCheckIn(24, 7)] });
  expect(listPastWeekStarts(collections, TODAY)).toEqual([LAST_MONDAY, '2026-12-21', '2026-12-14']);
});

test('a week is listed from the following Monday', () => {
  const collections = createCollections({ foodNoiseLogs: [createLog(0)] });
  expect(listPastWeekStarts(collections, TODAY)).toEqual([]);
  expect(listPastWeekStarts(collections, '2027-01-11')).toEqual(['2027-01-04']);
});

test('two logged days and a walk are not enough data', () => {
  const foodNoiseLogs = [createLog(13), createLog(13), createLog(7)];
  expect(summarizeLastWeek({ foodNoiseLogs, activities: [createWalk(9, 30)] })).toBeNull();
});

test('a week reports food noise, hunger type, trigger, green days and sleep', () => {
  const summary = summarizeLastWeek({
    foodNoiseLogs: [
      createLog(14, { intensity: 8 }),
      createLog(13, { intensity: 4, hungerType: 'emotional', triggerIds: ['stress'] }),
      createLog(7, { intensity: 5, hungerType: 'emotional' }),
      createLog(6, { intensity: 10 }),
    ],
    checkIns: [createCheckIn(10, 6), createCheckIn(9, 7.5)],
    measurements: createReadings(repeatValue(70, 11)),
  });
  expect(summary).toEqual({
    meanIntensity: 4.5,
    previousMeanIntensity: 8,
    dominantHungerType: 'emotional',
    topTriggerId: 'stress',
    greenDayCount: 4,
    weightChangeKg: null,
    meanSleepHours: 6.75,
  });
});

describe('green days', () => {
  const measurements = createReadings(repeatValue(70, 30));

  test('a later goal does not change them', () => {
    const goals = [createGoal(70), createGoal(60, 2)];
    expect(summarizeLastWeek({ measurements, goals })?.greenDayCount).toBe(7);
  });

  test('give way to the weight change while starting far above the goal', () => {
    const phases = [{ id: 'phase', updatedAt: 0, date: '2026-12-01', phase: 'starting' as const }];
    const summary = summarizeLastWeek({
      phases,
      measurements: createReadings(createRamp(100, -0.1, 30)),
    });
    expect(summary).toMatchObject({ greenDayCount: null, weightChangeKg: expect.closeTo(-0.7) });
  });

  test('are hidden while weight tracking is paused', () => {
    const profiles = [{ isWeightTrackingPaused: true } as Profile];
    expect(summarizeLastWeek({ measurements, profiles })?.greenDayCount).toBeNull();
  });
});
