import { COLLECTION_NAMES } from '@/lib/core/model/records';
import type { RecordStore } from '@/lib/core/store/recordStore';

import type { SyncEngine } from './syncEngine';
import {
  foundGenerationValue,
  isSyncEnabledValue,
  pendingDeletionsValue,
  type SyncLink,
  syncLinkValue,
} from './syncState';

/** Whether `store` holds anything that the zone of `link` may lack. */
function hasUnsyncedData(store: RecordStore, link: SyncLink): boolean {
  if (store.state.getState().unreadableCount > 0) return true;
  return COLLECTION_NAMES.some((name) =>
    store.listEntries(name).some((entry) => entry.isPending || link.needsFullUpload),
  );
}

/**
 * Turns sync off and withdraws the consent to a restore. It discards the partial download, because
 * onboarding would edit those records, and a later sync would upload the edits.
 */
export function abandonRestore(engine: SyncEngine): Promise<void> {
  const { store, photoFiles } = engine.dependencies;
  return engine.runExclusive(async () => {
    await store.setDeviceValue(isSyncEnabledValue, false);
    const link = store.getDeviceValue(syncLinkValue);
    if (!link) return;
    await store.setDeviceValue(syncLinkValue, { ...link, isKeptLocally: true });
    if (hasUnsyncedData(store, link)) return;
    for (const { localFileName } of store.state.getState().collections.photos) {
      await photoFiles.deleteFile(localFileName);
    }
    await store.eraseAll([isSyncEnabledValue, foundGenerationValue, pendingDeletionsValue]);
  });
}
