import { createContext, use } from 'react';

import type { CommunitySession } from '@/lib/core/community/session';

export const CommunitySessionContext = createContext<CommunitySession | null>(null);

export function useCommunitySession(): CommunitySession {
  const session = use(CommunitySessionContext);
  if (!session) throw new Error('useCommunitySession requires a CommunityRoot ancestor');
  return session;
}
