import { z } from 'zod';

import {
  type CollectionName,
  type RecordOf,
  recordSchemas,
  type Tombstone,
  tombstoneSchema,
} from '@/lib/core/model/records';

export const KEY_PREFIX = 'evenkeel/';
const FORMAT_VERSION = 1;

export type AnyRecord = RecordOf<CollectionName>;

/** A record with its sync state. Both live in one key, so they change in one atomic write. */
export type StoredEntry = {
  record: AnyRecord | Tombstone;
  /** The iCloud version that `record` is based on; null if it has never been synced. */
  changeTag: string | null;
  /** True while `record` has a change that iCloud has not accepted. */
  isPending: boolean;
};

export function isTombstone(record: StoredEntry['record']): record is Tombstone {
  return 'isDeleted' in record;
}

/** Validates without copying, so that fields from a newer version stay on the record. */
export function isReadableRecord(
  collection: CollectionName,
  record: unknown,
): record is StoredEntry['record'] {
  const isDeleted = typeof record === 'object' && record !== null && 'isDeleted' in record;
  return (isDeleted ? tombstoneSchema : recordSchemas[collection]).safeParse(record).success;
}

export function isReadableEntry(collection: CollectionName, entry: unknown): entry is StoredEntry {
  return isReadableRecord(collection, (entry as Partial<StoredEntry> | null)?.record);
}

/** A collection is split by the last two characters of the id, which keeps each write small. */
export function getShardKey(collection: CollectionName, id: string): string {
  return `${KEY_PREFIX}records/${collection}/${id.slice(-2)}`;
}

export function getDeviceValueKey(name: string): string {
  return `${KEY_PREFIX}device/${name}`;
}

/** Writes for an unreadable key go to that key plus this suffix, so it is never overwritten. */
export const OVERFLOW_SUFFIX = '+';

type ParsedKey =
  | { kind: 'shard'; collection: CollectionName; baseKey: string }
  | { kind: 'deviceValue'; name: string }
  | { kind: 'unknown' };

export function parseStorageKey(key: string): ParsedKey {
  const baseKey = key.replace(/\++$/, '');
  const [section, name = ''] = baseKey.slice(KEY_PREFIX.length).split('/');
  if (section === 'device') return { kind: 'deviceValue', name };
  if (section !== 'records' || !(name in recordSchemas)) return { kind: 'unknown' };
  return { kind: 'shard', collection: name as CollectionName, baseKey };
}

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function encodeEnvelope(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined when `text` is corrupt or has another format version. */
export function decodeEnvelope(text: string): unknown {
  try {
    return envelopeSchema.parse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
