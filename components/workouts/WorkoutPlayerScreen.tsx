import { Redirect, router, Stack } from 'expo-router';
import { useState } from 'react';

import { useWrite } from '@/components/forms/useWrite';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import type { Workout } from '@/lib/content/workouts';
import { getPlayedMinutes, pausePlayback, resumePlayback } from '@/lib/core/insights/playback';
import { useServices } from '@/lib/core/services/context';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { PlayerView } from './PlayerView';
import { useInitialSession } from './useInitialSession';
import { usePlayback } from './usePlayback';
import { useIsWorkoutLocked, useRouteWorkout } from './workoutAccess';
import { discardSession } from './workoutSession';
import { WorkoutSummary } from './WorkoutSummary';

function WorkoutRun({ workout }: { workout: Workout }) {
  const { dialogs } = useServices();
  const store = useRecordStore();
  const runWrite = useWrite();
  const initialSession = useInitialSession(workout);
  const { playback, interval, runCommand } = usePlayback(initialSession.playback);
  const session = { ...initialSession, playback };
  const [hasEndedEarly, setHasEndedEarly] = useState(false);
  const minutes = getPlayedMinutes(playback);

  const discardWorkout = (): void => {
    void runWrite(() => discardSession(store));
    router.back();
  };

  const requestEnd = async (): Promise<void> => {
    if (minutes === 0) return discardWorkout();
    const wasRunning = playback.resumedAt !== null;
    runCommand(pausePlayback);
    const logOption = { label: t('workouts.player.logMinutes', { count: minutes }) };
    const discardOption = { label: t('workouts.player.discard'), isDestructive: true };
    const choice = await dialogs.choose(t('workouts.player.endTitle'), [logOption, discardOption]);
    if (choice === logOption) setHasEndedEarly(true);
    else if (choice === discardOption) discardWorkout();
    else if (wasRunning) runCommand(resumePlayback);
  };

  if (!interval || hasEndedEarly) {
    return (
      <WorkoutSummary
        workout={workout}
        session={session}
        isComplete={!interval}
        onDiscard={discardWorkout}
      />
    );
  }
  return (
    <PlayerView
      workout={workout}
      session={session}
      interval={interval}
      onCommand={runCommand}
      onEnd={requestEnd}
    />
  );
}

/**
 * Route parameters: `id` of the workout; `resume` continues its unfinished session.
 * It has no swipe back, which would skip the offer to log the minutes done.
 */
export function WorkoutPlayerScreen() {
  const workout = useRouteWorkout();
  // Read once: a subscription that expires during a workout does not interrupt it.
  const [isLocked] = useState(useIsWorkoutLocked(workout));
  if (!workout) return <NotFoundScreen />;
  if (isLocked) return <Redirect href={{ pathname: '/workout', params: { id: workout.id } }} />;
  return (
    <>
      <Stack.Screen options={{ title: workout.title, headerShown: false, gestureEnabled: false }} />
      <WorkoutRun workout={workout} />
    </>
  );
}
