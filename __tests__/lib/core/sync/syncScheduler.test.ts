import { listPendingEntries } from '@/lib/core/sync/push';
import { startSyncScheduler } from '@/lib/core/sync/syncScheduler';

import { createSyncedPhone, FIRST_ACCOUNT, runBeforeCall, saveWeight } from './devices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startScheduledPhone() {
  const { server, phone } = await createSyncedPhone();
  const getAccount = jest.spyOn(phone.cloud, 'getAccount');
  const stopScheduler = startSyncScheduler(phone.engine);
  const advanceTime = (durationMs: number) => {
    phone.time += durationMs;
    return jest.advanceTimersByTimeAsync(durationMs);
  };
  await advanceTime(0);
  const countRuns = () => getAccount.mock.calls.length;
  return { server, phone, stopScheduler, advanceTime, countRuns };
}

it('syncs once at launch and then stays idle', async () => {
  const { advanceTime, countRuns } = await startScheduledPhone();
  await advanceTime(3_600_000);
  expect(countRuns()).toBe(1);
});

it('uploads consecutive writes in one sync', async () => {
  const { phone, advanceTime, countRuns } = await startScheduledPhone();
  await saveWeight(phone, 70);
  await advanceTime(1000);
  await saveWeight(phone, 71, 'weight-2');
  await advanceTime(2000);
  expect(listPendingEntries(phone.store)).toEqual([]);
  expect(countRuns()).toBe(2);
});

it('syncs when the account changes', async () => {
  const { phone, advanceTime, countRuns } = await startScheduledPhone();
  phone.cloud.setAccount(FIRST_ACCOUNT);
  await advanceTime(0);
  expect(countRuns()).toBe(2);
});

it('doubles the delay after each failed retry', async () => {
  const { phone, advanceTime, countRuns } = await startScheduledPhone();
  phone.cloud.isOnline = false;
  await phone.engine.sync();
  await advanceTime(5000 + 10_000 + 19_999);
  expect(countRuns()).toBe(4);
  await advanceTime(1);
  expect(countRuns()).toBe(5);
});

it('retries after the delay that iCloud asks for', async () => {
  const { phone, advanceTime } = await startScheduledPhone();
  phone.cloud.failNextCall('pullChanges', { code: 'zoneBusy', retryAfterSeconds: 60 });
  await phone.engine.sync();
  await advanceTime(5000);
  expect(phone.status.problem).toBe('busy');
  await advanceTime(55_000);
  expect(phone.status.problem).toBeNull();
});

it('sets no retry while iCloud is full', async () => {
  const { server, phone, advanceTime, countRuns } = await startScheduledPhone();
  server.isFull = true;
  await saveWeight(phone, 70);
  await advanceTime(3_600_000);
  expect(countRuns()).toBe(2);
});

it('syncs no more once it is stopped', async () => {
  const { phone, stopScheduler, advanceTime, countRuns } = await startScheduledPhone();
  stopScheduler();
  await saveWeight(phone, 70);
  await advanceTime(10_000);
  expect(countRuns()).toBe(1);
});

it('cancels a running sync when it is stopped', async () => {
  const { phone, stopScheduler } = await startScheduledPhone();
  await saveWeight(phone, 70);
  runBeforeCall(phone, 'pullChanges', stopScheduler);
  await phone.engine.sync();
  expect(listPendingEntries(phone.store)).toHaveLength(1);
});
