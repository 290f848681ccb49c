import type { PropsWithChildren } from 'react';

export function RestoreGate({ children }: PropsWithChildren) {
  return children;
}
