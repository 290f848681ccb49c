import { CloudError, hasCloudErrorCode } from '@/lib/core/services/cloudError';

import { parsePayload } from './payload';
import type { SyncRun } from './syncRun';
import { markerSchema, pendingDeletionsValue, type SyncLink, type ZoneMarker } from './syncState';

export const MARKER_NAME = 'marker';

export type ZoneState =
  | { kind: 'present'; marker: ZoneMarker }
  | { kind: 'absent' | 'removedInSettings' | 'keyReset'; marker: null };

export function toMarkerRecord({ generationId, instanceId }: ZoneMarker) {
  return { name: MARKER_NAME, payload: JSON.stringify({ generationId, instanceId }) };
}

export async function readZone(run: SyncRun, accountId: string): Promise<ZoneState> {
  try {
    const [record] = await run.cloud.fetchRecords({ accountId, names: [MARKER_NAME] });
    if (!record) return { kind: 'absent', marker: null };
    const marker = parsePayload(markerSchema, record.payload);
    if (!marker) throw new Error('The zone marker is unreadable');
    return { kind: 'present', marker };
  } catch (error) {
    if (hasCloudErrorCode(error, 'zoneNotFound')) return { kind: 'absent', marker: null };
    if (hasCloudErrorCode(error, 'encryptedDataReset')) return { kind: 'keyReset', marker: null };
    if (!hasCloudErrorCode(error, 'userDeletedZone')) throw error;
    return { kind: 'removedInSettings', marker: null };
  }
}

/** Throws `requiredRecordChanged` if another device saves its marker first. */
export async function createZone(run: SyncRun, link: SyncLink): Promise<void> {
  const { accountId } = link;
  await run.cloud.createZone({ accountId });
  const records = [{ ...toMarkerRecord(link), expectedTag: null }];
  const [result] = await run.cloud.pushRecords({ accountId, records });
  if (result && 'savedRecord' in result) return;
  const failure = result && 'failure' in result ? result.failure : null;
  throw new CloudError(failure ?? { code: 'requiredRecordChanged' });
}

export async function deleteZone(run: SyncRun, accountId: string): Promise<void> {
  try {
    await run.cloud.deleteZone({ accountId });
  } catch (error) {
    const isAbsent = hasCloudErrorCode(
      error,
      'zoneNotFound',
      'userDeletedZone',
      'encryptedDataReset',
    );
    if (!isAbsent) throw error;
  }
}

/** Deletes the zone of `accountId` if it still holds a generation that the user deleted. */
export async function finishPendingDeletions(run: SyncRun, accountId: string): Promise<void> {
  const generationIds = run.store
    .getDeviceValue(pendingDeletionsValue)
    .filter((deletion) => deletion.accountId === accountId)
    .map((deletion) => deletion.generationId);
  if (generationIds.length === 0) return;

  const { kind, marker } = await readZone(run, accountId);
  if (kind === 'keyReset' || (marker && generationIds.includes(marker.generationId))) {
    await deleteZone(run, accountId);
  }
  await run.store.updateDeviceValue(pendingDeletionsValue, (deletions) =>
    deletions.filter((deletion) => deletion.accountId !== accountId),
  );
}
