import fc from 'fast-check';

import type { SyncDevice } from '@/dev/standIns/syncDevice';
import { CloudError } from '@/lib/core/services/cloudError';
import { listPendingEntries } from '@/lib/core/sync/push';

import {
  createSyncedPair,
  FIRST_ACCOUNT,
  restoreDevice,
  runBeforeCall,
  runDuringCall,
  savePhoto,
  saveWeight,
  syncInOrder,
} from './devices';

const deviceIndex = fc.nat(2);
const id = fc.constantFrom('id-a', 'id-b', 'id-c', 'id-d', 'id-e');
const collection = fc.constantFrom('measurements', 'photos');

/** `operationIndex` counts the cloud calls and storage writes of a sync. */
const interruption = fc.record({
  operationIndex: fc.nat(12),
  isAfterEffect: fc.boolean(),
  shouldRelaunch: fc.boolean(),
});

function defineStep(weight: number, kind: string, fields = {}) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), deviceIndex, ...fields }) };
}

const writeSteps = [
  defineStep(6, 'saveWeight', { id, value: fc.integer({ min: 60, max: 90 }) }),
  defineStep(2, 'savePhoto', { id }),
  defineStep(3, 'delete', { id, collection }),
];

const step = fc.oneof(
  ...writeSteps,
  defineStep(3, 'raceUpload', { write: fc.oneof(...writeSteps), isAfterEffect: fc.boolean() }),
  defineStep(2, 'shiftClock', { offsetMs: fc.constantFrom(-86_400_000, -1, 1, 60_000) }),
  defineStep(1, 'toggleNetwork'),
  defineStep(1, 'disturbServer', { shouldExpireTokens: fc.boolean() }),
  defineStep(2, 'sync'),
  defineStep(3, 'startSync', { tickCount: fc.nat(60) }),
  defineStep(4, 'interruptSync', { interruption }),
);

/** Fails one operation of a sync. With `shouldRelaunch` all later ones fail too, as in a crash. */
async function interruptSync(
  device: SyncDevice,
  { operationIndex, isAfterEffect, shouldRelaunch },
) {
  let operationCount = 0;
  const intercept = async (perform: () => unknown) => {
    const index = operationCount++;
    if (index < operationIndex || (index > operationIndex && !shouldRelaunch)) return perform();
    if (index === operationIndex && isAfterEffect) await perform();
    throw new CloudError({ code: 'networkFailure' });
  };
  const { setItem } = device.storage;
  const { interceptCall } = device.cloud;
  device.cloud.interceptCall = (_name, perform) => intercept(perform);
  device.storage.setItem = (key, value) => intercept(() => setItem(key, value));
  await device.engine.sync();
  device.cloud.interceptCall = interceptCall;
  device.storage.setItem = setItem;
  if (shouldRelaunch) await device.relaunch();
}

/** A later pull repairs a wrongly acknowledged upload, so the final state cannot reveal one. */
async function syncAndCheckPending(device: SyncDevice) {
  await device.engine.sync();
  if (device.status.problem === null) expect(listPendingEntries(device.store)).toEqual([]);
}

function listVersions(device: SyncDevice) {
  const pairs = ['measurements', 'photos'].flatMap((name) =>
    device.store.listEntries(name).map(({ record }) => [`${name}/${record.id}`, record]),
  );
  return Object.fromEntries(pairs);
}

/** The model: of all versions that any device has written, the latest, then the greatest text. */
function selectLatest(versions) {
  const toSortKey = (version) => `${version.updatedAt}${JSON.stringify(version)}`;
  return versions.reduce((latest, other) =>
    toSortKey(other) > toSortKey(latest) ? other : latest,
  );
}

async function simulate(steps, maxPageSize: number, maxBatchSize: number) {
  const { server, phone, tablet } = await createSyncedPair();
  const devices = [phone, tablet, await restoreDevice(server)];
  Object.assign(server, { maxPageSize, maxBatchSize });
  const writtenVersions = {};
  const recordWrite = async (device: SyncDevice, key: string, write: Promise<void>) => {
    await write;
    const version = listVersions(device)[key];
    if (version) (writtenVersions[key] ??= []).push(version);
  };

  const actions = {
    saveWeight: (device, { id, value }) =>
      recordWrite(device, `measurements/${id}`, saveWeight(device, value, id)),
    savePhoto: (device, { id }) => recordWrite(device, `photos/${id}`, savePhoto(device, id)),
    // Like `deletePhoto`, this deletes the record, then the file unless a record refers to it.
    async delete(device, { id, collection }) {
      const write = device.store.deleteRecords(collection, [id]);
      await recordWrite(device, `${collection}/${id}`, write);
      const isReferenced = device.collections.photos.some((photo) => photo.id === id);
      if (collection === 'photos' && !isReferenced) device.files.delete(`${id}.jpg`);
    },
    shiftClock: (device, { offsetMs }) => (device.time += offsetMs),
    toggleNetwork: (device) => (device.cloud.isOnline = !device.cloud.isOnline),
    disturbServer(_device, { shouldExpireTokens }) {
      if (shouldExpireTokens) server.expireTokens(FIRST_ACCOUNT.accountId);
      else server.failingNames.add(server.listRecords(FIRST_ACCOUNT.accountId).at(-1).name);
    },
    sync: syncAndCheckPending,
    // The sync stays in flight during the following steps.
    async startSync(device, { tickCount }) {
      void device.engine.sync();
      for (let tick = 0; tick < tickCount; tick += 1) await Promise.resolve();
    },
    // Uploads a record while the same device, or another one that syncs, writes the same id.
    async raceUpload(device, { write, isAfterEffect }) {
      const writer = devices[write.deviceIndex];
      const { interceptCall } = device.cloud;
      await actions[write.kind](device, { ...write, value: 59 });
      (isAfterEffect ? runDuringCall : runBeforeCall)(device, 'pushRecords', async () => {
        await actions[write.kind](writer, write);
        if (writer !== device) await writer.engine.sync();
      });
      await syncAndCheckPending(device);
      device.cloud.interceptCall = interceptCall;
    },
    interruptSync: (device, { interruption }) => interruptSync(device, interruption),
  };
  for (const { kind, deviceIndex, ...fields } of steps)
    await actions[kind](devices[deviceIndex], fields);

  for (const device of devices) device.cloud.isOnline = true;
  await syncInOrder(...devices, ...devices);
  return { server, devices, writtenVersions };
}

it('ends with the latest version of each id on three devices, tombstones included', async () => {
  const steps = fc.array(step, { minLength: 10, maxLength: 50, size: 'max' });
  const limit = fc.constantFrom(1, 3, 200);
  const property = fc.asyncProperty(steps, limit, limit, async (...parameters) => {
    const { server, devices, writtenVersions } = await simulate(...parameters);
    const expectedVersions = Object.fromEntries(
      Object.entries(writtenVersions).map(([key, versions]) => [key, selectLatest(versions)]),
    );
    const expectedFileNames = Object.values(expectedVersions)
      .flatMap((version) => version.localFileName ?? [])
      .sort();
    const cloudAssets = server.listRecords(FIRST_ACCOUNT.accountId).filter(({ asset }) => asset);
    expect(cloudAssets).toHaveLength(expectedFileNames.length);
    for (const device of devices) {
      expect(listVersions(device)).toEqual(expectedVersions);
      expect(device.status).toMatchObject({ problem: null, decision: null });
      expect([...device.files.keys()].sort()).toEqual(expectedFileNames);
    }
  });
  await fc.assert(property, { numRuns: 1000, seed: 20270110 });
}, 180_000);
