import { BADGE_TARGETS } from '@/lib/core/insights/badges';
import type { HabitSummary } from '@/lib/core/insights/habits';
import { hasLoggedDay, MAX_COMEBACK_GAP_DAYS } from '@/lib/core/insights/streak';
import { t } from '@/lib/i18n';

type StreakText = { title: string; detail?: string; hint?: string };

/** True when the streak has ended and a log today would start a comeback streak. */
export function canStartComeback({ streaks, loggedRuns, day }: HabitSummary): boolean {
  const firstDay = day - MAX_COMEBACK_GAP_DAYS - 1;
  return streaks.logging.current === 0 && hasLoggedDay(loggedRuns, firstDay, day);
}

/** Words the streak row on Today. */
export function describeStreak(summary: HabitSummary): StreakText {
  const { streaks, weekStreak, badges, loggedRuns } = summary;
  if (weekStreak) {
    const detail = t('habits.streak.best', { count: weekStreak.best });
    return weekStreak.current > 0
      ? { title: t('habits.streak.weeks', { count: weekStreak.current }), detail }
      : { title: t('habits.streak.welcome'), detail, hint: t('habits.streak.restartHint') };
  }

  const { current, best } = streaks.logging;
  if (best === 0) return { title: t('habits.streak.start'), hint: t('habits.streak.startHint') };
  const detail = t('habits.streak.best', { count: best });
  if (current === 0) {
    const hintKey = canStartComeback(summary) ? 'comebackHint' : 'restartHint';
    return { title: t('habits.streak.welcome'), detail, hint: t(`habits.streak.${hintKey}`) };
  }

  const isReturnDay = current === 1 && loggedRuns.length > 1;
  const hint = isReturnDay ? t('habits.streak.returnHint') : undefined;
  const remainingDays = BADGE_TARGETS.comeback - streaks.comeback.current;
  if (streaks.comeback.current === 0 || remainingDays <= 0) {
    return { title: t('habits.streak.days', { count: current }), detail, hint };
  }

  const title = t('habits.streak.comebackDay', { count: current });
  const hasBadge = badges.some(({ code, earnedDay }) => code === 'comeback' && earnedDay !== null);
  if (hasBadge) return { title, detail, hint };
  return {
    title,
    detail: t('habits.streak.remaining', { count: remainingDays }),
    hint: isReturnDay ? t('habits.streak.returnCounts', { count: current, best }) : undefined,
  };
}
