import type { CollectionName } from '@/lib/core/model/records';
import type { KeyValueStorage } from '@/lib/core/services/storage';

import {
  decodeEnvelope,
  encodeEnvelope,
  getDeviceValueKey,
  getShardKey,
  isReadableEntry,
  KEY_PREFIX,
  OVERFLOW_SUFFIX,
  parseStorageKey,
  type StoredEntry,
} from './storageFormat';

type Shard = {
  collection: CollectionName;
  entries: Map<string, StoredEntry>;
  /** Entries that failed validation. Each write of the shard carries them unchanged. */
  unreadableEntries: unknown[];
};

type LoadResult = { deviceValues: Record<string, unknown>; unreadableCount: number };

/** Mirrors the app's storage keys in memory. Callers must not overlap its asynchronous methods. */
export class ShardedStorage {
  private shards = new Map<string, Shard>();
  private unreadableKeys = new Set<string>();
  /**
   * Every key seen by any load. After a read error AsyncStorage omits the key until relaunch, so
   * a retry that trusted a fresh listing would succeed and the next write would replace the key.
   */
  private listedKeys = new Set<string>();

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<LoadResult> {
    for (const key of await this.listKeys()) this.listedKeys.add(key);
    const pairs = await this.storage.multiGet([...this.listedKeys]);
    this.shards.clear();
    this.unreadableKeys.clear();
    const deviceValues: Record<string, unknown> = {};
    for (const [key, text] of pairs) {
      if (text === null) throw new Error('A listed storage key has no value');
      const parsedKey = parseStorageKey(key);
      const data = decodeEnvelope(text);
      if (parsedKey.kind === 'deviceValue' && data !== undefined) {
        deviceValues[parsedKey.name] = data;
      } else if (parsedKey.kind === 'shard' && Array.isArray(data)) {
        this.loadShard(parsedKey.collection, parsedKey.baseKey, data);
      } else {
        this.unreadableKeys.add(key);
      }
    }
    let unreadableCount = this.unreadableKeys.size;
    for (const shard of this.shards.values()) unreadableCount += shard.unreadableEntries.length;
    return { deviceValues, unreadableCount };
  }

  getEntry(collection: CollectionName, id: string): StoredEntry | undefined {
    return this.shards.get(getShardKey(collection, id))?.entries.get(id);
  }

  listEntries(collection: CollectionName): StoredEntry[] {
    return [...this.shards.values()]
      .filter((shard) => shard.collection === collection)
      .flatMap((shard) => [...shard.entries.values()]);
  }

  /** Writes `entries`, which all belong to `shardKey`. Memory changes only after the write. */
  async writeShard(collection: CollectionName, shardKey: string, entries: StoredEntry[]) {
    const current = this.shards.get(shardKey);
    const shard: Shard = {
      collection,
      entries: new Map(current?.entries),
      unreadableEntries: current?.unreadableEntries ?? [],
    };
    for (const entry of entries) shard.entries.set(entry.record.id, entry);
    await this.writeKey(shardKey, [...shard.entries.values(), ...shard.unreadableEntries]);
    this.shards.set(shardKey, shard);
  }

  writeDeviceValue(name: string, value: unknown): Promise<void> {
    return this.writeKey(getDeviceValueKey(name), value);
  }

  /** Removes every key except the device values in `keptNames`. Call `load` afterwards. */
  async removeAll(keptNames: readonly string[]): Promise<void> {
    const removedKeys = (await this.listKeys()).filter((key) => {
      const parsedKey = parseStorageKey(key);
      return parsedKey.kind !== 'deviceValue' || !keptNames.includes(parsedKey.name);
    });
    await this.storage.multiRemove(removedKeys);
    this.listedKeys.clear();
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).sort();
  }

  private loadShard(collection: CollectionName, shardKey: string, entries: unknown[]): void {
    const shard: Shard = this.shards.get(shardKey) ?? {
      collection,
      entries: new Map(),
      unreadableEntries: [],
    };
    this.shards.set(shardKey, shard);
    for (const entry of entries) {
      if (!isReadableEntry(collection, entry)) {
        shard.unreadableEntries.push(entry);
        continue;
      }
      const duplicate = shard.entries.get(entry.record.id);
      if (!duplicate || duplicate.record.updatedAt <= entry.record.updatedAt) {
        shard.entries.set(entry.record.id, entry);
      }
    }
  }

  private writeKey(baseKey: string, data: unknown): Promise<void> {
    let key = baseKey;
    while (this.unreadableKeys.has(key)) key += OVERFLOW_SUFFIX;
    return this.storage.setItem(key, encodeEnvelope(data));
  }
}
