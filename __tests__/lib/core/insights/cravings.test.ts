import { buildHeatGrid, findCravingPeak, listRecentLogs } from '@/lib/core/insights/cravings';
import {
  calculateSleepAssociation,
  findDominantHungerType,
  rankTriggers,
} from '@/lib/core/insights/foodNoiseSummary';

import { createCheckIn, createDaily, createLog, TODAY } from './insightFixtures';

const quietNoons = createDaily(20, 14, (daysAgo) => createLog(daysAgo, { intensity: 2 }));

test('the window holds today and the 27 days before', () => {
  const logs = [createLog(28), createLog(27), createLog(0)];
  expect(listRecentLogs(logs, TODAY)).toEqual(logs.slice(1));
});

describe('the heat grid', () => {
  test('a cell averages its weekday and 3-hour block', () => {
    const logs = [
      createLog(9, { hour: 21, intensity: 6 }),
      createLog(2, { hour: 23, intensity: 9 }),
    ];
    expect(buildHeatGrid(logs)[4]?.[7]).toEqual({ meanIntensity: 7.5, logCount: 2 });
  });

  test('an empty cell differs from an average of 0', () => {
    const sunday = buildHeatGrid([createLog(0, { hour: 0, intensity: 0 })])[6];
    expect(sunday?.slice(0, 2).map((cell) => cell.meanIntensity)).toEqual([0, null]);
  });
});

describe('the peak', () => {
  test('needs 7 logs within the window', () => {
    expect(findCravingPeak([createLog(40), ...quietNoons.slice(1)], TODAY)).toBeNull();
    expect(findCravingPeak(quietNoons, TODAY)).toMatchObject({ startHour: 12 });
  });

  test('is the block with the highest mean, not the most logs', () => {
    const evenings = [3, 2].map((daysAgo) => createLog(daysAgo, { hour: 19, intensity: 7 }));
    expect(findCravingPeak([...quietNoons, ...evenings], TODAY)).toEqual({
      startHour: 18,
      weekdayIndex: null,
      meanIntensity: 7,
      logCount: 2,
    });
  });

  test('does not rest on a single log', () => {
    const logs = [...quietNoons, createLog(1, { hour: 3, intensity: 10 })];
    expect(findCravingPeak(logs, TODAY)).toMatchObject({ startHour: 12 });
  });

  test('names a weekday that stands out', () => {
    const logs = createDaily(13, 0, (daysAgo) =>
      createLog(daysAgo, { hour: 22, intensity: daysAgo % 7 === 2 ? 9 : 5 }),
    );
    expect(findCravingPeak(logs, TODAY)).toMatchObject({ startHour: 21, weekdayIndex: 4 });
  });

  test('is absent when every intensity is 0', () => {
    const logs = createDaily(9, 0, (daysAgo) => createLog(daysAgo, { intensity: 0 }));
    expect(findCravingPeak(logs, TODAY)).toBeNull();
  });
});

test('triggers rank by frequency, with how often each counter-move helped', () => {
  const logs = [
    createLog(3, { triggerIds: ['stress', 'boredom'], didHelpByTriggerId: { stress: true } }),
    createLog(2, { triggerIds: ['stress'], didHelpByTriggerId: { stress: false } }),
    createLog(1, { triggerIds: ['stress'] }),
  ];
  expect(rankTriggers(logs)).toEqual([
    { triggerId: 'stress', logCount: 3, answerCount: 2, helpedCount: 1 },
    { triggerId: 'boredom', logCount: 1, answerCount: 0, helpedCount: 0 },
  ]);
});

test('a tie has no dominant hunger type', () => {
  const logs = [createLog(2), createLog(1, { hungerType: 'physical' })];
  expect(findDominantHungerType(logs)).toBeNull();
});

describe('the sleep association', () => {
  const checkIns = createDaily(9, 0, (daysAgo) => createCheckIn(daysAgo, daysAgo < 5 ? 6.5 : 7));
  const logs = createDaily(9, 0, (daysAgo) =>
    createLog(daysAgo, { intensity: daysAgo < 5 ? 7 : 4 }),
  );

  test('compares nights under 7 hours with the others', () => {
    expect(calculateSleepAssociation(logs, checkIns)).toEqual({
      afterShortSleep: { meanIntensity: 7, dayCount: 5 },
      afterOtherSleep: { meanIntensity: 4, dayCount: 5 },
      finding: 'louder',
    });
  });

  test('needs 5 days on each side, however many logs they hold', () => {
    expect(calculateSleepAssociation([...logs.slice(1), ...logs.slice(1)], checkIns)).toBeNull();
  });
});
