import { StandInCloudServer } from '@/dev/standIns/cloudServer';
import { SyncDevice } from '@/dev/standIns/syncDevice';

import {
  completeOnboarding,
  createSyncedPhone,
  FIRST_ACCOUNT,
  listWeightValues,
  restoreDevice,
  runBeforeCall,
  saveWeight,
  SECOND_ACCOUNT,
  syncInOrder,
} from './devices';

describe('another iCloud account', () => {
  it('receives nothing until the user agrees', async () => {
    const { server, phone } = await createSyncedPhone();
    phone.cloud.setAccount(SECOND_ACCOUNT);
    await phone.engine.sync();
    expect(phone.status.decision?.kind).toBe('accountChanged');
    expect(server.listRecords(SECOND_ACCOUNT.accountId)).toEqual([]);
  });

  it('receives nothing when it signs in during a sync', async () => {
    const { server, phone } = await createSyncedPhone();
    await saveWeight(phone, 70);
    runBeforeCall(phone, 'pushRecords', () => phone.cloud.setAccount(SECOND_ACCOUNT));
    await phone.engine.sync();
    expect(phone.status.decision?.kind).toBe('accountChanged');
    expect(server.listRecords(SECOND_ACCOUNT.accountId)).toEqual([]);
  });

  it('receives nothing when the stored link is lost', async () => {
    const { server, phone } = await createSyncedPhone();
    phone.storedItems.delete('evenkeel/device/syncLink');
    await phone.relaunch();
    phone.cloud.setAccount(SECOND_ACCOUNT);
    await phone.engine.sync();
    expect(server.listRecords(SECOND_ACCOUNT.accountId)).toEqual([]);
  });

  it('receives every record once the user agrees', async () => {
    const { server, phone } = await createSyncedPhone('oneMonth');
    phone.cloud.setAccount(SECOND_ACCOUNT);
    await phone.syncWithConsent();
    const { length } = server.listRecords(FIRST_ACCOUNT.accountId);
    expect(server.listRecords(SECOND_ACCOUNT.accountId)).toHaveLength(length);
  });

  it('is not covered by consent that was given for a different account', async () => {
    const { server, phone } = await createSyncedPhone();
    phone.cloud.setAccount(SECOND_ACCOUNT);
    await phone.engine.sync();
    phone.cloud.setAccount({ status: 'available', accountId: 'third-account' });
    await phone.engine.acceptDecision(phone.status.decision);
    await phone.engine.sync();
    expect(server.listRecords('third-account')).toEqual([]);
  });

  it('raises no question once the first account is back', async () => {
    const { phone } = await createSyncedPhone();
    phone.cloud.setAccount(SECOND_ACCOUNT);
    await phone.engine.sync();
    phone.cloud.setAccount(FIRST_ACCOUNT);
    await phone.engine.sync();
    expect(phone.status).toMatchObject({ decision: null, problem: null });
  });
});

describe('a fresh install', () => {
  it('creates no zone before onboarding', async () => {
    const server = new StandInCloudServer();
    await restoreDevice(server);
    expect(server.listRecords(FIRST_ACCOUNT.accountId)).toEqual([]);
  });

  it('offers the data in iCloud and downloads nothing unasked', async () => {
    const { server } = await createSyncedPhone();
    const tablet = await SyncDevice.launch(server);
    await tablet.engine.sync();
    expect(tablet.status.decision?.kind).toBe('existingData');
    expect(tablet.collections.goals).toEqual([]);
  });

  it('keeps the offer open while iCloud is busy', async () => {
    const { server } = await createSyncedPhone();
    const tablet = await SyncDevice.launch(server);
    await tablet.engine.sync();
    tablet.cloud.failNextCall('fetchRecords', { code: 'zoneBusy' });
    await tablet.engine.sync();
    expect(tablet.status.decision?.kind).toBe('existingData');
  });

  it('uploads nothing unasked after onboarding offline', async () => {
    const { server } = await createSyncedPhone();
    const tablet = await SyncDevice.launch(server);
    await completeOnboarding(tablet);
    await tablet.engine.sync();
    expect(tablet.cloud.transferCounts.uploaded).toBe(0);
  });

  it('keeps the profile from iCloud when its own data is combined with it', async () => {
    const { server, phone } = await createSyncedPhone();
    const { profiles } = phone.collections;
    const tablet = await SyncDevice.launch(server);
    tablet.time += 1000;
    await completeOnboarding(tablet, 'empty', '2027-02-01');
    await saveWeight(tablet, 71);
    await tablet.syncWithConsent();
    await phone.engine.sync();
    expect([phone.collections.profiles, tablet.collections.profiles]).toEqual([profiles, profiles]);
    expect(listWeightValues(phone)).toEqual([71]);
  });

  it('asks when another device creates the zone first', async () => {
    const server = new StandInCloudServer();
    const [phone, tablet] = [await SyncDevice.launch(server), await SyncDevice.launch(server)];
    await Promise.all([completeOnboarding(phone), completeOnboarding(tablet)]);
    runBeforeCall(tablet, 'createZone', () => phone.engine.sync());
    await tablet.engine.sync();
    expect(tablet.status.decision?.kind).toBe('existingData');
  });
});

describe('the switch', () => {
  it('stops every call while it is off', async () => {
    const { phone } = await createSyncedPhone();
    await phone.engine.setEnabled(false);
    const { calls } = phone.cloud.transferCounts;
    await saveWeight(phone, 70);
    await phone.engine.sync();
    expect(phone.cloud.transferCounts.calls).toBe(calls);
  });

  it('stops a running sync before its upload', async () => {
    const { server, phone } = await createSyncedPhone();
    await saveWeight(phone, 70);
    runBeforeCall(phone, 'pullChanges', () => phone.engine.setEnabled(false));
    await phone.engine.sync();
    expect(listWeightValues(await restoreDevice(server))).toEqual([]);
  });

  it('uploads the changes made while it was off', async () => {
    const { server, phone } = await createSyncedPhone();
    await phone.engine.setEnabled(false);
    await saveWeight(phone, 70);
    await phone.engine.setEnabled(true);
    await syncInOrder(phone);
    expect(listWeightValues(await restoreDevice(server))).toEqual([70]);
  });
});
