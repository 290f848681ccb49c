import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { canRequestReview } from '@/lib/core/insights/achievements';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { useDeviceValue, useRecordStore } from '@/lib/core/store/hooks';

const PROMPT_DELAY_MS = 2000;

const hasRequestedReviewValue = defineDeviceValue('hasRequestedReview', z.boolean(), false);

/** Requests the rating prompt once, on the Habits tab, where it cannot interrupt a log. */
export function useReviewPrompt(isCelebrating: boolean): void {
  const store = useRecordStore();
  const { requestStoreReview, crashReporter } = useServices();
  const today = useToday();
  const [hasRequested, setHasRequested] = useDeviceValue(hasRequestedReviewValue);
  const isIdleOnHabits = usePathname() === '/habits' && !isCelebrating;

  useEffect(() => {
    if (hasRequested || !isIdleOnHabits) return;
    const timer = setTimeout(() => {
      if (!canRequestReview(store.state.getState().collections, today)) return;
      requestStoreReview()
        .then(() => setHasRequested(true))
        .catch((error: unknown) => crashReporter.reportError('storeReview.request', error));
    }, PROMPT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [
    hasRequested,
    isIdleOnHabits,
    store,
    today,
    requestStoreReview,
    setHasRequested,
    crashReporter,
  ]);
}
