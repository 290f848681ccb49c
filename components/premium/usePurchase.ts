import { useEffect, useState } from 'react';

import { useServices } from '@/lib/core/services/context';
import {
  type Entitlement,
  isEntitlementActive,
  type SubscriptionProduct,
} from '@/lib/core/services/entitlement';
import { useDeviceValue } from '@/lib/core/store/hooks';

import { lastKnownEntitlement } from './entitlementState';

type Transaction = 'purchase' | 'restore';
type TransactionProblem = 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';
export type ProductsState = SubscriptionProduct[] | 'loading' | 'failed';

export function useProducts(): { products: ProductsState; reloadProducts(): void } {
  const { entitlement: service, crashReporter } = useServices();
  const [products, setProducts] = useState<ProductsState>('loading');
  useEffect(() => {
    if (products !== 'loading') return;
    service.getProducts().then(setProducts, (error: unknown) => {
      crashReporter.reportError('entitlement.products', error);
      setProducts('failed');
    });
  }, [products, service, crashReporter]);
  return { products, reloadProducts: () => setProducts('loading') };
}

/** A cancelled purchase is not a problem: the paywall stays as it was. */
export function usePurchase() {
  const { entitlement: service, crashReporter, clock, haptics } = useServices();
  const [, setEntitlement] = useDeviceValue(lastKnownEntitlement);
  const [pendingTransaction, setPendingTransaction] = useState<Transaction | null>(null);
  const [problem, setProblem] = useState<TransactionProblem | null>(null);

  const runTransaction = async (transaction: Transaction, request: () => Promise<Entitlement>) => {
    setPendingTransaction(transaction);
    setProblem(null);
    try {
      const entitlement = await request();
      if (isEntitlementActive(entitlement, clock.now())) {
        await setEntitlement(entitlement);
        haptics.playSuccess();
      } else if (transaction === 'restore') {
        setProblem('nothingToRestore');
      }
    } catch (error) {
      crashReporter.reportError(`entitlement.${transaction}`, error);
      setProblem(`${transaction}Failed`);
    } finally {
      setPendingTransaction(null);
    }
  };

  return {
    pendingTransaction,
    problem,
    purchaseProduct: (id: string) => runTransaction('purchase', () => service.purchase(id)),
    restorePurchases: () => runTransaction('restore', () => service.restore()),
  };
}
