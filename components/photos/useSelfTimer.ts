import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/lib/core/services/context';

const TICK_MS = 1000;

/** Counts whole seconds down, with a haptic tick and an announcement, then calls `onElapsed`. */
export function useSelfTimer(onElapsed: () => void) {
  const { haptics } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const notifyElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    haptics.playTick();
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
    const timeout = setTimeout(() => {
      setRemainingSeconds(remainingSeconds - 1);
      if (remainingSeconds === 1) notifyElapsed();
    }, TICK_MS);
    return () => clearTimeout(timeout);
  }, [remainingSeconds, haptics]);

  return {
    remainingSeconds,
    startTimer: (seconds: number) => (seconds === 0 ? onElapsed() : setRemainingSeconds(seconds)),
    stopTimer: () => setRemainingSeconds(0),
  };
}
