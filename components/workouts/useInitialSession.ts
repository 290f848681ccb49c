import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { listExerciseSequence, WORK_SECONDS_BY_LEVEL, type Workout } from '@/lib/content/workouts';
import { startPlayback } from '@/lib/core/insights/playback';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { useRecordStore } from '@/lib/core/store/hooks';

import { unfinishedSessionValue, type WorkoutSession } from './workoutSession';

/** Returns the unfinished session of `workout` under the route parameter `resume`, or a new one. */
export function useInitialSession(workout: Workout): WorkoutSession {
  const { resume } = useLocalSearchParams<{ resume?: string }>();
  const store = useRecordStore();
  const today = useToday();
  const { clock, createId } = useServices();
  const [session] = useState(() => {
    const unfinished = store.getDeviceValue(unfinishedSessionValue);
    if (resume && unfinished?.workoutId === workout.id) return unfinished;
    const playback = startPlayback(
      listExerciseSequence(workout).length,
      WORK_SECONDS_BY_LEVEL[workout.level],
      clock.now(),
    );
    return { activityId: createId(), workoutId: workout.id, date: today, playback };
  });
  return session;
}
