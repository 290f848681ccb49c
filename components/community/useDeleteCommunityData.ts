import { useCallback } from 'react';

import { useCommunitySession } from './sessionContext';

import { communityStateValue } from '@/lib/core/community/localState';
import { useRecordStore } from '@/lib/core/store/hooks';

/**
 * Returns a repeatable function that clears the community's caches and drafts and deletes the
 * identity. It does not wait for the server: the token stays pending until it answers 204 or 401.
 */
export function useDeleteCommunityData(): () => Promise<void> {
  const session = useCommunitySession();
  const store = useRecordStore();
  return useCallback(async () => {
    await session.deleteData();
    if (communityStateValue.name in store.state.getState().deviceValues) {
      await store.setDeviceValue(communityStateValue, communityStateValue.defaultValue);
    }
  }, [session, store]);
}
