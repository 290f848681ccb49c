import { useCallback } from 'react';

import { communityDraftsValue, communityStateValue } from '@/lib/core/community/localState';
import type { DeviceValue } from '@/lib/core/store/deviceValue';
import { useRecordStore } from '@/lib/core/store/hooks';

import { useCommunitySession } from './sessionContext';

const DEVICE_VALUES: DeviceValue<unknown>[] = [communityDraftsValue, communityStateValue];

/**
 * Returns a repeatable function that clears the community's caches, drafts and mutes and deletes the
 * identity. It does not wait for the server: the token stays pending until it answers 204 or 401.
 */
export function useDeleteCommunityData(): () => Promise<void> {
  const session = useCommunitySession();
  const store = useRecordStore();
  return useCallback(async () => {
    await session.deleteData();
    for (const value of DEVICE_VALUES) {
      if (value.name in store.state.getState().deviceValues) {
        await store.setDeviceValue(value, value.defaultValue);
      }
    }
  }, [session, store]);
}
