import { z } from 'zod';

import { COLLECTION_NAMES, type CollectionName } from '@/lib/core/model/records';
import type { RemoteRecord } from '@/lib/core/services/cloudSync';
import { isReadableRecord, type StoredEntry } from '@/lib/core/store/storageFormat';

const PAYLOAD_VERSION = 1;

export type RecordVersion = StoredEntry['record'];
export type RemoteVersion = {
  collection: CollectionName;
  record: RecordVersion;
  changeTag: string;
};

const payloadSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  collection: z.enum(COLLECTION_NAMES),
  record: z.unknown(),
});

export function encodePayload(collection: CollectionName, record: RecordVersion): string {
  return JSON.stringify({ version: PAYLOAD_VERSION, collection, record });
}

/** Returns null when `payload` is absent, is not JSON or does not match `schema`. */
export function parsePayload<Value>(schema: z.ZodType<Value>, payload = ''): Value | null {
  try {
    return schema.parse(JSON.parse(payload));
  } catch {
    return null;
  }
}

/** Returns null for a record that this version cannot read, such as one from a newer version. */
export function decodeRemoteRecord({ payload, changeTag }: RemoteRecord): RemoteVersion | null {
  const content = parsePayload(payloadSchema, payload);
  if (!content || !isReadableRecord(content.collection, content.record)) return null;
  return { collection: content.collection, record: content.record, changeTag };
}
