import { router } from 'expo-router';

import { ListRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { calculateMean } from '@/lib/core/insights/statistics';
import { sliceByDate } from '@/lib/core/model/sorted';
import { useToday } from '@/lib/core/services/today';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

/** What was logged today, with the way into each history. */
export function DiarySummary() {
  const today = useToday();
  const logs = sliceByDate(useRecords('foodNoiseLogs'), today, today);
  const [checkIn] = sliceByDate(useRecords('checkIns'), today, today);
  const meanIntensity = calculateMean(logs.map((log) => log.intensity));
  const foodNoiseSummary =
    meanIntensity === null
      ? t('today.diary.noFoodNoise')
      : t('today.diary.foodNoiseCount', {
          count: logs.length,
          average: Number(meanIntensity.toFixed(1)),
        });
  return (
    <Section title={t('today.diary.title')}>
      <ListRow
        icon="pulse-outline"
        title={t('today.diary.foodNoise')}
        subtitle={foodNoiseSummary}
        onPress={() => router.navigate('/food-noise-history')}
      />
      <ListRow
        icon="moon-outline"
        title={t('today.diary.checkIn')}
        subtitle={checkIn ? t('checkIn.summary', checkIn) : t('today.diary.noCheckIn')}
        onPress={() => router.navigate('/check-in-history')}
      />
    </Section>
  );
}
