import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

import { CommunitySession } from '@/lib/core/community/session';
import { useServices } from '@/lib/core/services/context';

import { CommunitySessionContext } from './sessionContext';

/** Provides the community session. Its only request is a pending identity deletion. */
export function CommunityRoot({ children }: PropsWithChildren) {
  const services = useServices();
  const { connectivity } = services;
  const [session] = useState(() => new CommunitySession(services));

  // A layout effect, so that the managers are set before a screen's effects start a request.
  useLayoutEffect(() => {
    onlineManager.setOnline(connectivity.isOnline());
    onlineManager.setEventListener(connectivity.subscribe);
    focusManager.setFocused(AppState.currentState !== 'background');
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state !== 'background'),
      );
      return () => subscription.remove();
    });
  }, [connectivity]);

  useEffect(() => session.resumeIdentityDeletion(), [session]);

  return (
    <PersistQueryClientProvider
      client={session.queryClient}
      persistOptions={session.persistOptions}
    >
      <CommunitySessionContext value={session}>{children}</CommunitySessionContext>
    </PersistQueryClientProvider>
  );
}
