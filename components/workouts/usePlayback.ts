import { useCallback, useEffect, useState } from 'react';

import { advancePlayback, getCurrentInterval, type Playback } from '@/lib/core/insights/playback';
import { useServices } from '@/lib/core/services/context';

const REFRESH_INTERVAL_MS = 200;

export type PlaybackCommand = (playback: Playback, now: number) => Playback;

/** Advances `initialPlayback` with the clock while it runs. */
export function usePlayback(initialPlayback: Playback) {
  const { clock } = useServices();
  const [playback, setPlayback] = useState(initialPlayback);
  const runCommand = useCallback(
    (command: PlaybackCommand): void => {
      const now = clock.now();
      setPlayback((current) => command(current, now));
    },
    [clock],
  );
  const interval = getCurrentInterval(playback);
  const isRunning = interval !== null && playback.resumedAt !== null;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => runCommand(advancePlayback), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, runCommand]);

  return { playback, interval, runCommand };
}
