import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { z } from 'zod';

import { loadNativeCloudSync, type NativeCallName } from '@/modules/cloud-sync';

import { CLOUD_ERROR_CODES, CloudError } from './cloudError';

const failureSchema = z.object({
  code: z.enum(CLOUD_ERROR_CODES).catch('unknown'),
  retryAfterSeconds: z.number().optional(),
});

const accountSchema = z.union([
  z.object({ status: z.literal('available'), accountId: z.string() }),
  z.object({
    status: z.enum(['noAccount', 'restricted', 'temporarilyUnavailable', 'couldNotDetermine']),
  }),
]);

const remoteRecordSchema = z.object({
  name: z.string(),
  changeTag: z.string(),
  payload: z.string().optional(),
});

const fetchResponseSchema = z.object({ records: z.array(remoteRecordSchema) });

const changePageSchema = fetchResponseSchema.extend({
  failedNames: z.array(z.string()),
  token: z.string(),
  hasMore: z.boolean(),
});

const recordSaveResultSchema = z.union([
  z.object({ name: z.string(), savedRecord: remoteRecordSchema }),
  z.object({ name: z.string(), serverRecord: remoteRecordSchema }),
  z.object({ name: z.string(), failure: failureSchema }),
]);
const pushResponseSchema = z.object({ results: z.array(recordSaveResultSchema) });

const responseSchema = z.object({
  value: z.unknown().optional(),
  failure: failureSchema.optional(),
});

export type CloudAccount = z.infer<typeof accountSchema>;
export type RemoteRecord = z.infer<typeof remoteRecordSchema>;
export type ChangePage = z.infer<typeof changePageSchema>;
/** `serverRecord` means a conflict: the server's change tag is not `expectedTag`. */
export type RecordSaveResult = z.infer<typeof recordSaveResultSchema>;

/** With neither asset field, the record keeps the asset that it has in iCloud. */
export type OutgoingRecord = {
  name: string;
  expectedTag: string | null;
  payload: string;
  assetUri?: string;
  shouldClearAsset?: boolean;
};

/** A call fails with `accountChanged` unless `accountId` is the signed-in account. */
type AccountRequest = { accountId: string };

export type PushRequest = AccountRequest & {
  records: OutgoingRecord[];
  /** Nothing is saved unless the zone holds this record with this payload. */
  requiredRecord?: { name: string; payload: string };
};

/** The app's one zone in the user's private CloudKit database. Calls reject with `CloudError`. */
export interface CloudSync {
  /** False when the build has no iCloud sync. */
  readonly isSupported: boolean;
  getAccount(): Promise<CloudAccount>;
  /** Returns a function that removes `listener`. */
  subscribeToAccountChanges(listener: () => void): () => void;
  /** Returns an ASCII record name from which `key` cannot be read. */
  deriveRecordName(key: string): Promise<string>;
  createZone(request: AccountRequest): Promise<void>;
  deleteZone(request: AccountRequest): Promise<void>;
  pullChanges(
    request: AccountRequest & { token: string | null; limit: number },
  ): Promise<ChangePage>;
  /** Returns the records that exist, in no particular order. */
  fetchRecords(request: AccountRequest & { names: string[] }): Promise<RemoteRecord[]>;
  /** Returns one result per record, in no particular order. */
  pushRecords(request: PushRequest): Promise<RecordSaveResult[]>;
  downloadAsset(request: AccountRequest & { name: string; destinationUri: string }): Promise<void>;
}

export function createDeviceCloudSync(): CloudSync {
  const nativeModule = loadNativeCloudSync();

  async function callNative(name: NativeCallName, request: object): Promise<unknown> {
    if (!nativeModule) throw new CloudError({ code: 'missingEntitlement' });
    const json = await nativeModule[name](JSON.stringify(request));
    const { value, failure } = responseSchema.parse(JSON.parse(json));
    if (failure) throw new CloudError(failure);
    return value;
  }

  return {
    isSupported: nativeModule?.isConfigured() ?? false,
    getAccount: async () => accountSchema.parse(await callNative('getAccount', {})),
    subscribeToAccountChanges(listener) {
      const subscription = nativeModule?.addListener('onAccountChange', listener);
      return () => subscription?.remove();
    },
    deriveRecordName: (key) => digestStringAsync(CryptoDigestAlgorithm.SHA256, key),
    createZone: async (request) => void (await callNative('createZone', request)),
    deleteZone: async (request) => void (await callNative('deleteZone', request)),
    pullChanges: async (request) =>
      changePageSchema.parse(await callNative('pullChanges', request)),
    fetchRecords: async (request) =>
      fetchResponseSchema.parse(await callNative('fetchRecords', request)).records,
    pushRecords: async (request) =>
      pushResponseSchema.parse(await callNative('pushRecords', request)).results,
    downloadAsset: async (request) => void (await callNative('downloadAsset', request)),
  };
}
