import { getWeekStart, type LocalDate, shiftDate } from '@/lib/core/model/localDate';
import type { ActivityLog } from '@/lib/core/model/records';
import { sliceByDate } from '@/lib/core/model/sorted';

/** The lower bound of the WHO guideline for adults. */
export const WEEKLY_TARGET_MINUTES = 150;

export type DailyActivity = { date: LocalDate; minutes: number };

export type WeeklyActivity = {
  /** Monday to Sunday. */
  days: DailyActivity[];
  totalMinutes: number;
  remainingMinutes: number;
};

export function sumMinutes(entries: readonly { minutes: number }[]): number {
  return entries.reduce((total, { minutes }) => total + minutes, 0);
}

/** Totals the week that contains `today`. `activities` must be in date order. */
export function calculateWeeklyActivity(
  activities: readonly ActivityLog[],
  today: LocalDate,
): WeeklyActivity {
  const weekStart = getWeekStart(today);
  const days = Array.from({ length: 7 }, (_, weekdayIndex) => {
    const date = shiftDate(weekStart, weekdayIndex);
    return { date, minutes: sumMinutes(sliceByDate(activities, date, date)) };
  });
  const totalMinutes = sumMinutes(days);
  return {
    days,
    totalMinutes,
    remainingMinutes: Math.max(0, WEEKLY_TARGET_MINUTES - totalMinutes),
  };
}

export type ActivityWeek = { weekStart: LocalDate; activities: ActivityLog[] };

/** Groups date-ordered `activities` by week. Weeks and their activities are newest first. */
export function groupActivitiesByWeek(activities: readonly ActivityLog[]): ActivityWeek[] {
  const weeks: ActivityWeek[] = [];
  let week: ActivityWeek | undefined;
  for (const activity of [...activities].reverse()) {
    if (!week || activity.date < week.weekStart) {
      week = { weekStart: getWeekStart(activity.date), activities: [] };
      weeks.push(week);
    }
    week.activities.push(activity);
  }
  return weeks;
}
