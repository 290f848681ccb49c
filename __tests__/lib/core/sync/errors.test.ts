import { listPendingEntries } from '@/lib/core/sync/push';

import {
  completeOnboarding,
  createSyncedPair,
  createSyncedPhone,
  FIRST_ACCOUNT,
  listWeightValues,
  restoreDevice,
  savePhoto,
  saveWeight,
  syncInOrder,
} from './devices';

const { accountId } = FIRST_ACCOUNT;

describe.each([
  ['networkUnavailable', 'offline', false],
  ['networkFailure', 'offline', false],
  ['notAuthenticated', 'signedOut', false],
  ['managedAccountRestricted', 'restricted', false],
  ['accountTemporarilyUnavailable', 'accountUnavailable', false],
  ['quotaExceeded', 'storageFull', true],
  ['requestRateLimited', 'busy', true],
  ['serviceUnavailable', 'busy', true],
  ['zoneBusy', 'busy', true],
  ['badContainer', 'misconfigured', true],
  ['missingEntitlement', 'misconfigured', true],
  ['invalidArguments', 'misconfigured', true],
  ['serverRejectedRequest', 'misconfigured', true],
  ['permissionFailure', 'misconfigured', true],
  ['unknown', 'failed', true],
] as const)('a push that fails with %s', (code, problem, isReported) => {
  async function failPush() {
    const devices = await createSyncedPair();
    await saveWeight(devices.phone, 70);
    devices.phone.cloud.failNextCall('pushRecords', { code });
    await devices.phone.engine.sync();
    return devices;
  }

  it(`shows "${problem}" and is ${isReported ? 'reported' : 'not reported'}`, async () => {
    const { phone } = await failPush();
    expect(phone.status.problem).toBe(problem);
    expect(phone.reportedCodes).toEqual(isReported ? [code] : []);
  });

  it('is completed by the next sync', async () => {
    const { phone, tablet } = await failPush();
    await syncInOrder(phone, tablet);
    expect(listWeightValues(tablet)).toEqual([70]);
    expect(phone.status.problem).toBeNull();
  });
});

it.each([
  ['noAccount', 'signedOut'],
  ['restricted', 'restricted'],
  ['temporarilyUnavailable', 'accountUnavailable'],
  ['couldNotDetermine', 'failed'],
] as const)('keeps data local while the account status is %s', async (status, problem) => {
  const { phone } = await createSyncedPhone();
  phone.cloud.setAccount({ status });
  await saveWeight(phone, 70);
  await phone.engine.sync();
  expect(phone.status.problem).toBe(problem);
  expect(listPendingEntries(phone.store)).toHaveLength(1);
});

it('sends nothing before the delay that iCloud asks for has passed', async () => {
  const { phone } = await createSyncedPhone();
  phone.cloud.failNextCall('pullChanges', { code: 'requestRateLimited', retryAfterSeconds: 30 });
  await phone.engine.sync();
  const { calls } = phone.cloud.transferCounts;
  phone.time += 29_000;
  await phone.engine.sync();
  expect(phone.cloud.transferCounts.calls).toBe(calls);
});

it('halves a batch that exceeds the limit', async () => {
  const { server, phone } = await createSyncedPhone();
  server.maxBatchSize = 30;
  await completeOnboarding(phone, 'oneMonth');
  await phone.engine.sync();
  expect(listPendingEntries(phone.store)).toEqual([]);
});

it('halves a page that exceeds the limit', async () => {
  const { server, phone } = await createSyncedPhone();
  const pullChanges = jest.spyOn(server, 'pullChanges');
  phone.cloud.failNextCall('pullChanges', { code: 'limitExceeded' });
  await phone.engine.sync();
  expect(pullChanges).toHaveBeenCalledWith(accountId, expect.any(String), 100);
});

it('uploads the other records when one is too large', async () => {
  const { server, phone, tablet } = await createSyncedPair();
  server.maxPayloadLength = 500;
  const trigger = { id: 'long', label: 'x'.repeat(600), counterMove: '', isArchived: false };
  await phone.store.saveRecord('customTriggers', trigger);
  await saveWeight(phone, 70);
  await syncInOrder(phone, tablet);
  expect(listWeightValues(tablet)).toEqual([70]);
  expect(phone.status.problem).toBe('failed');
  expect(phone.reportedCodes).toEqual(['limitExceeded']);
});

it('keeps pulling records and photos while iCloud is full', async () => {
  const { server, phone, tablet } = await createSyncedPair();
  await savePhoto(tablet);
  await tablet.engine.sync();
  server.isFull = true;
  await saveWeight(phone, 70);
  await phone.engine.sync();
  expect(phone.status.problem).toBe('storageFull');
  expect(phone.files).toEqual(tablet.files);
});

it('pulls everything again and keeps local edits when the token has expired', async () => {
  const { server, phone, tablet } = await createSyncedPair();
  await saveWeight(tablet, 71, 'weight-2');
  await tablet.engine.sync();
  await saveWeight(phone, 70);
  server.expireTokens(accountId);
  await phone.engine.sync();
  expect(listWeightValues(phone)).toEqual([70, 71]);
  expect(phone.status.problem).toBeNull();
});

it('fetches a record again that failed within a page', async () => {
  const { server, phone } = await createSyncedPhone();
  await saveWeight(phone, 70);
  await phone.engine.sync();
  server.failingNames.add(server.listRecords(accountId).at(-1).name);
  expect(listWeightValues(await restoreDevice(server))).toEqual([70]);
});

it('reports a storage failure as a fixed code', async () => {
  const { phone } = await createSyncedPhone();
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Cannot write weight 70'));
  await phone.engine.sync();
  expect(phone.reportedCodes).toEqual(['localFailure']);
});

it('rebuilds the zone from every device after a keychain reset', async () => {
  const { server, phone, tablet } = await createSyncedPair();
  await saveWeight(tablet, 71);
  await savePhoto(tablet);
  await tablet.engine.sync();
  server.removeZone(accountId, 'encryptedDataReset');
  await syncInOrder(phone, tablet);
  const restored = await restoreDevice(server);
  expect(restored.collections).toEqual(tablet.collections);
  expect(restored.files).toEqual(tablet.files);
});

it('asks before uploading again after the data was removed in Settings', async () => {
  const { server, phone } = await createSyncedPhone();
  server.removeZone(accountId, 'userDeletedZone');
  await phone.engine.sync();
  expect(phone.status.decision?.kind).toBe('uploadAgain');
  expect(server.listRecords(accountId)).toEqual([]);
});
