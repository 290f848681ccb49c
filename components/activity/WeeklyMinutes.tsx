import { format } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { AppText, HintText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/layout';
import { ProgressRing } from '@/components/ui/ProgressRing';
import {
  calculateWeeklyActivity,
  type DailyActivity,
  WEEKLY_TARGET_MINUTES,
  type WeeklyActivity,
} from '@/lib/core/insights/activity';
import { type LocalDate, toStartOfDay } from '@/lib/core/model/localDate';
import { useToday } from '@/lib/core/services/today';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

const RING_SIZE = 120;
const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;
/** Keeps one short walk from filling the chart. */
const MIN_SCALE_MINUTES = 45;
/** The labels sit inside a ring and narrow columns; the sentence below them scales fully. */
const MAX_FONT_SCALE = 1.15;

function describeProgress({ totalMinutes, remainingMinutes }: WeeklyActivity): string {
  if (totalMinutes === 0) return t('workouts.week.empty');
  if (remainingMinutes === 0) return t('workouts.week.reached');
  return t('workouts.week.remaining', { count: remainingMinutes });
}

function DayBars({ days, today }: { days: readonly DailyActivity[]; today: LocalDate }) {
  const palette = usePalette();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
  const daySummaries = days
    .filter(({ date }) => date <= today)
    .map(({ date, minutes }) =>
      t('workouts.week.daySummary', { day: format(toStartOfDay(date), 'EEEE'), count: minutes }),
    );
  return (
    <Row
      fill
      gap="none"
      align="flex-end"
      accessible
      role="img"
      aria-label={t('workouts.week.chartSummary', { days: daySummaries.join(', ') })}
    >
      {days.map(({ date, minutes }) => (
        <Column key={date} fill align="center" gap="xs">
          {minutes > 0 && (
            <AppText variant="tab" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {minutes}
            </AppText>
          )}
          <View
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * MAX_BAR_HEIGHT),
                backgroundColor: minutes > 0 ? palette.action : palette.divider,
              },
            ]}
          />
          <AppText
            variant="caption"
            color={date === today ? 'action' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {format(toStartOfDay(date), 'EEEEE')}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

/** This week's active minutes against the guideline, in total and by day. */
export function WeeklyMinutes() {
  const today = useToday();
  const week = calculateWeeklyActivity(useRecords('activities'), today);
  return (
    <Column gap="md">
      <Row gap="lg" align="flex-end">
        <ProgressRing
          size={RING_SIZE}
          progress={week.totalMinutes / WEEKLY_TARGET_MINUTES}
          accessible
        >
          <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {week.totalMinutes}
          </AppText>
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('workouts.week.ofTarget', { target: WEEKLY_TARGET_MINUTES })}
          </AppText>
        </ProgressRing>
        <DayBars days={week.days} today={today} />
      </Row>
      <HintText>{describeProgress(week)}</HintText>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { width: spacing.lg, borderRadius: spacing.xs } });
