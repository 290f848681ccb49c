import { useEffect } from 'react';
import { z } from 'zod';

import { useServices } from '@/lib/core/services/context';
import type { Entitlement } from '@/lib/core/services/entitlement';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { useDeviceValue } from '@/lib/core/store/hooks';

const lastKnownEntitlement = defineDeviceValue(
  'entitlement',
  z.object({ premium: z.boolean(), expiresAt: z.number().optional() }),
  { premium: false },
);

/** Keeps the stored entitlement current. A failed check leaves the last known one. */
export function useEntitlementRefresh(): void {
  const { entitlement: service, crashReporter } = useServices();
  const [, setEntitlement] = useDeviceValue(lastKnownEntitlement);
  useEffect(() => {
    const reportError = (error: unknown) => crashReporter.reportError('entitlement.refresh', error);
    const storeEntitlement = (value: Entitlement) => setEntitlement(value).catch(reportError);
    service.getEntitlement().then(storeEntitlement, reportError);
    return service.onChange(storeEntitlement);
  }, [service, crashReporter, setEntitlement]);
}

export function useIsPremium(): boolean {
  const { clock } = useServices();
  const [{ premium, expiresAt = Infinity }] = useDeviceValue(lastKnownEntitlement);
  return premium && clock.now() < expiresAt;
}
