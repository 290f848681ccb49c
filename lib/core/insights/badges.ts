import { toDayNumber, toLocalDate } from '@/lib/core/model/localDate';
import type { Collections } from '@/lib/core/model/records';

import { findFirstCompletion, getCurrentLength, type Run } from './runs';
import type { DailySeries } from './series';
import type { StreakRuns } from './streak';

export const BADGE_TARGETS = {
  firstLog: 1,
  streak7: 7,
  streak30: 30,
  streak100: 100,
  comeback: 7,
  weighIns10: 10,
  greenWeeks4: 28,
  walks25: 25,
  firstPost: 1,
};
export type BadgeCode = keyof typeof BADGE_TARGETS;
const BADGE_CODES = Object.keys(BADGE_TARGETS) as BadgeCode[];
const WEIGHT_BADGE_CODES: BadgeCode[] = ['weighIns10', 'greenWeeks4'];

type Progress = {
  current: number;
  /** A day number; null while the badge is locked. */
  earnedDay: number | null;
};
export type Badge = Progress & { code: BadgeCode; target: number };

type History = { streakRuns: StreakRuns; greenRuns: Run[]; weightSeries: DailySeries };

/** Returns every badge. A stored badge stays earned when the records that earned it are gone. */
export function listBadges(
  { activities, badges, profiles }: Pick<Collections, 'activities' | 'badges' | 'profiles'>,
  { streakRuns, greenRuns, weightSeries }: History,
  day: number,
): Badge[] {
  const measureRuns = (runs: Run[], target: number, minEnd = day - 1): Progress => ({
    current: getCurrentLength(runs, minEnd),
    earnedDay: findFirstCompletion(runs, target),
  });

  const measureProgress = (code: BadgeCode, target: number): Progress => {
    switch (code) {
      case 'firstLog':
      case 'streak7':
      case 'streak30':
      case 'streak100':
        return measureRuns(streakRuns.logging, target);
      case 'comeback':
        return measureRuns(streakRuns.comeback, target);
      case 'greenWeeks4':
        return measureRuns(greenRuns, target, day);
      case 'weighIns10':
        return { current: weightSeries.length, earnedDay: weightSeries[target - 1]?.day ?? null };
      case 'walks25': {
        const walks = activities.filter(({ type }) => type === 'walk');
        const walk = walks[target - 1];
        return { current: walks.length, earnedDay: walk ? toDayNumber(walk.date) : null };
      }
      case 'firstPost':
        // Posts are on the server, so only the stored badge records one.
        return { current: 0, earnedDay: null };
    }
  };

  const allBadges = BADGE_CODES.map((code): Badge => {
    const target = BADGE_TARGETS[code];
    const progress = measureProgress(code, target);
    const record = badges.find(({ id }) => id === code);
    if (!record) return { code, target, ...progress };
    const storedDay = toDayNumber(toLocalDate(record.earnedAt));
    const earnedDay = Math.min(storedDay, progress.earnedDay ?? storedDay);
    return { code, target, current: progress.current, earnedDay };
  });

  if (!profiles[0]?.isWeightTrackingPaused) return allBadges;
  return allBadges.filter(
    ({ code, earnedDay }) => earnedDay !== null || !WEIGHT_BADGE_CODES.includes(code),
  );
}

/** Returns the length of the next streak badge above `dayCount`, or null beyond the last. */
export function findNextStreakTarget(dayCount: number): number | null {
  const { streak7, streak30, streak100 } = BADGE_TARGETS;
  return [streak7, streak30, streak100].find((target) => target > dayCount) ?? null;
}
