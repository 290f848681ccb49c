import { type PropsWithChildren, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext } from '@/lib/core/services/context';
import type { Services } from '@/lib/core/services/services';
import { TodayProvider } from '@/lib/core/services/today';
import { RecordStoreContext } from '@/lib/core/store/hooks';
import { RecordStore } from '@/lib/core/store/recordStore';

import { CrashBoundary } from './CrashBoundary';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  // Outside the boundary, so that a retry keeps what the store knows about unread keys.
  const [store] = useState(() => new RecordStore(services.storage, services.clock));
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ServicesContext value={services}>
        <RecordStoreContext value={store}>
          <CrashBoundary crashReporter={services.crashReporter}>
            <TodayProvider>{children}</TodayProvider>
          </CrashBoundary>
        </RecordStoreContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
