import { createContext, use } from 'react';

export const DeletionContext = createContext<(() => Promise<void>) | null>(null);

/** Returns a function that asks for confirmation and then deletes all data. It never rejects. */
export function useRequestDeletion(): () => Promise<void> {
  const requestDeletion = use(DeletionContext);
  if (!requestDeletion) throw new Error('useRequestDeletion requires a DeletionProvider');
  return requestDeletion;
}
