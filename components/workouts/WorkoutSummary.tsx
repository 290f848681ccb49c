import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WeeklyMinutes } from '@/components/activity/WeeklyMinutes';
import { useFormWrite } from '@/components/forms/useWrite';
import { AppText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { ErrorText } from '@/components/ui/Field';
import { Column } from '@/components/ui/layout';
import { PageFrame } from '@/components/ui/pages';
import { Section } from '@/components/ui/Section';
import type { Workout } from '@/lib/content/workouts';
import { getPlayedMinutes } from '@/lib/core/insights/playback';
import { useServices } from '@/lib/core/services/context';
import { useRecords, useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';

import { ExercisePoster } from './ExercisePoster';
import { logSession, type WorkoutSession } from './workoutSession';

const ARTWORK_HEIGHT_FRACTION = 0.3;

type Props = { workout: Workout; session: WorkoutSession; isComplete: boolean; onDiscard(): void };

function describeLog(minutes: number, isLogged: boolean): string {
  if (minutes === 0) return t('workouts.summary.tooShort');
  return t(isLogged ? 'workouts.summary.logged' : 'workouts.summary.notLogged', { count: minutes });
}

/** Logs the workout when it appears. After a failed write it offers a retry. */
export function WorkoutSummary({ workout, session, isComplete, onDiscard }: Props) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const store = useRecordStore();
  const { haptics } = useServices();
  const { runWrite, isWriting, errorMessage } = useFormWrite();
  const minutes = getPlayedMinutes(session.playback);
  const isLogged = useRecords('activities').some(({ id }) => id === session.activityId);

  const logWorkout = () => runWrite(() => logSession(store, session));
  const finishWorkout = useEffectEvent(() => {
    haptics.playSuccess();
    if (minutes > 0) void logWorkout();
  });
  useEffect(() => finishWorkout(), []);

  const footer = errorMessage ? (
    <>
      <ErrorText message={errorMessage} />
      <AppButton label={t('common.retry')} onPress={logWorkout} />
      <AppButton label={t('workouts.player.discard')} variant="danger" onPress={onDiscard} />
    </>
  ) : (
    <AppButton
      label={t('common.done')}
      isBusy={isWriting}
      onPress={() => router.dismissTo('/habits')}
    />
  );

  return (
    <PageFrame
      title={t(isComplete ? 'workouts.summary.completed' : 'workouts.summary.endedEarly')}
      subtitle={workout.title}
      topInset={insets.top + spacing.md}
      bottomInset={insets.bottom}
      footer={footer}
    >
      <Column gap="lg" align="center" justify="center" style={{ flexGrow: 1 }}>
        <ExercisePoster
          exerciseId={isComplete && minutes > 0 ? 'stepJack' : workout.coverExerciseId}
          size={Math.round(height * ARTWORK_HEIGHT_FRACTION)}
        />
        <AppText role="status" variant="heading" align="center">
          {describeLog(minutes, isLogged)}
        </AppText>
      </Column>
      <Section title={t('workouts.week.title')} gap="md">
        <WeeklyMinutes />
      </Section>
    </PageFrame>
  );
}
