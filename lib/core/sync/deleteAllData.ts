import type { RecordStore } from '@/lib/core/store/recordStore';

import type { SyncEngine } from './syncEngine';
import {
  foundGenerationValue,
  type Generation,
  isErasingValue,
  isSyncEnabledValue,
  pendingDeletionsValue,
  syncLinkValue,
} from './syncState';

/** Returns the linked generation and, until a link is confirmed, the one found in iCloud. */
function listDeletedGenerations(store: RecordStore): Generation[] {
  const link = store.getDeviceValue(syncLinkValue);
  const foundGeneration = link?.isConfirmed ? null : store.getDeviceValue(foundGenerationValue);
  return [link, foundGeneration]
    .filter((generation) => generation !== null)
    .map(({ accountId, generationId }) => ({ accountId, generationId }));
}

/**
 * Wipes the phone without waiting for the network, and queues the deletion of its iCloud
 * generation. `cleanupTasks` remove what lies outside the record store and must be repeatable.
 * If a step fails, the others still run, the call rejects and `isErasingValue` stays set.
 */
export function deleteAllData(
  engine: SyncEngine,
  cleanupTasks: readonly (() => Promise<void>)[],
): Promise<void> {
  const { store } = engine.dependencies;
  return engine.runExclusive(async () => {
    await store.setDeviceValue(isErasingValue, true);
    const generations = listDeletedGenerations(store);
    await store.updateDeviceValue(pendingDeletionsValue, (queued) => [...queued, ...generations]);

    // The records go first, so that nothing derived from them, such as a reminder, is recreated.
    const eraseStore = () =>
      store.eraseAll([isErasingValue, pendingDeletionsValue, isSyncEnabledValue]);
    const errors: unknown[] = [];
    for (const task of [eraseStore, ...cleanupTasks]) {
      await task().catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
    await store.setDeviceValue(isErasingValue, false);
  });
}
