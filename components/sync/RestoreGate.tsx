import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Column } from '@/components/ui/layout';
import { useServices } from '@/lib/core/services/context';
import { useDeviceValue } from '@/lib/core/store/hooks';
import { syncLinkValue } from '@/lib/core/sync/syncState';

import { RestorePage } from './RestorePage';
import { useSyncStatus } from './syncContext';

/**
 * Covers onboarding while iCloud data is on offer or being restored. Onboarding never waits for
 * iCloud, and stays mounted so that declining a late offer keeps the answers.
 */
export function RestoreGate({ children }: PropsWithChildren) {
  const { cloudSync } = useServices();
  const { isEnabled, decision } = useSyncStatus();
  const [link] = useDeviceValue(syncLinkValue);
  const isRestoring = link?.lastSyncedAt === null;
  const isCovered = cloudSync.isSupported && isEnabled && (decision !== null || isRestoring);

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      {isCovered && <RestorePage />}
      <Column fill style={isCovered && { display: 'none' }}>
        {children}
      </Column>
    </>
  );
}
