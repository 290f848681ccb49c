import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type RecordDraft,
} from '@/lib/core/model/records';
import type { Clock } from '@/lib/core/services/clock';
import type { KeyValueStorage } from '@/lib/core/services/storage';

import { type DeviceValue, parseDeviceValue } from './deviceValue';
import { replaceRecords, sortRecords } from './recordOrder';
import { ShardedStorage } from './shardedStorage';
import {
  type AnyRecord,
  getShardKey,
  isReadableRecord,
  isTombstone,
  type StoredEntry,
} from './storageFormat';

export type RecordStoreState = {
  status: 'loading' | 'ready' | 'failed';
  collections: Collections;
  deviceValues: Record<string, unknown>;
  /** Stored keys and entries that this version cannot read and leaves as they are. */
  unreadableCount: number;
};

/** Returns the entry to store for `id`, or undefined to leave it unchanged. */
type EntryUpdater = (current: StoredEntry | undefined, id: string) => StoredEntry | undefined;
type ProgressListener = (completedFraction: number) => void;

function listLiveRecords(entries: readonly (StoredEntry | undefined)[]): AnyRecord[] {
  const records: AnyRecord[] = [];
  for (const entry of entries) if (entry && !isTombstone(entry.record)) records.push(entry.record);
  return records;
}

/** The user's records. Writes run one at a time and reach `state` only once they are stored. */
export class RecordStore {
  readonly state: StoreApi<RecordStoreState>;
  /** Calls of `eraseAll` since launch. Work that began at a lower count must store nothing. */
  erasureCount = 0;
  private readonly shardedStorage: ShardedStorage;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(
    storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {
    this.shardedStorage = new ShardedStorage(storage);
    this.state = createStore<RecordStoreState>(() => ({
      status: 'loading',
      collections: this.buildCollections(),
      deviceValues: {},
      unreadableCount: 0,
    }));
  }

  load(): Promise<void> {
    return this.enqueue(() => this.readStorage());
  }

  /** Creates or updates records. Fields that this version does not know are kept. */
  saveRecords<Name extends CollectionName>(
    collection: Name,
    drafts: readonly RecordDraft<Name>[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
    const updateEntry: EntryUpdater = (current, id) => {
      const previousFields = current && !isTombstone(current.record) ? current.record : {};
      return this.createLocalEntry(collection, current, {
        ...previousFields,
        ...draftsById.get(id),
      });
    };
    return this.updateEntries(collection, [...draftsById.keys()], updateEntry, onProgress);
  }

  saveRecord<Name extends CollectionName>(collection: Name, draft: RecordDraft<Name>) {
    return this.saveRecords(collection, [draft]);
  }

  /** Changes some fields of the latest stored version of a record; a deleted record stays deleted. */
  patchRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<RecordDraft<Name>>,
  ): Promise<void> {
    return this.updateEntries(collection, [id], (current) =>
      current && !isTombstone(current.record)
        ? this.createLocalEntry(collection, current, { ...current.record, ...fields })
        : undefined,
    );
  }

  deleteRecords(collection: CollectionName, ids: readonly string[]): Promise<void> {
    return this.updateEntries(
      collection,
      ids,
      (current, id) =>
        current && this.createLocalEntry(collection, current, { id, isDeleted: true }),
    );
  }

  /** Returns every readable entry of `collection`, tombstones included, in no particular order. */
  listEntries(collection: CollectionName): StoredEntry[] {
    return this.shardedStorage.listEntries(collection);
  }

  /** Calls `updateEntry` for each id inside the write queue, then writes each changed shard once. */
  updateEntries(
    collection: CollectionName,
    ids: readonly string[],
    updateEntry: EntryUpdater,
    onProgress?: ProgressListener,
  ): Promise<void> {
    return this.enqueueWrite(async () => {
      const entriesByShardKey = new Map<string, StoredEntry[]>();
      for (const id of new Set(ids)) {
        const entry = updateEntry(this.shardedStorage.getEntry(collection, id), id);
        if (!entry) continue;
        const shardKey = getShardKey(collection, id);
        const shardEntries = entriesByShardKey.get(shardKey) ?? [];
        shardEntries.push(entry);
        entriesByShardKey.set(shardKey, shardEntries);
      }
      await this.writeShards(collection, entriesByShardKey, onProgress);
    });
  }

  getDeviceValue<Value>(definition: DeviceValue<Value>): Value {
    return parseDeviceValue(definition, this.state.getState().deviceValues[definition.name]);
  }

  setDeviceValue<Value>(definition: DeviceValue<Value>, value: Value): Promise<void> {
    return this.updateDeviceValue(definition, () => value);
  }

  /** Calls `update` inside the write queue, so that it sees every earlier write. */
  updateDeviceValue<Value>(definition: DeviceValue<Value>, update: (current: Value) => Value) {
    return this.enqueueWrite(async () => {
      const { name } = definition;
      const value = update(this.getDeviceValue(definition));
      await this.shardedStorage.writeDeviceValue(name, value);
      this.state.setState((state) => ({ deviceValues: { ...state.deviceValues, [name]: value } }));
    });
  }

  /** Removes everything under the app's key prefix except `keptValues`. Leaves no tombstones. */
  eraseAll(keptValues: readonly { name: string }[] = []): Promise<void> {
    this.erasureCount += 1;
    return this.enqueueWrite(async () => {
      await this.shardedStorage.removeAll(keptValues.map(({ name }) => name));
      await this.readStorage();
    });
  }

  private async readStorage(): Promise<void> {
    try {
      const result = await this.shardedStorage.load();
      this.state.setState({ ...result, collections: this.buildCollections(), status: 'ready' });
    } catch (error) {
      this.state.setState({ status: 'failed' });
      throw error;
    }
  }

  private buildCollections(): Collections {
    const pairs = COLLECTION_NAMES.map((name) => [
      name,
      sortRecords(listLiveRecords(this.listEntries(name))),
    ]);
    return Object.fromEntries(pairs) as Collections;
  }

  /** Stamps a change later than the version it replaces, even if the clock is behind. */
  private createLocalEntry(
    collection: CollectionName,
    current: StoredEntry | undefined,
    fields: object,
  ): StoredEntry {
    const updatedAt = Math.max(this.clock.now(), (current?.record.updatedAt ?? 0) + 1);
    const record = { ...fields, updatedAt };
    if (!isReadableRecord(collection, record)) {
      throw new Error(`The record does not match the schema of collection "${collection}"`);
    }
    return { record, changeTag: current?.changeTag ?? null, isPending: true };
  }

  private async writeShards(
    collection: CollectionName,
    entriesByShardKey: Map<string, StoredEntry[]>,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const replacedEntries: (StoredEntry | undefined)[] = [];
    const writtenEntries: StoredEntry[] = [];
    let writtenShardCount = 0;
    try {
      for (const [shardKey, entries] of entriesByShardKey) {
        const previousEntries = entries.map(({ record }) =>
          this.shardedStorage.getEntry(collection, record.id),
        );
        await this.shardedStorage.writeShard(collection, shardKey, entries);
        entries.forEach((entry, index) => {
          // A change of sync state alone must not render the screens again.
          if (entry.record === previousEntries[index]?.record) return;
          replacedEntries.push(previousEntries[index]);
          writtenEntries.push(entry);
        });
        writtenShardCount += 1;
        onProgress?.(writtenShardCount / entriesByShardKey.size);
      }
    } finally {
      if (writtenEntries.length > 0)
        this.publishChanges(collection, replacedEntries, writtenEntries);
    }
  }

  private publishChanges(
    collection: CollectionName,
    replacedEntries: (StoredEntry | undefined)[],
    writtenEntries: StoredEntry[],
  ): void {
    const { collections } = this.state.getState();
    const records = replaceRecords(
      collections[collection],
      listLiveRecords(replacedEntries),
      listLiveRecords(writtenEntries),
    );
    this.state.setState({ collections: { ...collections, [collection]: records } });
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    return this.enqueue(() => {
      const { status } = this.state.getState();
      if (status !== 'ready') throw new Error(`Cannot write while the store status is "${status}"`);
      return write();
    });
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    const result = this.queueTail.then(task);
    // The caller receives the rejection through `result`; the queue itself continues.
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}
