import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';

import { toLocalDate } from '@/lib/core/model/localDate';
import { useServices } from '@/lib/core/services/context';
import { type Entitlement, isEntitlementActive } from '@/lib/core/services/entitlement';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { useDeviceValue } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

/** One day; a timer overflows at about 25. */
const MAX_TIMER_MS = 86_400_000;

export const lastKnownEntitlement = defineDeviceValue<Entitlement>(
  'entitlement',
  z.object({ premium: z.boolean(), expiresAt: z.number().optional() }),
  { premium: false },
);

/** Checks at launch and on each return to the app. A failed check leaves the last known value. */
export function useEntitlementRefresh(): void {
  const { entitlement: service, crashReporter } = useServices();
  const [, setEntitlement] = useDeviceValue(lastKnownEntitlement);
  useEffect(() => {
    let changeCount = 0;
    const reportError = (error: unknown) => crashReporter.reportError('entitlement.refresh', error);
    const refreshEntitlement = async (): Promise<void> => {
      const changeCountAtStart = changeCount;
      const entitlement = await service.getEntitlement();
      // The store's payment sheet returns to the app, so a check can overlap a purchase.
      if (changeCount === changeCountAtStart) await setEntitlement(entitlement);
    };
    const unsubscribe = service.onChange((entitlement) => {
      changeCount += 1;
      setEntitlement(entitlement).catch(reportError);
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshEntitlement().catch(reportError);
    });
    refreshEntitlement().catch(reportError);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [service, crashReporter, setEntitlement]);
}

/** Renders again when the entitlement expires. */
export function useIsPremium(): boolean {
  const [entitlement] = useDeviceValue(lastKnownEntitlement);
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const { expiresAt } = entitlement;
  useEffect(() => {
    if (expiresAt === undefined || expiresAt <= now) return;
    const delayMs = Math.min(expiresAt - clock.now(), MAX_TIMER_MS);
    const timer = setTimeout(() => setNow(clock.now()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, expiresAt, now]);
  return isEntitlementActive(entitlement, now);
}

/** Returns the subscription's status in words: active, ended, or never started. */
export function useSubscriptionStatusText(): string {
  const [{ expiresAt }] = useDeviceValue(lastKnownEntitlement);
  const { clock } = useServices();
  const isPremium = useIsPremium();
  if (expiresAt === undefined)
    return t(isPremium ? 'premium.status.active' : 'premium.status.free');
  const date = formatFullDate(toLocalDate(expiresAt));
  if (isPremium) return t('premium.status.activeUntil', { date });
  return expiresAt <= clock.now() ? t('premium.status.ended', { date }) : t('premium.status.free');
}
