import type { Entitlement, EntitlementService } from '@/lib/core/services/entitlement';

import type { StandInOptions } from './standIns/options';

export function createFakeEntitlementService({ controls }: StandInOptions): EntitlementService {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let entitlement: Entitlement = { premium: controls.get('premium') === 'true' };
  return {
    getEntitlement: async () => entitlement,
    restore: async () => entitlement,
    async purchase() {
      entitlement = { premium: true };
      listeners.forEach((listener) => listener(entitlement));
      return entitlement;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
