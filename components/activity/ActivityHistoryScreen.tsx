import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/layout';
import { listContentStyle, StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { SourceLinks } from '@/components/ui/SourceLinks';
import {
  type ActivityWeek,
  groupActivitiesByWeek,
  sumMinutes,
  WEEKLY_TARGET_MINUTES,
} from '@/lib/core/insights/activity';
import { getWeekStart } from '@/lib/core/model/localDate';
import type { ActivityLog } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatFullDate, formatRelativeDate } from '@/lib/i18n/dates';
import { spacing } from '@/lib/theme/tokens';

import { getActivityTitle } from './activityTitle';

function ActivityRow({ activity }: { activity: ActivityLog }) {
  const details = [formatRelativeDate(activity.date, useToday())];
  if (activity.steps) details.push(t('workouts.entry.stepCount', { count: activity.steps }));
  return (
    <ListRow
      icon={activity.type === 'walk' ? 'walk-outline' : 'body-outline'}
      title={getActivityTitle(activity)}
      subtitle={details.join(' · ')}
      value={t('workouts.minutes', { count: activity.minutes })}
      onPress={() => router.navigate({ pathname: '/activity-entry', params: { id: activity.id } })}
    />
  );
}

function WeekGroup({ weekStart, activities }: ActivityWeek) {
  const today = useToday();
  const title =
    weekStart === getWeekStart(today)
      ? t('workouts.history.thisWeek')
      : t('workouts.history.weekOf', { date: formatFullDate(weekStart) });
  const total = t('workouts.history.weekTotal', {
    total: sumMinutes(activities),
    target: WEEKLY_TARGET_MINUTES,
  });
  return (
    <Column style={{ paddingTop: spacing.gutter }}>
      <Section title={title} trailing={<HintText>{total}</HintText>}>
        {activities.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </Section>
    </Column>
  );
}

export function ActivityHistoryScreen() {
  const activities = useRecords('activities');
  const weeks = useMemo(() => groupActivitiesByWeek(activities), [activities]);
  return (
    <StackPage
      title={t('workouts.history.title')}
      isScrollable={false}
      footer={
        <AppButton
          label={t('workouts.entry.logWalk')}
          onPress={() => router.navigate('/activity-entry')}
        />
      }
    >
      <FlashList
        data={weeks}
        keyExtractor={(week) => week.weekStart}
        renderItem={({ item }) => <WeekGroup {...item} />}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap="sm">
            <HintText>
              {t('workouts.history.guideline', { target: WEEKLY_TARGET_MINUTES })}
            </HintText>
            <SourceLinks sourceIds={['bull2020']} />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="walk-outline"
            title={t('workouts.history.emptyTitle')}
            message={t('workouts.history.emptyMessage')}
          />
        }
      />
    </StackPage>
  );
}
