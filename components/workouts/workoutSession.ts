import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import {
  getPlayedMinutes,
  type PlaybackInterval,
  playbackSchema,
} from '@/lib/core/insights/playback';
import { MAX_ACTIVITY_MINUTES } from '@/lib/core/model/records';
import { useServices } from '@/lib/core/services/context';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { useRecordStore } from '@/lib/core/store/hooks';
import type { RecordStore } from '@/lib/core/store/recordStore';

const workoutSessionSchema = z.object({
  /** Fixed at the start, so that logging a session twice adds no duplicate. */
  activityId: z.string(),
  workoutId: z.string(),
  date: z.iso.date(),
  playback: playbackSchema,
});
export type WorkoutSession = z.infer<typeof workoutSessionSchema>;

/** The last checkpoint, paused, of a session that was neither logged nor discarded. */
export const unfinishedSessionValue = defineDeviceValue(
  'unfinishedWorkoutSession',
  workoutSessionSchema.nullable(),
  null,
);

export function discardSession(store: RecordStore): Promise<void> {
  return store.setDeviceValue(unfinishedSessionValue, null);
}

export async function logSession(store: RecordStore, session: WorkoutSession): Promise<void> {
  await store.saveRecord('activities', {
    id: session.activityId,
    date: session.date,
    type: 'workout',
    workoutId: session.workoutId,
    minutes: Math.min(getPlayedMinutes(session.playback), MAX_ACTIVITY_MINUTES),
    steps: null,
  });
  await discardSession(store);
}

/** Stores `session` at each new interval and each pause. A failed write does not stop the workout. */
export function useSessionCheckpoints(session: WorkoutSession, interval: PlaybackInterval): void {
  const store = useRecordStore();
  const { crashReporter } = useServices();
  const isPaused = session.playback.resumedAt === null;
  const saveCheckpoint = useEffectEvent(() => {
    const playback = { ...session.playback, resumedAt: null };
    store
      .setDeviceValue(unfinishedSessionValue, { ...session, playback })
      .catch((error: unknown) => crashReporter.reportError('workout.checkpoint', error));
  });
  useEffect(() => saveCheckpoint(), [interval.exerciseIndex, interval.kind, isPaused]);
}
