/**
 * The workout player's state. Time is derived from the clock, never counted in ticks, so the state
 * is correct after the app has been suspended. All times are in milliseconds.
 */

import { z } from 'zod';

/** Each exercise takes one minute: a rest, then the work. */
const EXERCISE_DURATION_MS = 60_000;

export const playbackSchema = z.object({
  durationMs: z.number(),
  restMs: z.number(),
  /** The position on the timeline at `resumedAt`, or at the pause. */
  positionMs: z.number(),
  /** The time spent playing up to `positionMs`. It excludes pauses and skipped time. */
  playedMs: z.number(),
  /** The clock time of the last resume or seek; null while paused. */
  resumedAt: z.number().nullable(),
});
export type Playback = z.infer<typeof playbackSchema>;

export type PlaybackInterval = {
  exerciseIndex: number;
  kind: 'rest' | 'work';
  durationMs: number;
  remainingMs: number;
};

export function getRestSeconds(workSeconds: number): number {
  return EXERCISE_DURATION_MS / 1000 - workSeconds;
}

export function startPlayback(exerciseCount: number, workSeconds: number, now: number): Playback {
  return {
    durationMs: exerciseCount * EXERCISE_DURATION_MS,
    restMs: getRestSeconds(workSeconds) * 1000,
    positionMs: 0,
    playedMs: 0,
    resumedAt: now,
  };
}

/** Adds the time since `resumedAt`, up to the end. A clock that moved backward adds nothing. */
export function advancePlayback(playback: Playback, now: number): Playback {
  const { durationMs, positionMs, playedMs, resumedAt } = playback;
  if (resumedAt === null) return playback;
  const elapsedMs = Math.min(Math.max(0, now - resumedAt), durationMs - positionMs);
  return {
    ...playback,
    positionMs: positionMs + elapsedMs,
    playedMs: playedMs + elapsedMs,
    resumedAt: now,
  };
}

export function pausePlayback(playback: Playback, now: number): Playback {
  return { ...advancePlayback(playback, now), resumedAt: null };
}

export function resumePlayback(playback: Playback, now: number): Playback {
  return { ...advancePlayback(playback, now), resumedAt: now };
}

/** Returns the interval at `playback.positionMs`, or null when the workout has ended. */
export function getCurrentInterval(playback: Playback): PlaybackInterval | null {
  const { durationMs, positionMs, restMs } = playback;
  if (positionMs >= durationMs) return null;
  const exerciseIndex = Math.floor(positionMs / EXERCISE_DURATION_MS);
  const offsetMs = positionMs % EXERCISE_DURATION_MS;
  if (offsetMs < restMs) {
    return { exerciseIndex, kind: 'rest', durationMs: restMs, remainingMs: restMs - offsetMs };
  }
  return {
    exerciseIndex,
    kind: 'work',
    durationMs: EXERCISE_DURATION_MS - restMs,
    remainingMs: EXERCISE_DURATION_MS - offsetMs,
  };
}

/** Moves to the start of the next interval. */
export function skipInterval(playback: Playback, now: number): Playback {
  const current = advancePlayback(playback, now);
  const remainingMs = getCurrentInterval(current)?.remainingMs ?? 0;
  return { ...current, positionMs: current.positionMs + remainingMs };
}

/** Moves from work to the rest before it, and from a rest to the previous exercise's work. */
export function rewindInterval(playback: Playback, now: number): Playback {
  const current = advancePlayback(playback, now);
  const interval = getCurrentInterval(current);
  if (!interval) return current;
  const exerciseStartMs = interval.exerciseIndex * EXERCISE_DURATION_MS;
  const previousWorkStartMs = exerciseStartMs - EXERCISE_DURATION_MS + current.restMs;
  const positionMs = interval.kind === 'work' ? exerciseStartMs : Math.max(0, previousWorkStartMs);
  return { ...current, positionMs };
}

export function getPlayedMinutes(playback: Playback): number {
  return Math.round(playback.playedMs / 60_000);
}
