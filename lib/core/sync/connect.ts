import { COLLECTION_NAMES } from '@/lib/core/model/records';
import type { RecordStore } from '@/lib/core/store/recordStore';

import type { SyncRun } from './syncRun';
import { createLink, foundGenerationValue, syncLinkValue } from './syncState';
import type { SyncDecision } from './syncStatus';
import { createZone, deleteZone, readZone, type ZoneState } from './zone';

export function hasProfile(store: RecordStore): boolean {
  return store.state.getState().collections.profiles.length > 0;
}

function hasSyncedEntries(store: RecordStore): boolean {
  return COLLECTION_NAMES.some((name) =>
    store.listEntries(name).some((entry) => entry.changeTag !== null),
  );
}

/** Returns the question to ask before this phone may use `zone`, or null if there is none. */
function findDecisionKind(
  store: RecordStore,
  accountId: string,
  zone: ZoneState,
): SyncDecision['kind'] | null {
  const link = store.getDeviceValue(syncLinkValue);
  // Synced entries without a link mean that the link was lost, so their account is unknown.
  if (link ? link.accountId !== accountId : hasSyncedEntries(store)) return 'accountChanged';
  if (link && link.generationId === zone.marker?.generationId) {
    return link.isKeptLocally ? 'existingData' : null;
  }
  if (!link?.isConfirmed) return zone.marker ? 'existingData' : null;
  if (link.isKeptLocally || zone.kind === 'removedInSettings') return 'uploadAgain';
  return zone.kind === 'keyReset' ? null : 'deletedElsewhere';
}

/** Stores the link before the marker exists, so that a deletion can always name the generation. */
async function startZone(run: SyncRun, accountId: string, zone: ZoneState): Promise<void> {
  const { createId } = run.dependencies;
  const generationId = run.store.getDeviceValue(syncLinkValue)?.generationId ?? createId();
  const link = createLink(accountId, { generationId, instanceId: createId() }, false);
  await run.store.setDeviceValue(syncLinkValue, link);
  if (zone.kind === 'keyReset') await deleteZone(run, accountId);
  await createZone(run, link);
}

async function markAllPending(run: SyncRun): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const ids = run.store.listEntries(collection).map(({ record }) => record.id);
    await run.store.updateEntries(collection, ids, (entry) =>
      entry && (!entry.isPending || entry.changeTag !== null)
        ? { record: entry.record, changeTag: null, isPending: true }
        : undefined,
    );
  }
}

/** Prepares the zone and the link. Returns 'empty' if neither side has data, or a question. */
export async function connectToZone(
  run: SyncRun,
  accountId: string,
): Promise<'connected' | 'empty' | SyncDecision> {
  const zone = await readZone(run, accountId);
  const { marker } = zone;
  const kind = findDecisionKind(run.store, accountId, zone);
  if (kind === 'existingData' && marker) {
    const { generationId } = marker;
    await run.store.setDeviceValue(foundGenerationValue, { accountId, generationId });
  }
  if (kind) return { kind, accountId, marker };

  if (!marker) {
    if (!hasProfile(run.store)) return 'empty';
    await startZone(run, accountId, zone);
  } else if (marker.instanceId !== run.link.instanceId) {
    await run.store.setDeviceValue(syncLinkValue, createLink(accountId, marker, true));
  }
  if (!run.link.isConfirmed) await run.updateLink({ isConfirmed: true });
  if (run.link.needsFullUpload) {
    await markAllPending(run);
    await run.updateLink({ needsFullUpload: false });
  }
  return 'connected';
}
