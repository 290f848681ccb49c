import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns the Reduce Motion setting, or null until the system has answered. */
export function useIsMotionReduced(): boolean | null {
  const [isReduced, setIsReduced] = useState<boolean | null>(null);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
