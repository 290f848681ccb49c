import { router } from 'expo-router';

import { AppButton, TextButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { t } from '@/lib/i18n';

import { WeeklyMinutes } from './WeeklyMinutes';

export function ActivitySection() {
  const minWidth = useIsLargeText() ? '100%' : 0;
  return (
    <Section
      title={t('workouts.week.title')}
      gap="md"
      trailing={
        <TextButton
          label={t('workouts.history.open')}
          onPress={() => router.navigate('/activity')}
        />
      }
    >
      <WeeklyMinutes />
      <Row align="stretch" wrap>
        <AppButton
          label={t('workouts.entry.logWalk')}
          icon="walk-outline"
          variant="tonal"
          onPress={() => router.navigate('/activity-entry')}
          style={{ flex: 1, minWidth }}
        />
        <AppButton
          label={t('workouts.library.title')}
          icon="body-outline"
          variant="tonal"
          onPress={() => router.navigate('/workouts')}
          style={{ flex: 1, minWidth }}
        />
      </Row>
    </Section>
  );
}
