import { fromDayNumber, type LocalDate, toDayNumber } from '@/lib/core/model/localDate';
import type { Collections, Goal } from '@/lib/core/model/records';

import { type Badge, listBadges } from './badges';
import { listMilestoneTracks, type MilestoneTrack } from './milestones';
import { getLongestLength, getRunEnd, type Run } from './runs';
import { type DailySeries, getMetricSeries } from './series';
import {
  calculateWeekStreak,
  listStreakRuns,
  type Streak,
  type Streaks,
  summarizeStreaks,
} from './streak';
import { listDailyZones, listZoneTargets } from './zoneHistory';

export type HabitSummary = {
  /** The day number of `today`. */
  day: number;
  loggedRuns: Run[];
  streaks: Streaks;
  /** Weeks in a row; null unless the recent logs are only occasional measurements. */
  weekStreak: Streak | null;
  badges: Badge[];
  milestoneTracks: MilestoneTrack[];
};

const ROUTINE_WINDOW_DAYS = 28;
const MAX_OCCASIONAL_RUN_DAYS = 2;
const MIN_OCCASIONAL_SPAN_DAYS = 5;

/** Each collection is in date order, so comparing neighbours skips most set insertions. */
function collectLoggedDates({ measurements, checkIns, foodNoiseLogs }: Collections) {
  const dates = new Set<LocalDate>();
  for (const records of [measurements, checkIns, foodNoiseLogs]) {
    let previousDate = '';
    for (let index = 0; index < records.length; index += 1) {
      const { date } = records[index] as { date: LocalDate };
      if (date !== previousDate) dates.add(date);
      previousDate = date;
    }
  }
  return dates;
}

function listGreenRuns(series: DailySeries, goals: readonly Goal[], day: number): Run[] {
  const firstDay = series[0]?.day ?? day;
  const zones = listDailyZones(series, listZoneTargets('weight', goals, series), firstDay, day);
  const runs: Run[] = [];
  for (let index = zones.indexOf('green'); index >= 0; index = zones.indexOf('green', index)) {
    const startIndex = index;
    while (zones[index] === 'green') index += 1;
    runs.push({ start: firstDay + startIndex, length: index - startIndex });
  }
  return runs;
}

type GreenRunsEntry = { goals: readonly Goal[]; day: number; runs: Run[] };
const greenRunsCache = new WeakMap<DailySeries, GreenRunsEntry>();

/** Caches `listGreenRuns`, the costliest step, across saves that change no measurement or goal. */
function getGreenRuns(series: DailySeries, goals: readonly Goal[], day: number): Run[] {
  const entry = greenRunsCache.get(series);
  if (entry?.goals === goals && entry.day === day) return entry.runs;
  const runs = listGreenRuns(series, goals, day);
  greenRunsCache.set(series, { goals, day, runs });
  return runs;
}

/** True when the last 28 days hold only measurements, spread out and never 3 days in a row. */
function isMeasuringOccasionally(collections: Collections, loggedRuns: Run[], day: number) {
  const firstDay = day - ROUTINE_WINDOW_DAYS + 1;
  const hasDiaryEntry = [collections.foodNoiseLogs, collections.checkIns].some(
    (records) => (records.at(-1)?.date ?? '') >= fromDayNumber(firstDay),
  );
  const recentRuns = loggedRuns.filter((run) => getRunEnd(run) >= firstDay);
  const spanDays = (recentRuns.at(-1)?.start ?? 0) - (recentRuns[0]?.start ?? 0);
  return (
    !hasDiaryEntry &&
    getLongestLength(recentRuns) <= MAX_OCCASIONAL_RUN_DAYS &&
    spanDays >= MIN_OCCASIONAL_SPAN_DAYS
  );
}

function calculateHabitSummary(collections: Collections, today: LocalDate): HabitSummary {
  const day = toDayNumber(today);
  const streakRuns = listStreakRuns(collectLoggedDates(collections), today);
  const weightSeries = getMetricSeries(collections.measurements, 'weight');
  const greenRuns = getGreenRuns(weightSeries, collections.goals, day);
  const loggedRuns = streakRuns.logging;
  return {
    day,
    loggedRuns,
    streaks: summarizeStreaks(streakRuns, day),
    weekStreak: isMeasuringOccasionally(collections, loggedRuns, day)
      ? calculateWeekStreak(loggedRuns, day)
      : null,
    badges: listBadges(collections, { streakRuns, greenRuns, weightSeries }, day),
    milestoneTracks: listMilestoneTracks(collections, greenRuns, day),
  };
}

const summaryCache = new WeakMap<Collections, HabitSummary>();

/** Returns streaks, badges and milestones, computed once per immutable `collections` and day. */
export function getHabitSummary(collections: Collections, today: LocalDate): HabitSummary {
  const cachedSummary = summaryCache.get(collections);
  if (cachedSummary?.day === toDayNumber(today)) return cachedSummary;
  const summary = calculateHabitSummary(collections, today);
  summaryCache.set(collections, summary);
  return summary;
}
