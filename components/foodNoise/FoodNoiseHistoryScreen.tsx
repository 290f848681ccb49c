import { router } from 'expo-router';

import { AppButton, TextButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { MonthList } from '@/components/ui/MonthList';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { ValueTile } from '@/components/ui/ValueTile';
import { findTrigger } from '@/lib/content/triggers';
import type { FoodNoiseLog } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatRelativeDate, formatTimeOfDay } from '@/lib/i18n/dates';

const MIN_FILLED_TILE_INTENSITY = 6;

function FoodNoiseRow({ log }: { log: FoodNoiseLog }) {
  const customTriggers = useRecords('customTriggers');
  const date = formatRelativeDate(log.date, useToday());
  const triggerLabels = log.triggerIds.flatMap(
    (id) => findTrigger(id, customTriggers)?.label ?? [],
  );
  const summary = [t(`common.hungerType.${log.hungerType}`), ...triggerLabels].join(' · ');
  return (
    <ListRow
      leading={
        <ValueTile value={log.intensity} isHigh={log.intensity >= MIN_FILLED_TILE_INTENSITY} />
      }
      title={t('foodNoise.history.rowTitle', { date, time: formatTimeOfDay(log.hour, log.minute) })}
      subtitle={log.note ? `${summary}\n${log.note}` : summary}
      onPress={() => router.navigate({ pathname: '/food-noise', params: { id: log.id } })}
    />
  );
}

export function FoodNoiseHistoryScreen() {
  return (
    <StackPage
      title={t('foodNoise.title')}
      isScrollable={false}
      trailing={
        <TextButton
          label={t('foodNoise.history.patterns')}
          align="center"
          onPress={() => router.navigate('/cravings')}
        />
      }
      footer={
        <AppButton
          label={t('foodNoise.history.add')}
          icon="pulse"
          onPress={() => router.navigate('/food-noise')}
        />
      }
    >
      <MonthList
        records={useRecords('foodNoiseLogs')}
        renderRecord={(log) => <FoodNoiseRow log={log} />}
        emptyState={
          <EmptyState
            icon="pulse-outline"
            title={t('foodNoise.history.emptyTitle')}
            message={t('foodNoise.history.emptyMessage')}
          />
        }
      />
    </StackPage>
  );
}
