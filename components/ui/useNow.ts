import { useEffect, useState } from 'react';

import { useServices } from '@/lib/core/services/context';

/**
 * Returns the clock's time, refreshed every `intervalMs` until it passes `stopTime`.
 * Derive a countdown from it and a stored end time, so that it is right after the phone was locked.
 */
export function useNow(intervalMs: number, stopTime = Infinity): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const isStopped = now >= stopTime;
  useEffect(() => {
    if (isStopped) return;
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isStopped]);
  return now;
}
