import { z } from 'zod';

import { defineDeviceValue } from '@/lib/core/store/deviceValue';

/** The counter-move cards on Today. Stored, so that a timer and its question survive a relaunch. */
export const activeCounterMoves = defineDeviceValue(
  'activeCounterMoves',
  z
    .object({
      logId: z.string(),
      expiresAt: z.number(),
      dismissedCardIds: z.array(z.string()),
      timer: z.object({ triggerId: z.string(), endsAt: z.number() }).nullable(),
    })
    .nullable(),
  null,
);

const CARD_LIFETIME_MS = 4 * 60 * 60 * 1000;

export function createActiveCounterMoves(logId: string, now: number) {
  return { logId, expiresAt: now + CARD_LIFETIME_MS, dismissedCardIds: [], timer: null };
}
