export type Entitlement = {
  premium: boolean;
  /** Milliseconds since the Unix epoch. */
  expiresAt?: number;
};

export interface EntitlementService {
  getEntitlement(): Promise<Entitlement>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Returns the function that unsubscribes. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}

/** The production implementation until store billing is added: it grants nothing. */
export const unavailableEntitlementService: EntitlementService = {
  getEntitlement: async () => ({ premium: false }),
  purchase: async () => ({ premium: false }),
  restore: async () => ({ premium: false }),
  onChange: () => () => undefined,
};
