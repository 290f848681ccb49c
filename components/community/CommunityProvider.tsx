import type { PropsWithChildren } from 'react';

export function CommunityProvider({ children }: PropsWithChildren) {
  return children;
}
