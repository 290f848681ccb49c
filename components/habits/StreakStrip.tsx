import { format } from 'date-fns';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import type { HabitSummary } from '@/lib/core/insights/habits';
import { hasLoggedDay } from '@/lib/core/insights/streak';
import { fromDayNumber, getWeekdayIndex, toStartOfDay } from '@/lib/core/model/localDate';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes } from '@/lib/theme/tokens';

const PERIOD_COUNT = 7;
const DOT_SIZE = 32;

type Period = { startDate: Date; state: 'logged' | 'missed' | 'current' | 'future' };

/** Returns the days of this week or, for a weekly streak, the last 7 weeks. */
function listPeriods({ loggedRuns, weekStreak, day }: HabitSummary): Period[] {
  const monday = day - getWeekdayIndex(day);
  const periodDays = weekStreak ? 7 : 1;
  const firstDay = weekStreak ? monday - (PERIOD_COUNT - 1) * periodDays : monday;
  return Array.from({ length: PERIOD_COUNT }, (_, index): Period => {
    const startDay = firstDay + index * periodDays;
    const endDay = startDay + periodDays - 1;
    const startDate = toStartOfDay(fromDayNumber(startDay));
    if (hasLoggedDay(loggedRuns, startDay, endDay)) return { startDate, state: 'logged' };
    if (endDay < day) return { startDate, state: 'missed' };
    return { startDate, state: startDay > day ? 'future' : 'current' };
  });
}

function describePeriods(periods: Period[], isWeekly: boolean): string {
  const logged = periods.filter(({ state }) => state === 'logged');
  if (isWeekly) return t('habits.streak.weekStripLabel', { count: logged.length });
  const days = logged.map(({ startDate }) => format(startDate, 'EEEE')).join(', ');
  return t('habits.streak.dayStripLabel', { days: days || t('habits.streak.noDays') });
}

export function StreakStrip({ summary }: { summary: HabitSummary }) {
  const palette = usePalette();
  const periods = listPeriods(summary);
  const isWeekly = summary.weekStreak !== null;
  const dotStyles = {
    logged: { backgroundColor: palette.actionFill },
    missed: { backgroundColor: palette.inputFill },
    current: { borderWidth: sizes.border, borderColor: palette.action, borderStyle: 'dashed' },
    future: { borderWidth: sizes.border, borderColor: palette.divider },
  } as const;
  return (
    <Row
      accessible
      role="img"
      aria-label={describePeriods(periods, isWeekly)}
      justify="space-between"
      gap="none"
    >
      {periods.map(({ startDate, state }, index) => (
        <Column key={index} align="center" gap="xs">
          <Column align="center" justify="center" style={[styles.dot, dotStyles[state]]}>
            {state === 'logged' && <Icon name="checkmark" size={18} />}
          </Column>
          <AppText
            variant={isWeekly ? 'tab' : 'caption'}
            color="secondaryText"
            maxFontSizeMultiplier={1.2}
          >
            {format(startDate, isWeekly ? 'd MMM' : 'EEEEE')}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
