import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { DeletionProvider } from '@/components/deletion/DeletionProvider';
import { useServices } from '@/lib/core/services/context';
import { useRecordStore } from '@/lib/core/store/hooks';
import { SyncEngine } from '@/lib/core/sync/syncEngine';
import { startSyncScheduler } from '@/lib/core/sync/syncScheduler';

import { SyncEngineContext } from './syncContext';

/** Runs sync while the app is open. The store must be loaded. */
export function SyncProvider({ children }: PropsWithChildren) {
  const { cloudSync, photoFiles, clock, createId, crashReporter, connectivity } = useServices();
  const store = useRecordStore();
  const [engine] = useState(() => {
    const reportError = (code: string): void => crashReporter.reportError(`sync.${code}`);
    return new SyncEngine({ store, cloud: cloudSync, photoFiles, clock, createId, reportError });
  });

  useEffect(() => {
    const stopScheduler = startSyncScheduler(engine);
    const unsubscribeFromNetwork = connectivity.subscribe((isOnline) => {
      if (isOnline) void engine.sync();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void engine.sync();
    });
    return () => {
      stopScheduler();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [engine, connectivity]);

  return (
    <SyncEngineContext value={engine}>
      <DeletionProvider>{children}</DeletionProvider>
    </SyncEngineContext>
  );
}
