import { CloudError, hasCloudErrorCode } from '@/lib/core/services/cloudError';
import type { ChangePage } from '@/lib/core/services/cloudSync';

import { sendInBatches } from './batches';
import { hasProfile } from './connect';
import { mergeEntry } from './merge';
import { decodeRemoteRecord, type RemoteVersion } from './payload';
import { rememberReplacedFiles } from './photoAssets';
import type { SyncRun } from './syncRun';
import { MARKER_NAME, toMarkerRecord } from './zone';

const PAGE_SIZE = 200;
/** A page touches most shards of a collection, so storing many pages at once saves rewrites. */
const CHECKPOINT_SIZE = 2000;

type Changes = Pick<ChangePage, 'records' | 'failedNames'> & {
  token: string | null;
  /** Names that were fetched; those without a record no longer exist. */
  requestedNames?: string[];
};

/** Stores `changes`, then their token. With `hasMore`, a first profile waits for the last page. */
async function storeChanges(run: SyncRun, changes: Changes, hasMore: boolean): Promise<void> {
  const { link } = run;
  const shouldDeferProfile = hasMore && !hasProfile(run.store);
  const retryNames = new Set(link.retryNames);
  const unreadableNames = new Set(link.unreadableNames);
  const versions: RemoteVersion[] = [];
  for (const name of changes.requestedNames ?? changes.records.map((record) => record.name)) {
    retryNames.delete(name);
    unreadableNames.delete(name);
  }
  for (const record of changes.records) {
    if (record.name === MARKER_NAME) {
      if (record.payload === toMarkerRecord(link).payload) continue;
      throw new CloudError({ code: 'requiredRecordChanged' });
    }
    const version = decodeRemoteRecord(record);
    if (!version) unreadableNames.add(record.name);
    else if (shouldDeferProfile && version.collection === 'profiles') retryNames.add(record.name);
    else versions.push(version);
  }
  for (const name of changes.failedNames) retryNames.add(name);

  await mergeVersions(run, versions);
  await run.updateLink({
    token: changes.token,
    retryNames: [...retryNames],
    unreadableNames: [...unreadableNames],
  });
}

export async function mergeVersions(run: SyncRun, versions: RemoteVersion[]): Promise<void> {
  await rememberReplacedFiles(run, versions);
  await run.storeVersions(versions, mergeEntry);
}

async function pullPage(run: SyncRun, token: string | null, limit: number): Promise<ChangePage> {
  try {
    return await run.cloud.pullChanges({ accountId: run.link.accountId, token, limit });
  } catch (error) {
    if (limit === 1 || !hasCloudErrorCode(error, 'limitExceeded')) throw error;
    return pullPage(run, token, Math.ceil(limit / 2));
  }
}

/** Merges every change since the stored token. An interrupted pull keeps the pages it received. */
export async function pullChanges(run: SyncRun): Promise<void> {
  let changes: Changes = { records: [], failedNames: [], token: run.link.token };
  let completedCount = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await pullPage(run, changes.token, PAGE_SIZE).catch(async (error: unknown) => {
      if (hasCloudErrorCode(error, 'changeTokenExpired')) changes.token = null;
      if (changes.token !== run.link.token) await storeChanges(run, changes, true);
      throw error;
    });
    changes.records.push(...page.records);
    changes.failedNames.push(...page.failedNames);
    changes.token = page.token;
    hasMore = page.hasMore;
    completedCount += page.records.length;
    if (hasMore) run.reportProgress({ stage: 'downloading', completedCount, totalCount: null });
    if (!hasMore || changes.records.length >= CHECKPOINT_SIZE) {
      await storeChanges(run, changes, hasMore);
      changes = { records: [], failedNames: [], token: page.token };
    }
  }
}

/** Fetches and merges the records in `names`, which an earlier pull passed without storing. */
export async function pullSkippedRecords(run: SyncRun, names: readonly string[]): Promise<void> {
  await sendInBatches(names, async (batch) => {
    const { accountId, token } = run.link;
    const records = await run.cloud.fetchRecords({ accountId, names: batch });
    await storeChanges(run, { records, failedNames: [], token, requestedNames: batch }, false);
  });
}
