import { calculateWeeklyActivity, groupActivitiesByWeek } from '@/lib/core/insights/activity';
import type { ActivityLog } from '@/lib/core/model/records';

function createWalk(date: string, minutes: number): ActivityLog {
  const id = `${date}-${minutes}`;
  return { id, updatedAt: 0, date, type: 'walk', workoutId: null, minutes, steps: null };
}

describe('calculateWeeklyActivity', () => {
  test.each(['America/Los_Angeles', 'Europe/London', 'Australia/Sydney'])(
    'counts Monday to Sunday in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const activities = [
        createWalk('2026-03-29', 60),
        createWalk('2026-03-30', 20),
        createWalk('2026-04-05', 30),
        createWalk('2026-04-06', 90),
      ];
      const { days } = calculateWeeklyActivity(activities, '2026-04-05');
      expect(days.map(({ minutes }) => minutes)).toEqual([20, 0, 0, 0, 0, 0, 30]);
    },
  );

  test('adds walks and workouts on the same day', () => {
    const workout = { ...createWalk('2027-01-05', 10), type: 'workout' as const };
    const week = calculateWeeklyActivity([createWalk('2027-01-05', 25), workout], '2027-01-06');
    expect(week).toMatchObject({ totalMinutes: 35, remainingMinutes: 115 });
  });

  test('has no remaining minutes above the target', () => {
    const week = calculateWeeklyActivity([createWalk('2027-01-05', 200)], '2027-01-06');
    expect(week.remainingMinutes).toBe(0);
  });
});

describe('groupActivitiesByWeek', () => {
  test('lists the weeks that have activities, newest first', () => {
    const december = createWalk('2026-12-20', 10);
    const monday = createWalk('2027-01-04', 20);
    const sunday = createWalk('2027-01-10', 30);
    expect(groupActivitiesByWeek([december, monday, sunday])).toEqual([
      { weekStart: '2027-01-04', activities: [sunday, monday] },
      { weekStart: '2026-12-14', activities: [december] },
    ]);
  });
});
