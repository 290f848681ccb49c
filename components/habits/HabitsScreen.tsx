import { router } from 'expo-router';

import { ActivitySection } from '@/components/activity/ActivitySection';
import { InsightsSection } from '@/components/insights/InsightsSection';
import { IconButton, trailingIconStyle } from '@/components/ui/buttons';
import { TabPage } from '@/components/ui/pages';
import { UnfinishedWorkoutNotice } from '@/components/workouts/UnfinishedWorkoutNotice';
import { t } from '@/lib/i18n';

import { BadgeShelf } from './BadgeShelf';
import { MilestoneList } from './MilestoneList';
import { StreakCards } from './StreakCards';
import { StreakSummary } from './StreakSummary';
import { useHabitSummary } from './useHabitSummary';

export function HabitsScreen() {
  const summary = useHabitSummary();
  return (
    <TabPage
      title={t('common.tabs.habits')}
      trailing={
        <IconButton
          label={t('reminders.title')}
          icon="notifications-outline"
          onPress={() => router.navigate('/reminders')}
          style={trailingIconStyle}
        />
      }
    >
      <UnfinishedWorkoutNotice />
      {summary.weekStreak && <StreakSummary />}
      <StreakCards summary={summary} />
      <BadgeShelf badges={summary.badges} />
      <ActivitySection />
      <InsightsSection />
      <MilestoneList tracks={summary.milestoneTracks} />
    </TabPage>
  );
}
