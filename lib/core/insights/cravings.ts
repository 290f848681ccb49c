import {
  getWeekdayIndex,
  type LocalDate,
  shiftDate,
  toDayNumber,
} from '@/lib/core/model/localDate';
import type { FoodNoiseLog } from '@/lib/core/model/records';
import { sliceByDate } from '@/lib/core/model/sorted';

import { calculateMean } from './statistics';

export const CRAVINGS_WINDOW_DAYS = 28;
export const MIN_CRAVINGS_LOG_COUNT = 7;
export const BLOCK_HOURS = 3;
const BLOCK_COUNT = 24 / BLOCK_HOURS;
/** A peak rests on at least this many logs when any block or cell has them. */
const MIN_PEAK_LOG_COUNT = 2;

/** `meanIntensity` is null for a cell without logs, which differs from a mean of 0. */
export type HeatCell = { meanIntensity: number | null; logCount: number };

export type CravingPeak = {
  /** The local hour at which the loudest 3-hour block starts. */
  startHour: number;
  /** The weekday (0 is Monday) on which that block is loudest; null when none stands out. */
  weekdayIndex: number | null;
  meanIntensity: number;
  logCount: number;
};

/** Returns the logs of the 28 days ending on `today`. `logs` must be in date order. */
export function listRecentLogs(logs: readonly FoodNoiseLog[], today: LocalDate): FoodNoiseLog[] {
  return sliceByDate(logs, shiftDate(today, 1 - CRAVINGS_WINDOW_DAYS), today);
}

export function calculateMeanIntensity(logs: readonly FoodNoiseLog[]): number | null {
  return calculateMean(logs.map(({ intensity }) => intensity));
}

function toHeatCell(logs: readonly FoodNoiseLog[]): HeatCell {
  return { meanIntensity: calculateMeanIntensity(logs), logCount: logs.length };
}

function groupByBlock(logs: readonly FoodNoiseLog[]): FoodNoiseLog[][] {
  return Array.from({ length: BLOCK_COUNT }, (_, blockIndex) =>
    logs.filter(({ hour }) => Math.floor(hour / BLOCK_HOURS) === blockIndex),
  );
}

function groupByWeekday(logs: readonly FoodNoiseLog[]): FoodNoiseLog[][] {
  return Array.from({ length: 7 }, (_, weekdayIndex) =>
    logs.filter(({ date }) => getWeekdayIndex(toDayNumber(date)) === weekdayIndex),
  );
}

/** Returns 7 rows from Monday, each of 8 blocks from midnight. */
export function buildHeatGrid(recentLogs: readonly FoodNoiseLog[]): HeatCell[][] {
  return groupByWeekday(recentLogs).map((logs) => groupByBlock(logs).map(toHeatCell));
}

/** Returns the groups with at least `minLogCount` logs by descending mean, then log count. */
function rankGroups(groups: FoodNoiseLog[][], minLogCount: number) {
  return groups
    .map((logs, index) => ({ logs, index, meanIntensity: calculateMeanIntensity(logs) ?? 0 }))
    .filter(({ logs, meanIntensity }) => logs.length >= minLogCount && meanIntensity > 0)
    .sort(
      (first, second) =>
        second.meanIntensity - first.meanIntensity || second.logs.length - first.logs.length,
    );
}

/**
 * Returns the loudest time of day in the 28 days ending on `today`. It is null with under 7 logs
 * or when every intensity is 0. A weekday is named when it is a point above the block's mean.
 */
export function findCravingPeak(
  logs: readonly FoodNoiseLog[],
  today: LocalDate,
): CravingPeak | null {
  const recentLogs = listRecentLogs(logs, today);
  if (recentLogs.length < MIN_CRAVINGS_LOG_COUNT) return null;
  const blocks = groupByBlock(recentLogs);
  const block = rankGroups(blocks, MIN_PEAK_LOG_COUNT)[0] ?? rankGroups(blocks, 1)[0];
  if (!block) return null;
  const [weekday] = rankGroups(groupByWeekday(block.logs), MIN_PEAK_LOG_COUNT);
  const hasPeakWeekday = weekday !== undefined && weekday.meanIntensity >= block.meanIntensity + 1;
  const peak = hasPeakWeekday ? weekday : block;
  return {
    startHour: block.index * BLOCK_HOURS,
    weekdayIndex: hasPeakWeekday ? weekday.index : null,
    meanIntensity: peak.meanIntensity,
    logCount: peak.logs.length,
  };
}
