import { getHabitSummary } from '@/lib/core/insights/habits';
import { shiftDate, toDayNumber } from '@/lib/core/model/localDate';

import {
  createCheckIn,
  createCollections,
  createDaily,
  createGoal,
  createLog,
  createReadings,
  createWalk,
  getDateBefore,
  repeatValue,
  TODAY,
} from './insightFixtures';

const summarize = (overrides) => getHabitSummary(createCollections(overrides), TODAY);
const getDayBefore = (daysAgo: number) => toDayNumber(TODAY) - daysAgo;
const createLogs = (firstDaysAgo: number, lastDaysAgo = 0) =>
  createDaily(firstDaysAgo, lastDaysAgo, (daysAgo) => createLog(daysAgo));
const createWalks = (count: number, minutes = 20) =>
  createDaily(count - 1, 0, (daysAgo) => createWalk(daysAgo, minutes));
const createPhase = (phase: string, daysAgo: number) => ({
  id: phase,
  phase,
  date: getDateBefore(daysAgo),
});

describe('streaks', () => {
  it('counts a food-noise log, a check-in and any measurement', () => {
    const { streaks } = summarize({
      foodNoiseLogs: [createLog(2)],
      checkIns: [createCheckIn(1, 7)],
      measurements: createReadings([80], 1, 'waist'),
    });
    expect(streaks.logging.current).toBe(3);
  });

  it('does not count a walk', () => {
    expect(summarize({ activities: createWalks(3) }).streaks.logging.current).toBe(0);
  });

  it('recomputes for a new day with the same records', () => {
    const collections = createCollections({ foodNoiseLogs: createLogs(3, 1) });
    expect(getHabitSummary(collections, TODAY).streaks.logging.current).toBe(3);
    expect(getHabitSummary(collections, shiftDate(TODAY, 1)).streaks.logging.current).toBe(0);
  });

  const weeklyReadings = createReadings(repeatValue(70, 6), 7);
  it.each([
    ['weekly weigh-ins', { measurements: weeklyReadings }, 6],
    ['a diary that ended', { measurements: weeklyReadings, foodNoiseLogs: [createLog(30)] }, 6],
    ['a recent diary entry', { measurements: weeklyReadings, foodNoiseLogs: [createLog(3)] }, null],
    ['daily weigh-ins', { measurements: createReadings(repeatValue(70, 10)) }, null],
    ['the first two weigh-ins', { measurements: createReadings([70, 70], 2) }, null],
  ])('counts weeks or not with %s', (_name, overrides, expected) => {
    expect(summarize(overrides).weekStreak?.current ?? null).toBe(expected);
  });
});

describe('badges', () => {
  const findBadge = (code: string, overrides) =>
    summarize(overrides).badges.find((badge) => badge.code === code);
  const withLogs = (count: number) => ({ foodNoiseLogs: createLogs(count - 1) });
  const withWeights = (count: number) => ({ measurements: createReadings(repeatValue(70, count)) });

  describe.each([
    ['firstLog', 1, withLogs],
    ['streak7', 7, withLogs],
    ['streak30', 30, withLogs],
    ['streak100', 100, withLogs],
    ['comeback', 7, (count) => ({ foodNoiseLogs: [createLog(12), ...createLogs(count - 1)] })],
    ['weighIns10', 10, withWeights],
    ['greenWeeks4', 28, withWeights],
    ['walks25', 25, (count) => ({ activities: createWalks(count) })],
  ])('%s', (code, target, createHistory) => {
    it(`shows progress at ${target - 1}`, () => {
      expect(findBadge(code, createHistory(target - 1))).toMatchObject({
        current: target - 1,
        earnedDay: null,
      });
    });

    it(`is earned on the day it reaches ${target}`, () => {
      expect(findBadge(code, createHistory(target + 1)).earnedDay).toBe(getDayBefore(1));
    });
  });

  it('counts weigh-in days, not readings', () => {
    const measurements = createReadings(repeatValue(70, 12), 0);
    expect(findBadge('weighIns10', { measurements }).current).toBe(1);
  });

  it('does not count workouts as walks', () => {
    const activities = createWalks(25).map((walk) => ({ ...walk, type: 'workout' }));
    expect(findBadge('walks25', { activities }).current).toBe(0);
  });

  it('earns four weeks in green with weekly weigh-ins', () => {
    const measurements = createReadings(repeatValue(70, 5), 7);
    expect(findBadge('greenWeeks4', { measurements }).earnedDay).toBe(getDayBefore(1));
  });

  it('ends a green run on a day without a weight in its window', () => {
    const measurements = createReadings(repeatValue(70, 5), 8);
    expect(findBadge('greenWeeks4', { measurements })).toMatchObject({
      current: 1,
      earnedDay: null,
    });
  });

  it('judges past days by the goal they had', () => {
    const goals = [createGoal(60), createGoal(70, 2)];
    expect(findBadge('greenWeeks4', { ...withWeights(40), goals }).current).toBe(3);
  });

  it('recomputes days in green for a new goal with the same weights', () => {
    const weights = withWeights(10);
    expect(findBadge('greenWeeks4', weights).current).toBe(10);
    expect(findBadge('greenWeeks4', { ...weights, goals: [createGoal(60)] }).current).toBe(0);
  });

  it('keeps a stored badge whose records are gone', () => {
    const badges = [{ id: 'streak7', earnedAt: Date.parse(getDateBefore(5)) }];
    expect(findBadge('streak7', { badges }).earnedDay).toBe(getDayBefore(5));
  });

  it('hides locked weight badges while weight tracking is paused', () => {
    const overrides = { ...withWeights(10), profiles: [{ isWeightTrackingPaused: true }] };
    expect(findBadge('greenWeeks4', overrides)).toBeUndefined();
    expect(findBadge('weighIns10', overrides).earnedDay).toBe(getDayBefore(0));
  });
});

describe('milestones', () => {
  const listReached = (kind: string, overrides) =>
    summarize(overrides)
      .milestoneTracks.find((track) => track.kind === kind)
      ?.milestones.filter(({ reachedDay }) => reachedDay !== null)
      .map(({ target }) => target);

  it.each([
    [29, []],
    [30, [30]],
    [365, [30, 90, 180, 365]],
  ])('after %i days in a phase', (dayCount, expected) => {
    expect(listReached('phase', { phases: [createPhase('stopped', dayCount)] })).toEqual(expected);
  });

  it('keeps those of an earlier phase and restarts the count', () => {
    const phases = [createPhase('tapering', 200), createPhase('stopped', 25)];
    expect(listReached('earlierPhase', { phases })).toEqual([30, 90]);
    expect(listReached('phase', { phases })).toEqual([]);
  });

  it('omits an earlier phase that reached none', () => {
    const phases = [createPhase('tapering', 20), createPhase('stopped', 5)];
    expect(listReached('earlierPhase', { phases })).toBeUndefined();
  });

  it('keeps green milestones after the run ends', () => {
    const measurements = createReadings([...repeatValue(70, 90), ...repeatValue(75, 10)]);
    expect(listReached('green', { measurements })).toEqual([7, 28, 90]);
  });

  it('hides green days while weight tracking is paused', () => {
    expect(listReached('green', { profiles: [{ isWeightTrackingPaused: true }] })).toBeUndefined();
  });

  it.each([
    [1, 599, []],
    [1, 600, [10]],
    [100, 60, [10, 50, 100]],
  ])('after %i activities of %i minutes', (count, minutes, expected) => {
    expect(listReached('activity', { activities: createWalks(count, minutes) })).toEqual(expected);
  });
});
