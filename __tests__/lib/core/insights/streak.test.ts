import fc from 'fast-check';

import {
  calculateStreaks,
  calculateWeekStreak,
  findRepairDay,
  listStreakRuns,
} from '@/lib/core/insights/streak';
import { shiftDate, toDayNumber, toLocalDate } from '@/lib/core/model/localDate';

/** Day 1 is Monday 21 December 2026, so the examples cross a year end. */
const toDate = (day: number) => shiftDate('2026-12-20', day);
const calculateForDays = (days: number[], today: number) =>
  calculateStreaks(days.map(toDate), toDate(today));
const listRunsForDays = (days: number[], today: number) =>
  listStreakRuns(new Set(days.map(toDate)), toDate(today)).logging;

it('acceptance 4: days 1-5, a gap and day 8 give streak 1, best 5 and comeback 1', () => {
  expect(calculateForDays([1, 2, 3, 4, 5, 8], 8)).toEqual({
    logging: { current: 1, best: 5 },
    comeback: { current: 1, best: 1 },
  });
});

it.each([
  ['no logs', [], 1, [0, 0], [0, 0]],
  ['a first run is not a comeback', [1, 2, 3], 3, [3, 3], [0, 0]],
  ['today is not logged yet', [1, 2, 3], 4, [3, 3], [0, 0]],
  ['a whole day is missed', [1, 2, 3], 5, [0, 3], [0, 0]],
  ['a gap of 1 day', [1, 2, 3, 4, 6], 6, [1, 4], [1, 1]],
  ['that gap is backfilled', [1, 2, 3, 4, 6, 5], 6, [6, 6], [0, 0]],
  ['a gap of 14 days', [1, 16, 17], 17, [2, 2], [2, 2]],
  ['a gap of 15 days', [1, 17, 18], 18, [2, 2], [0, 0]],
  ['a long gap after a comeback', [1, 3, 4, 30], 30, [1, 2], [0, 2]],
  ['a comeback passes 7 days', [1, 3, 4, 5, 6, 7, 8, 9, 10], 10, [8, 8], [8, 8]],
  ['a log is dated tomorrow after travel westward', [1, 2, 3], 2, [2, 2], [0, 0]],
])('%s', (_name, days, today, logging, comeback) => {
  expect(calculateForDays(days, today)).toEqual({
    logging: { current: logging[0], best: logging[1] },
    comeback: { current: comeback[0], best: comeback[1] },
  });
});

it.each([
  ['Australia/Sydney', ['04-04T00:10+11:00', '04-05T23:50+10:00', '04-06T08:00+10:00']],
  ['America/Los_Angeles', ['03-07T23:50-08:00', '03-08T23:50-07:00', '03-09T00:10-07:00']],
  ['Europe/London', ['10-24T00:10+01:00', '10-25T23:50+00:00', '10-26T00:10+00:00']],
  ['America/Santiago', ['09-05T23:50-04:00', '09-06T01:10-03:00', '09-07T23:50-03:00']],
])('counts 3 days across a clock change in %s', (timeZone, times) => {
  setTimeZone(timeZone);
  const dates = times.map((time) => toLocalDate(new Date(`2026-${time}`)));
  expect(calculateStreaks(dates, dates[2]).logging).toEqual({ current: 3, best: 3 });
});

it.each([
  ['Sunday and the next Monday are two weeks', [7, 8], 8, { current: 2, best: 2 }],
  ['Monday and the Sunday 13 days later are in a row', [1, 14], 14, { current: 2, best: 2 }],
  ['this week is not logged yet', [3, 10], 21, { current: 2, best: 2 }],
  ['a whole week is missed', [3, 10], 22, { current: 0, best: 2 }],
])('weekly streak: %s', (_name, days, today, expected) => {
  const day = toDayNumber(toDate(today));
  expect(calculateWeekStreak(listRunsForDays(days, today), day)).toEqual(expected);
});

it.each([
  ['yesterday', [1, 2], 4, 3],
  ['a day before the current run', [1, 2, 4, 5], 6, 3],
  ['nothing in an unbroken streak', [1, 2], 3, null],
  ['nothing after a gap of 2 days', [1, 4], 4, null],
  ['nothing a week later', [1, 3, 4, 5, 6, 7, 8, 9], 9, null],
])('offers to backfill %s', (_name, days, today, expected) => {
  expect(findRepairDay(listRunsForDays(days, today), toDayNumber(toDate(today)))).toBe(
    expected && toDayNumber(toDate(expected)),
  );
});

describe('properties', () => {
  const LAST_DAY = 60;
  const dayArbitrary = fc.integer({ min: 1, max: LAST_DAY });
  const daysArbitrary = fc.array(dayArbitrary, { maxLength: 150, size: 'max' });
  const options = { seed: 4, numRuns: 500 };

  /** Applies the rules one day at a time. */
  function simulateStreaks(days: number[]) {
    const logging = { current: 0, best: 0 };
    const comeback = { current: 0, best: 0 };
    let gapLength = Infinity;
    for (let day = 1; day <= LAST_DAY; day += 1) {
      if (days.includes(day)) {
        logging.current += 1;
        if (comeback.current > 0 || (gapLength >= 1 && gapLength <= 14)) comeback.current += 1;
        gapLength = 0;
      } else if (day < LAST_DAY) {
        logging.current = comeback.current = 0;
        gapLength += 1;
      }
      logging.best = Math.max(logging.best, logging.current);
      comeback.best = Math.max(comeback.best, comeback.current);
    }
    return { logging, comeback };
  }

  it('matches a day-by-day simulation for unsorted and repeated dates', () => {
    const property = fc.property(daysArbitrary, (days) => {
      expect(calculateForDays(days, LAST_DAY)).toEqual(simulateStreaks(days));
    });
    fc.assert(property, options);
  });

  it('never shortens the logging streak when a log is added', () => {
    const property = fc.property(daysArbitrary, dayArbitrary, (days, addedDay) => {
      const before = calculateForDays(days, LAST_DAY).logging;
      const after = calculateForDays([...days, addedDay], LAST_DAY).logging;
      expect(after.current).toBeGreaterThanOrEqual(before.current);
      expect(after.best).toBeGreaterThanOrEqual(before.best);
    });
    fc.assert(property, options);
  });

  it('keeps the best streak as days pass', () => {
    const property = fc.property(daysArbitrary, dayArbitrary, (days, elapsedDays) => {
      expect(calculateForDays(days, LAST_DAY + elapsedDays).logging.best).toBe(
        calculateForDays(days, LAST_DAY).logging.best,
      );
    });
    fc.assert(property, options);
  });
});
