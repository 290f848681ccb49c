import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { listContentStyle, StackPage } from '@/components/ui/pages';
import { listPastWeekStarts } from '@/lib/core/insights/weeklyInsight';
import { useToday } from '@/lib/core/services/today';
import { useCollections } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';

import { WeeklyInsightCard } from './WeeklyInsightCard';

function CardGap() {
  return <View style={{ height: spacing.md }} />;
}

export function WeeklyInsightsScreen() {
  const collections = useCollections();
  const today = useToday();
  const weekStarts = useMemo(() => listPastWeekStarts(collections, today), [collections, today]);
  return (
    <StackPage title={t('insights.weekly.title')} isScrollable={false}>
      <FlashList
        data={weekStarts}
        tabIndex={0}
        keyExtractor={(weekStart) => weekStart}
        contentContainerStyle={listContentStyle}
        ItemSeparatorComponent={CardGap}
        renderItem={({ item }) => <WeeklyInsightCard weekStart={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            title={t('insights.weekly.emptyTitle')}
            message={t('insights.weekly.emptyMessage')}
          />
        }
      />
    </StackPage>
  );
}
