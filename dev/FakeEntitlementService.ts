import { addMonths, addYears } from 'date-fns';

import {
  type Entitlement,
  type EntitlementService,
  type SubscriptionProduct,
  unavailableEntitlementService,
} from '@/lib/core/services/entitlement';

import type { StandInOptions } from './standIns/options';

const STORAGE_KEY = 'fakeStore/entitlement';
const SLOW_CALL_MS = 3000;
const PRODUCTS: SubscriptionProduct[] = [
  { id: 'premium.yearly', period: 'year', displayPrice: '$34.99' },
  { id: 'premium.monthly', period: 'month', displayPrice: '$4.99' },
];

/**
 * A simulated store that keeps purchases in `storage`. Its controls:
 * - `premium`: `true`, `expired`, or `restorable` (bought on another phone).
 * - `billing`: `cancel`, `slow`, `fail` (purchase and restore), `unreachable` (every call), or
 *   `unavailable` (as in production).
 */
export function createFakeEntitlementService(options: StandInOptions): EntitlementService {
  const { storage, clock, controls } = options;
  if (controls.get('billing') === 'unavailable') return unavailableEntitlementService;
  const listeners = new Set<(entitlement: Entitlement) => void>();

  async function simulateCall(kind: 'query' | 'transaction'): Promise<void> {
    const mode = controls.get('billing');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_CALL_MS));
    if (mode === 'unreachable' || (mode === 'fail' && kind === 'transaction')) {
      throw new Error(`Simulated store failure in billing mode "${mode}"`);
    }
  }

  function createEntitlement(period: SubscriptionProduct['period'], periodCount = 1): Entitlement {
    const addPeriods = period === 'year' ? addYears : addMonths;
    return { premium: true, expiresAt: addPeriods(clock.now(), periodCount).getTime() };
  }

  async function readEntitlement(): Promise<Entitlement> {
    const storedText = await storage.getItem(STORAGE_KEY);
    if (storedText) return JSON.parse(storedText) as Entitlement;
    if (controls.get('premium') === 'true') return createEntitlement('year');
    if (controls.get('premium') === 'expired') return createEntitlement('month', -1);
    return { premium: false };
  }

  async function grantEntitlement(entitlement: Entitlement): Promise<Entitlement> {
    await storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
    listeners.forEach((listener) => listener(entitlement));
    return entitlement;
  }

  return {
    async getProducts() {
      await simulateCall('query');
      return PRODUCTS;
    },
    async getEntitlement() {
      await simulateCall('query');
      return readEntitlement();
    },
    async purchase(productId) {
      await simulateCall('transaction');
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new Error(`Unknown productId "${productId}"`);
      if (controls.get('billing') === 'cancel') return readEntitlement();
      return grantEntitlement(createEntitlement(product.period));
    },
    async restore() {
      await simulateCall('transaction');
      const isRestorable = controls.get('premium') === 'restorable';
      return isRestorable ? grantEntitlement(createEntitlement('year')) : readEntitlement();
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
