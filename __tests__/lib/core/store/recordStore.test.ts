import { z } from 'zod';

import storageVersion1 from '@/__tests__/fixtures/storageVersion1.json';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { RecordStore } from '@/lib/core/store/recordStore';

const SHARD_KEY = 'evenkeel/records/measurements/01';
const createWeight = (id, fields = {}) => ({
  id,
  date: '2027-01-10',
  metric: 'weight',
  value: 70,
  ...fields,
});
const createEntry = (record) => ({
  record: { updatedAt: 1, ...record },
  changeTag: null,
  isPending: true,
});
const encodeShard = (records) => JSON.stringify({ version: 1, data: records.map(createEntry) });
const listWeights = (store) => store.state.getState().collections.measurements;

async function openStore(items = new Map(), now = 1000) {
  const storage = createMemoryStorage(items);
  const store = new RecordStore(storage, { now: () => now });
  await store.load();
  return { store, storage, items };
}

test('saved records load again in date order', async () => {
  const { store, items } = await openStore();
  await store.saveRecord('measurements', createWeight('a-01'));
  await store.saveRecord('measurements', createWeight('b-02', { date: '2027-01-02' }));
  const reopened = await openStore(items);
  expect(listWeights(reopened.store).map(({ id }) => id)).toEqual(['b-02', 'a-01']);
  expect(listWeights(store)).toEqual(listWeights(reopened.store));
});

test('concurrent saves to one key are all kept', async () => {
  const { store, items } = await openStore();
  await Promise.all(
    ['a-01', 'b-01', 'c-01'].map((id) => store.saveRecord('measurements', createWeight(id))),
  );
  expect(listWeights((await openStore(items)).store)).toHaveLength(3);
});

test('a deletion leaves a tombstone without content', async () => {
  const { store } = await openStore(new Map([[SHARD_KEY, encodeShard([createWeight('a-01')])]]));
  await store.deleteRecords('measurements', ['a-01']);
  expect(store.listEntries('measurements')[0].record).toEqual({
    id: 'a-01',
    updatedAt: 1000,
    isDeleted: true,
  });
});

test('an edit is stamped after the version it replaces when the clock is behind', async () => {
  const { store } = await openStore(
    new Map([[SHARD_KEY, encodeShard([createWeight('a-01', { updatedAt: 5000 })])]]),
  );
  await store.patchRecord('measurements', 'a-01', { value: 71 });
  expect(listWeights(store)[0].updatedAt).toBe(5001);
});

test('an invalid record is refused', async () => {
  const { store, items } = await openStore();
  await expect(
    store.saveRecord('measurements', createWeight('a-01', { value: 400 })),
  ).rejects.toThrow('schema');
  expect(items.size).toBe(0);
});

test('a failed write changes nothing, and a retry succeeds', async () => {
  const { store, storage } = await openStore(
    new Map([[SHARD_KEY, encodeShard([createWeight('a-01')])]]),
  );
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(store.saveRecord('measurements', createWeight('b-01'))).rejects.toThrow('disk full');
  expect(listWeights(store)).toHaveLength(1);
  await store.saveRecord('measurements', createWeight('b-01'));
  expect(listWeights(store)).toHaveLength(2);
});

test('a corrupt record survives a write to its key', async () => {
  const corruptRecord = createWeight('a-01', { date: '2027-02-31' });
  const { store, items } = await openStore(
    new Map([[SHARD_KEY, encodeShard([corruptRecord, createWeight('b-01')])]]),
  );
  await store.saveRecord('measurements', createWeight('c-01'));
  expect(listWeights(store).map(({ id }) => id)).toEqual(['b-01', 'c-01']);
  expect(JSON.parse(items.get(SHARD_KEY)).data).toContainEqual(createEntry(corruptRecord));
});

test.each([
  ['corrupt', '{"version":1,"data":[{"rec'],
  ['newer', '{"version":2,"data":[]}'],
])('a %s key is never overwritten, and saving still works', async (_name, text) => {
  const { store, items } = await openStore(new Map([[SHARD_KEY, text]]));
  await store.saveRecord('measurements', createWeight('a-01'));
  expect(items.get(SHARD_KEY)).toBe(text);
  expect(listWeights((await openStore(items)).store)).toHaveLength(1);
});

test('an edit keeps fields from a newer version', async () => {
  const { store } = await openStore(
    new Map([[SHARD_KEY, encodeShard([createWeight('a-01', { scale: 'home' })])]]),
  );
  await store.saveRecord('measurements', createWeight('a-01', { value: 71 }));
  expect(listWeights(store)[0]).toMatchObject({ value: 71, scale: 'home' });
});

test('nothing is written before a load', async () => {
  const store = new RecordStore(createMemoryStorage(), { now: () => 1 });
  await expect(store.saveRecord('measurements', createWeight('a-01'))).rejects.toThrow('loading');
});

test('writes stay blocked when a retry no longer lists the key that failed to load', async () => {
  const items = new Map([[SHARD_KEY, encodeShard([createWeight('a-01')])]]);
  const storage = createMemoryStorage(items);
  jest.spyOn(storage, 'multiGet').mockImplementationOnce(async () => {
    items.delete(SHARD_KEY);
    throw new Error('read error');
  });
  const store = new RecordStore(storage, { now: () => 1 });
  await expect(store.load()).rejects.toThrow('read error');
  await expect(store.load()).rejects.toThrow('no value');
  await expect(store.saveRecord('measurements', createWeight('b-01'))).rejects.toThrow('failed');
});

test('a device value loads again', async () => {
  const draft = defineDeviceValue('draft', z.string(), '');
  const { store, items } = await openStore();
  await store.setDeviceValue(draft, 'text');
  expect((await openStore(items)).store.getDeviceValue(draft)).toBe('text');
});

test('storage in format version 1 opens whole', async () => {
  const pairs = Object.entries(storageVersion1).map(([key, value]) => [key, JSON.stringify(value)]);
  const { collections, unreadableCount } = (await openStore(new Map(pairs))).store.state.getState();
  const storedRecords = Object.values(storageVersion1).flatMap(({ data }) =>
    data.map(({ record }) => record),
  );
  expect(unreadableCount).toBe(0);
  expect(new Set(Object.values(collections).flat())).toEqual(
    new Set(storedRecords.filter(({ isDeleted }) => !isDeleted)),
  );
});
