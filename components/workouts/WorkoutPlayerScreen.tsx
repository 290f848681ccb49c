import { Redirect, router, Stack } from 'expo-router';
import { useState } from 'react';

import { PlayerView } from './PlayerView';
import { WorkoutSummary } from './WorkoutSummary';
import { usePlayback } from './usePlayback';
import { useIsWorkoutLocked, useRouteWorkout } from './workoutAccess';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import type { Workout } from '@/lib/content/workouts';
import { getPlayedMinutes, pausePlayback, resumePlayback } from '@/lib/core/insights/playback';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { t } from '@/lib/i18n';

function WorkoutRun({ workout }: { workout: Workout }) {
  const { dialogs } = useServices();
  const { playback, interval, runCommand } = usePlayback(workout);
  const [startDate] = useState(useToday());
  const [hasEndedEarly, setHasEndedEarly] = useState(false);
  const minutes = getPlayedMinutes(playback);

  const requestEnd = async (): Promise<void> => {
    if (minutes === 0) return router.back();
    const wasRunning = playback.resumedAt !== null;
    runCommand(pausePlayback);
    const logOption = { label: t('workouts.player.logMinutes', { count: minutes }) };
    const discardOption = { label: t('workouts.player.discard'), isDestructive: true };
    const choice = await dialogs.choose(t('workouts.player.endTitle'), [logOption, discardOption]);
    if (choice === logOption) setHasEndedEarly(true);
    else if (choice === discardOption) router.back();
    else if (wasRunning) runCommand(resumePlayback);
  };

  if (!interval || hasEndedEarly) {
    return (
      <WorkoutSummary workout={workout} date={startDate} minutes={minutes} isComplete={!interval} />
    );
  }
  return (
    <PlayerView
      workout={workout}
      playback={playback}
      interval={interval}
      onCommand={runCommand}
      onEnd={requestEnd}
    />
  );
}

/** Route parameter: `id` of the workout. It has no swipe back, which would lose the minutes done. */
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
