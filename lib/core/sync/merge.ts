import type { ProgressPhoto } from '@/lib/core/model/records';
import type { StoredEntry } from '@/lib/core/store/storageFormat';

import type { RecordVersion, RemoteVersion } from './payload';

export function isLivePhoto(record: RecordVersion): record is ProgressPhoto {
  return 'localFileName' in record;
}

/**
 * Returns a positive number if `first` wins, and 0 for equal versions. The later `updatedAt` wins,
 * then the greater JSON text. Of two profiles from separate onboardings the older one wins, so
 * that setting up a new phone never replaces the profile in iCloud.
 */
function compareVersions(first: RecordVersion, second: RecordVersion): number {
  if ('consentedAt' in first && 'consentedAt' in second && first.createdAt !== second.createdAt) {
    return second.createdAt - first.createdAt;
  }
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  const firstText = JSON.stringify(first);
  const secondText = JSON.stringify(second);
  if (firstText === secondText) return 0;
  return firstText > secondText ? 1 : -1;
}

/** Returns the entry to store after seeing `remote`, or undefined if `local` is up to date. */
export function mergeEntry(
  local: StoredEntry | undefined,
  remote: RemoteVersion,
): StoredEntry | undefined {
  const { changeTag } = remote;
  if (!local) return { record: remote.record, changeTag, isPending: false };
  const order = compareVersions(local.record, remote.record);
  const record = order < 0 ? remote.record : local.record;
  // A pending photo is pushed even if its record lost, because iCloud may lack the file.
  const isPending = order > 0 || (local.isPending && isLivePhoto(record));
  const isUnchanged =
    record === local.record && changeTag === local.changeTag && isPending === local.isPending;
  return isUnchanged ? undefined : { record, changeTag, isPending };
}

/** Returns the entry to store once iCloud has saved `saved`. An edit made meanwhile stays pending. */
export function acknowledgeEntry(
  local: StoredEntry | undefined,
  saved: RemoteVersion,
): StoredEntry | undefined {
  return (
    local && { ...local, changeTag: saved.changeTag, isPending: local.record !== saved.record }
  );
}
