import { router } from 'expo-router';

import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { MonthList } from '@/components/ui/MonthList';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { ValueTile } from '@/components/ui/ValueTile';
import type { CheckIn } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatRelativeDate } from '@/lib/i18n/dates';

import { describeRating } from './RatingField';

const HIGH_MOOD = 4;

function CheckInRow({ checkIn }: { checkIn: CheckIn }) {
  const date = formatRelativeDate(checkIn.date, useToday());
  return (
    <ListRow
      leading={<ValueTile value={checkIn.mood} isHigh={checkIn.mood >= HIGH_MOOD} />}
      title={t('checkIn.history.rowTitle', { date, mood: describeRating('mood', checkIn.mood) })}
      subtitle={t('checkIn.summary', checkIn)}
      onPress={() => router.navigate({ pathname: '/check-in', params: { date: checkIn.date } })}
    />
  );
}

export function CheckInHistoryScreen() {
  return (
    <StackPage
      title={t('checkIn.history.title')}
      isScrollable={false}
      footer={
        <AppButton label={t('checkIn.history.add')} onPress={() => router.navigate('/check-in')} />
      }
    >
      <MonthList
        records={useRecords('checkIns')}
        renderRecord={(checkIn) => <CheckInRow checkIn={checkIn} />}
        emptyState={
          <EmptyState
            icon="moon-outline"
            title={t('checkIn.history.emptyTitle')}
            message={t('checkIn.history.emptyMessage')}
          />
        }
      />
    </StackPage>
  );
}
