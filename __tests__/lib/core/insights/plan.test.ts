import { PLAN_ACTIONS } from '@/lib/content/planActions';
import { buildWeeklyPlan } from '@/lib/core/insights/plan';
import type { Collections, FoodNoiseLog } from '@/lib/core/model/records';

import {
  createCheckIn,
  createCollections,
  createDaily,
  createLog,
  createReadings,
  createWalk,
  TODAY,
} from './insightFixtures';

function buildPlan(overrides: Partial<Collections>) {
  return buildWeeklyPlan(createCollections(overrides), 'stopped', TODAY);
}

function createLouderLogs(fields: Partial<FoodNoiseLog>) {
  return createDaily(41, 0, (daysAgo) =>
    createLog(daysAgo, daysAgo < 14 ? { intensity: 7, ...fields } : { intensity: 4 }),
  );
}

const shorterNights = createDaily(41, 0, (daysAgo) => createCheckIn(daysAgo, daysAgo < 14 ? 6 : 8));
const stoppedWalks = createDaily(41, 14, (daysAgo) => createWalk(daysAgo, 20));
const everythingChanged = {
  foodNoiseLogs: createLouderLogs({ triggerIds: ['boredom'] }),
  checkIns: shorterNights,
  activities: stoppedWalks,
};

test('the last 14 days are compared with the 28 before', () => {
  expect(buildPlan(everythingChanged).changes).toEqual({
    foodNoise: { recent: 7, previous: 4, direction: 'up' },
    sleep: { recent: 6, previous: 8, direction: 'down' },
    activity: { recent: 0, previous: 140, direction: 'down' },
  });
});

test('each change gets a matching action', () => {
  const { actions } = buildPlan(everythingChanged);
  expect(actions.map(({ factor, move }) => [factor, move.title])).toEqual([
    ['foodNoise', 'Play a visual puzzle for 3 minutes'],
    ['sleep', PLAN_ACTIONS.bedtime.title],
    ['activity', PLAN_ACTIONS.walk.title],
  ]);
});

test('louder physical hunger gets food, not a distraction', () => {
  const foodNoiseLogs = createLouderLogs({ hungerType: 'physical', triggerIds: ['boredom'] });
  expect(buildPlan({ foodNoiseLogs }).actions[0]).toEqual({
    factor: 'foodNoise',
    move: PLAN_ACTIONS.protein,
  });
});

test('an action that answers two changes is listed once', () => {
  const foodNoiseLogs = createLouderLogs({ triggerIds: ['tiredness'] });
  expect(
    buildPlan({ foodNoiseLogs, checkIns: shorterNights }).actions.map(({ move }) => move),
  ).toEqual([PLAN_ACTIONS.bedtime, PLAN_ACTIONS.protein, PLAN_ACTIONS.ifThenPlan]);
});

test('a time-of-day trigger gets one if-then plan', () => {
  const foodNoiseLogs = createLouderLogs({ triggerIds: ['timeOfDay'] });
  expect(buildPlan({ foodNoiseLogs }).actions.map(({ move }) => move)).toEqual([
    PLAN_ACTIONS.ifThenPlan,
    PLAN_ACTIONS.protein,
    PLAN_ACTIONS.walk,
  ]);
});

test('a short history gets the default actions of the phase', () => {
  const plan = buildPlan({ foodNoiseLogs: createDaily(15, 0, (daysAgo) => createLog(daysAgo)) });
  expect(plan.changes).toEqual({ foodNoise: null, sleep: null, activity: null });
  expect(plan.actions.map(({ factor }) => factor)).toEqual([null, null, null]);
});

test('days before the first walk do not lower the earlier average', () => {
  const activities = createDaily(27, 0, (daysAgo) => createWalk(daysAgo, 20));
  expect(buildPlan({ activities }).changes.activity).toEqual({
    recent: 140,
    previous: 140,
    direction: 'steady',
  });
});

test('below the range, no action aims at eating less', () => {
  const plan = buildPlan({ ...everythingChanged, measurements: createReadings([67, 67, 67]) });
  expect(plan.actions.map(({ move }) => move)).toEqual([
    PLAN_ACTIONS.regularMeals,
    PLAN_ACTIONS.strength,
  ]);
});
