export type Entitlement = {
  premium: boolean;
  /** Milliseconds since the Unix epoch. */
  expiresAt?: number;
};

export type SubscriptionProduct = {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, formatted by the store in the user's currency. */
  displayPrice: string;
};

/** Each call rejects when the store fails or cannot be reached. */
export interface EntitlementService {
  /** Resolves to an empty list when purchases are not available. */
  getProducts(): Promise<SubscriptionProduct[]>;
  getEntitlement(): Promise<Entitlement>;
  /** Resolves to the unchanged entitlement when the user cancels. */
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Reports renewals, refunds and late approvals. Returns the function that unsubscribes. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}

export function isEntitlementActive({ premium, expiresAt }: Entitlement, now: number): boolean {
  return premium && now < (expiresAt ?? Infinity);
}

/** The production implementation until store billing is added: it grants nothing. */
export const unavailableEntitlementService: EntitlementService = {
  getProducts: async () => [],
  getEntitlement: async () => ({ premium: false }),
  purchase: async () => ({ premium: false }),
  restore: async () => ({ premium: false }),
  onChange: () => () => undefined,
};
