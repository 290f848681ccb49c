import { router } from 'expo-router';

import { useWrite } from '@/components/forms/useWrite';
import { TextButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/toast';
import { findWorkout } from '@/lib/content/workouts';
import { getPlayedMinutes } from '@/lib/core/insights/playback';
import { useToday } from '@/lib/core/services/today';
import { useDeviceValue, useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatRelativeDate } from '@/lib/i18n/dates';

import { discardSession, logSession, unfinishedSessionValue } from './workoutSession';

/** Offers to log a workout that the app's termination interrupted, or to continue it that day. */
export function UnfinishedWorkoutNotice() {
  const store = useRecordStore();
  const today = useToday();
  const runWrite = useWrite();
  const showToast = useToast();
  const [session] = useDeviceValue(unfinishedSessionValue);
  const workout = findWorkout(session?.workoutId);
  const minutes = session ? getPlayedMinutes(session.playback) : 0;
  if (!session || !workout || minutes === 0) return null;

  const continueWorkout = (): void =>
    router.navigate({ pathname: '/workout-player', params: { id: workout.id, resume: 'true' } });
  const logMinutes = async (): Promise<void> => {
    const isLogged = await runWrite(() => logSession(store, session));
    if (isLogged) showToast({ message: t('workouts.summary.logged', { count: minutes }) });
  };

  return (
    <Notice
      icon="body-outline"
      title={t('workouts.unfinished.title')}
      message={`${workout.title} · ${formatRelativeDate(session.date, today)}`}
      onDismiss={() => runWrite(() => discardSession(store))}
    >
      <Row gap="gutter" wrap>
        {session.date === today && (
          <TextButton label={t('workouts.unfinished.continue')} onPress={continueWorkout} />
        )}
        <TextButton
          label={t('workouts.player.logMinutes', { count: minutes })}
          onPress={logMinutes}
        />
      </Row>
    </Notice>
  );
}
