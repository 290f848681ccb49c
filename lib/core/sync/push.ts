import { COLLECTION_NAMES, type CollectionName } from '@/lib/core/model/records';
import { CloudError, type CloudFailure } from '@/lib/core/services/cloudError';
import type { OutgoingRecord } from '@/lib/core/services/cloudSync';
import type { RecordStore } from '@/lib/core/store/recordStore';
import { isTombstone, type StoredEntry } from '@/lib/core/store/storageFormat';

import { sendInBatches } from './batches';
import { acknowledgeEntry, isLivePhoto } from './merge';
import { decodeRemoteRecord, encodePayload, type RemoteVersion } from './payload';
import { mergeVersions } from './pull';
import type { SyncRun } from './syncRun';
import type { SyncLink } from './syncState';
import { toMarkerRecord } from './zone';

/** Conflicts and edits during an upload leave entries pending, so a push repeats this often. */
const MAX_ROUND_COUNT = 4;
/** Failures of one record after which the next round can succeed. */
const RECORD_FAILURE_CODES = [
  'serverRecordChanged',
  'unknownItem',
  'assetFileNotFound',
  'assetFileModified',
];

type PendingEntry = StoredEntry & { collection: CollectionName };

/** The order keeps the entries of a shard together, so that a batch rewrites few shards. */
export function listPendingEntries(store: RecordStore): PendingEntry[] {
  return COLLECTION_NAMES.flatMap((collection) =>
    store
      .listEntries(collection)
      .filter((entry) => entry.isPending)
      .map((entry) => ({ ...entry, collection })),
  );
}

/** A photo carries its file on every push, because a tombstone may have cleared the asset. */
async function toOutgoingRecord(
  run: SyncRun,
  link: SyncLink,
  { collection, record, changeTag }: PendingEntry,
): Promise<OutgoingRecord> {
  const { photoFiles } = run.dependencies;
  const outgoing: OutgoingRecord = {
    name: await run.deriveRecordName(link, collection, record.id),
    expectedTag: changeTag,
    payload: encodePayload(collection, record),
  };
  if (collection === 'photos' && isTombstone(record)) outgoing.shouldClearAsset = true;
  if (isLivePhoto(record) && (await photoFiles.hasFile(record.localFileName))) {
    outgoing.assetUri = photoFiles.getUri(record.localFileName);
  }
  return outgoing;
}

async function pushBatch(run: SyncRun, link: SyncLink, entries: PendingEntry[]): Promise<void> {
  const records = await Promise.all(entries.map((entry) => toOutgoingRecord(run, link, entry)));
  const results = await run.cloud.pushRecords({
    accountId: link.accountId,
    requiredRecord: toMarkerRecord(link),
    records,
  });

  const entriesByName = new Map(records.map(({ name }, index) => [name, entries[index]]));
  const savedVersions: RemoteVersion[] = [];
  const serverVersions: RemoteVersion[] = [];
  let blockingFailure: CloudFailure | undefined;
  for (const result of results) {
    if ('savedRecord' in result) {
      const entry = entriesByName.get(result.name);
      if (entry) savedVersions.push({ ...entry, changeTag: result.savedRecord.changeTag });
    } else if ('serverRecord' in result) {
      // The entry stays pending if the server's version is unreadable; it may be the newer one.
      const version = decodeRemoteRecord(result.serverRecord);
      if (version) serverVersions.push(version);
    } else if (RECORD_FAILURE_CODES.includes(result.failure.code)) {
      run.dependencies.reportError(result.failure.code);
    } else {
      blockingFailure = result.failure;
    }
  }
  await run.storeVersions(savedVersions, acknowledgeEntry);
  await mergeVersions(run, serverVersions);
  if (blockingFailure) throw new CloudError(blockingFailure);
}

/** Pushes photos singly and last, so that a full iCloud blocks as few records as possible. */
async function pushRound(run: SyncRun, entries: PendingEntry[]): Promise<void> {
  const { link } = run;
  let completedCount = 0;
  const send = async (batch: PendingEntry[]): Promise<void> => {
    run.reportProgress({ stage: 'uploading', completedCount, totalCount: entries.length });
    await pushBatch(run, link, batch);
    completedCount += batch.length;
  };
  const photos = entries.filter(({ record }) => isLivePhoto(record));
  const otherEntries = entries.filter(({ record }) => !isLivePhoto(record));
  const oversizedEntries = [
    ...(await sendInBatches(otherEntries, send)),
    ...(await sendInBatches(photos, send, 1)),
  ];
  if (oversizedEntries.length > 0) run.dependencies.reportError('limitExceeded');
}

/** Uploads the pending entries. Returns 'unchanged' if there were none. */
export async function pushChanges(run: SyncRun): Promise<'unchanged' | 'complete' | 'incomplete'> {
  let entries = listPendingEntries(run.store);
  if (entries.length === 0) return 'unchanged';
  for (let round = 0; round < MAX_ROUND_COUNT && entries.length > 0; round += 1) {
    await pushRound(run, entries);
    entries = listPendingEntries(run.store);
  }
  return entries.length === 0 ? 'complete' : 'incomplete';
}
