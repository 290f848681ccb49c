import { getWeekdayIndex, type LocalDate, toDayNumber } from '@/lib/core/model/localDate';

import { getCurrentLength, getLongestLength, getRunEnd, listRuns, type Run } from './runs';

export type Streak = { current: number; best: number };
export type Streaks = Record<'logging' | 'comeback', Streak>;
export type StreakRuns = Record<keyof Streaks, Run[]>;

export const MAX_COMEBACK_GAP_DAYS = 14;
const REPAIR_WINDOW_DAYS = 7;

/** Returns the runs of logged day numbers up to `today`. */
export function listStreakRuns(loggedDates: ReadonlySet<LocalDate>, today: LocalDate): StreakRuns {
  const dates = [...loggedDates].filter((date) => date <= today);
  const logging = listRuns(new Int32Array(dates.map(toDayNumber)).sort());
  const comeback = logging.filter((run, index) => {
    const previousRun = logging[index - 1];
    return previousRun && run.start - getRunEnd(previousRun) - 1 <= MAX_COMEBACK_GAP_DAYS;
  });
  return { logging, comeback };
}

/** A run that ended in the previous period is alive: `period` can still be logged. */
function summarizeRuns(runs: readonly Run[], period: number): Streak {
  return { current: getCurrentLength(runs, period - 1), best: getLongestLength(runs) };
}

export function summarizeStreaks({ logging, comeback }: StreakRuns, day: number): Streaks {
  return { logging: summarizeRuns(logging, day), comeback: summarizeRuns(comeback, day) };
}

/** `loggedDates` may be unsorted and may repeat a date. */
export function calculateStreaks(loggedDates: readonly LocalDate[], today: LocalDate): Streaks {
  return summarizeStreaks(listStreakRuns(new Set(loggedDates), today), toDayNumber(today));
}

function toWeekNumber(day: number): number {
  return Math.floor((day - getWeekdayIndex(day)) / 7);
}

/** Counts consecutive Monday-to-Sunday weeks that have a logged day. */
export function calculateWeekStreak(dayRuns: readonly Run[], day: number): Streak {
  const weeks = new Set<number>();
  for (const run of dayRuns) {
    const lastWeek = toWeekNumber(getRunEnd(run));
    for (let week = toWeekNumber(run.start); week <= lastWeek; week += 1) weeks.add(week);
  }
  return summarizeRuns(listRuns(weeks), toWeekNumber(day));
}

/** Returns the missed day whose backfill would restore the streak, if it is in the last 7 days. */
export function findRepairDay(dayRuns: readonly Run[], day: number): number | null {
  const lastRun = dayRuns.at(-1);
  if (!lastRun) return null;
  const isAlive = getCurrentLength(dayRuns, day - 1) > 0;
  const missedDay = (isAlive ? lastRun.start : day) - 1;
  const endedRun = isAlive ? dayRuns.at(-2) : lastRun;
  const isSingleMiss = endedRun !== undefined && getRunEnd(endedRun) === missedDay - 1;
  return isSingleMiss && day - missedDay < REPAIR_WINDOW_DAYS ? missedDay : null;
}

export function hasLoggedDay(dayRuns: readonly Run[], firstDay: number, lastDay: number): boolean {
  return dayRuns.some((run) => run.start <= lastDay && getRunEnd(run) >= firstDay);
}
