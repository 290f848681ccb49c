import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row, Surface } from '@/components/ui/layout';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ListRow } from '@/components/ui/rows';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { BADGE_TARGETS, findNextStreakTarget } from '@/lib/core/insights/badges';
import type { HabitSummary } from '@/lib/core/insights/habits';
import { findRepairDay, type Streak } from '@/lib/core/insights/streak';
import { fromDayNumber } from '@/lib/core/model/localDate';
import { t } from '@/lib/i18n';
import { formatShortDate } from '@/lib/i18n/dates';
import { usePalette } from '@/lib/theme/palette';
import { sizes, spacing } from '@/lib/theme/tokens';

import { canStartComeback } from './streakText';

const RING_SIZE = 104;

type CardProps = { title: string; streak: Streak; target: number | null; hint: string };

/** The ring fills toward `target`, and is full without one. */
function StreakCard({ title, streak: { current, best }, target, hint }: CardProps) {
  const borderColor = usePalette().divider;
  const minWidth = useIsLargeText() ? '100%' : 0;
  const days = t('habits.dayCount', { count: current });
  return (
    <Surface
      fill
      accessible
      role="img"
      aria-label={t('habits.cards.label', { title, days, best, hint })}
      align="center"
      gap="md"
      color="canvas"
      style={[styles.card, { borderColor, minWidth }]}
    >
      <ProgressRing size={RING_SIZE} progress={target === null ? 1 : current / target}>
        <AppText variant={current < 1000 ? 'title' : 'heading'} maxFontSizeMultiplier={1.1}>
          {current}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.1}>
          {t('habits.cards.dayUnit', { count: current })}
        </AppText>
      </ProgressRing>
      <Column gap="xxs">
        <AppText variant="label" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          {hint}
        </AppText>
        {best > 0 && (
          <AppText variant="caption" color="secondaryText" align="center">
            {t('habits.streak.best', { count: best })}
          </AppText>
        )}
      </Column>
    </Surface>
  );
}

function describeLogging(dayCount: number, target: number | null): string {
  if (dayCount === 0) return t('habits.cards.firstLog');
  if (target === null) return t('habits.cards.beyondTargets');
  return t('habits.cards.nextTarget', { count: target - dayCount, target });
}

function describeComeback(summary: HabitSummary): string {
  const dayCount = summary.streaks.comeback.current;
  const target = BADGE_TARGETS.comeback;
  if (dayCount >= target) return t('habits.cards.comebackComplete');
  if (dayCount > 0) return t('habits.cards.nextTarget', { count: target - dayCount, target });
  return t(canStartComeback(summary) ? 'habits.cards.comebackReady' : 'habits.cards.comebackIdle');
}

function RepairRow({ summary: { loggedRuns, day } }: { summary: HabitSummary }) {
  const repairDay = findRepairDay(loggedRuns, day);
  if (repairDay === null) return null;
  const date = fromDayNumber(repairDay);
  return (
    <ListRow
      icon="calendar-outline"
      title={t('habits.streak.repair', { date: formatShortDate(date, fromDayNumber(day)) })}
      subtitle={t('habits.streak.repairHint')}
      onPress={() => router.navigate({ pathname: '/check-in', params: { date } })}
    />
  );
}

export function StreakCards({ summary }: { summary: HabitSummary }) {
  const { streaks, weekStreak } = summary;
  const loggingTarget = findNextStreakTarget(streaks.logging.current);
  return (
    <Column gap="xs">
      <Row align="stretch" gap="md" wrap>
        <StreakCard
          title={t('habits.cards.logging')}
          streak={streaks.logging}
          target={loggingTarget}
          hint={describeLogging(streaks.logging.current, loggingTarget)}
        />
        <StreakCard
          title={t('habits.cards.comeback')}
          streak={streaks.comeback}
          target={BADGE_TARGETS.comeback}
          hint={describeComeback(summary)}
        />
      </Row>
      {!weekStreak && <RepairRow summary={summary} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: sizes.border, paddingHorizontal: spacing.sm },
});
