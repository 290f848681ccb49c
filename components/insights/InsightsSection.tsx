import { router } from 'expo-router';

import { HintText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/buttons';
import { ListRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { listRecentLogs, MIN_CRAVINGS_LOG_COUNT } from '@/lib/core/insights/cravings';
import { listPastWeekStarts } from '@/lib/core/insights/weeklyInsight';
import { useToday } from '@/lib/core/services/today';
import { useCollections } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { WeeklyInsightCard } from './WeeklyInsightCard';

const WEEK_COUNT = 2;

export function InsightsSection() {
  const collections = useCollections();
  const today = useToday();
  const logCount = listRecentLogs(collections.foodNoiseLogs, today).length;
  const weekStarts = listPastWeekStarts(collections, today, WEEK_COUNT);
  const allWeeksButton = weekStarts.length > 0 && (
    <TextButton
      label={t('insights.weekly.seeAll')}
      align="center"
      onPress={() => router.navigate('/weekly-insights')}
    />
  );
  return (
    <>
      <Section title={t('insights.title')}>
        <ListRow
          icon="grid-outline"
          title={t('insights.cravings.entryTitle')}
          subtitle={
            logCount < MIN_CRAVINGS_LOG_COUNT
              ? t('insights.cravings.progress', { logCount, required: MIN_CRAVINGS_LOG_COUNT })
              : t('insights.cravings.entrySubtitle')
          }
          onPress={() => router.navigate('/cravings')}
        />
        <ListRow
          icon="compass-outline"
          title={t('insights.plan.title')}
          subtitle={t('insights.plan.entrySubtitle')}
          onPress={() => router.navigate('/plan')}
        />
      </Section>
      <Section title={t('insights.weekly.title')} trailing={allWeeksButton} gap="md">
        {weekStarts.length === 0 && <HintText>{t('insights.weekly.emptyMessage')}</HintText>}
        {weekStarts.map((weekStart) => (
          <WeeklyInsightCard key={weekStart} weekStart={weekStart} />
        ))}
      </Section>
    </>
  );
}
