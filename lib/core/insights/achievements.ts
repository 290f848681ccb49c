import { type LocalDate, toDayNumber, toLocalDate } from '@/lib/core/model/localDate';
import type { Collections } from '@/lib/core/model/records';

import { listAlerts } from './alerts';
import type { BadgeCode } from './badges';
import { getHabitSummary, type HabitSummary } from './habits';
import type { MilestoneTrack } from './milestones';

/** An earned badge or a reached milestone. `day` is the day number on which that happened. */
export type Achievement = { id: string; day: number } & (
  { type: 'badge'; code: BadgeCode } | { type: 'milestone'; track: MilestoneTrack; target: number }
);

const RECENT_DAYS = 7;

export function listAchievements({ badges, milestoneTracks }: HabitSummary): Achievement[] {
  const earnedBadges = badges.flatMap(({ code, earnedDay }): Achievement[] =>
    earnedDay === null ? [] : [{ type: 'badge', id: code, day: earnedDay, code }],
  );
  const reachedMilestones = milestoneTracks.flatMap((track) =>
    track.milestones.flatMap(({ target, reachedDay }): Achievement[] =>
      reachedDay === null
        ? []
        : [{ type: 'milestone', id: `${track.id}-${target}`, day: reachedDay, track, target }],
    ),
  );
  return [...earnedBadges, ...reachedMilestones];
}

/** Counts the records that an import or a restore adds in bulk. */
export function countHistoryRecords(collections: Collections): number {
  const { measurements, foodNoiseLogs, checkIns, activities } = collections;
  return measurements.length + foodNoiseLogs.length + checkIns.length + activities.length;
}

/**
 * Returns which of `newAchievements` to celebrate: the recent badges or, without one, a recent
 * milestone. None when `addedRecordCount` exceeds 1, since a user logs one record at a time.
 */
export function selectCelebrations(
  newAchievements: readonly Achievement[],
  addedRecordCount: number,
  day: number,
): Achievement[] {
  if (addedRecordCount > 1) return [];
  const recent = newAchievements.filter((achievement) => day - achievement.day <= RECENT_DAYS);
  const badges = recent.filter(({ type }) => type === 'badge');
  return badges.length > 0 ? badges : recent.slice(0, 1);
}

/** True in the week after a milestone reached since onboarding, unless an alert is confirmed. */
export function canRequestReview(collections: Collections, today: LocalDate): boolean {
  const [profile] = collections.profiles;
  if (!profile) return false;
  const summary = getHabitSummary(collections, today);
  const onboardingDay = toDayNumber(toLocalDate(profile.createdAt));
  const hasRecentMilestone = listAchievements(summary).some(
    ({ type, day }) =>
      type === 'milestone' && day > onboardingDay && summary.day - day <= RECENT_DAYS,
  );
  return (
    hasRecentMilestone && !listAlerts(collections, today).some(({ level }) => level === 'confirmed')
  );
}
