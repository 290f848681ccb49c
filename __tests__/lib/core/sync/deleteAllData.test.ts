import { SyncDevice } from '@/dev/standIns/syncDevice';
import { deleteAllData } from '@/lib/core/sync/deleteAllData';
import { isErasingValue, isSyncEnabledValue } from '@/lib/core/sync/syncState';

import {
  completeOnboarding,
  createSyncedPair,
  createSyncedPhone,
  FIRST_ACCOUNT,
  listWeightValues,
  restoreDevice,
  runBeforeCall,
  runDuringCall,
  savePhoto,
  saveWeight,
  SECOND_ACCOUNT,
} from './devices';

const { accountId } = FIRST_ACCOUNT;

function eraseDevice(device: SyncDevice) {
  return deleteAllData(device.engine, [async () => device.files.clear()]);
}

async function eraseAndSync(device: SyncDevice) {
  await eraseDevice(device);
  await device.engine.sync();
}

describe('on the deleting phone', () => {
  it('leaves nothing in storage or in iCloud', async () => {
    const { server, phone } = await createSyncedPhone('oneMonth');
    await eraseAndSync(phone);
    expect(server.listRecords(accountId)).toEqual([]);
    expect(phone.store.state.getState().deviceValues).toEqual({
      isErasing: false,
      pendingCloudDeletions: [],
    });
    expect(phone.storedItems.size).toBe(2);
  });

  it('wipes the phone offline and deletes the zone after a relaunch online', async () => {
    const { server, phone } = await createSyncedPhone('oneMonth');
    phone.cloud.isOnline = false;
    await eraseAndSync(phone);
    expect(listWeightValues(phone)).toEqual([]);
    phone.cloud.isOnline = true;
    await phone.relaunch();
    await phone.engine.sync();
    expect(server.listRecords(accountId)).toEqual([]);
    expect(phone.status.decision).toBeNull();
  });

  it('deletes the zone while sync is off, and leaves sync off', async () => {
    const { server, phone } = await createSyncedPhone();
    await phone.engine.setEnabled(false);
    await eraseAndSync(phone);
    expect(server.listRecords(accountId)).toEqual([]);
    expect(phone.store.getDeviceValue(isSyncEnabledValue)).toBe(false);
  });

  it('deletes iCloud data that the phone found and declined', async () => {
    const { server } = await createSyncedPhone();
    const tablet = await SyncDevice.launch(server);
    await tablet.engine.sync();
    await tablet.engine.declineDecision(tablet.status.decision);
    await eraseAndSync(tablet);
    expect(server.listRecords(accountId)).toEqual([]);
  });

  it('deletes only from the linked account, once that is signed in again', async () => {
    const { server, phone } = await createSyncedPhone();
    const otherPhone = await SyncDevice.launch(server);
    otherPhone.cloud.setAccount(SECOND_ACCOUNT);
    await completeOnboarding(otherPhone);
    await otherPhone.engine.sync();
    phone.cloud.setAccount(SECOND_ACCOUNT);
    await eraseAndSync(phone);
    phone.cloud.setAccount(FIRST_ACCOUNT);
    await phone.engine.sync();
    expect(server.listRecords(SECOND_ACCOUNT.accountId)).not.toEqual([]);
    expect(server.listRecords(accountId)).toEqual([]);
  });

  it('leaves a later generation in place', async () => {
    const { server, phone, tablet } = await createSyncedPair();
    phone.cloud.isOnline = false;
    await eraseAndSync(phone);
    await eraseAndSync(tablet);
    await completeOnboarding(tablet);
    await saveWeight(tablet, 71);
    await tablet.engine.sync();
    phone.cloud.isOnline = true;
    await phone.engine.sync();
    expect(listWeightValues(await restoreDevice(server))).toEqual([71]);
  });

  it('keeps what the user enters before the deletion reaches iCloud', async () => {
    const { server, phone } = await createSyncedPhone('oneMonth');
    phone.cloud.isOnline = false;
    await eraseAndSync(phone);
    await completeOnboarding(phone);
    await saveWeight(phone, 71);
    phone.cloud.isOnline = true;
    await phone.engine.sync();
    expect(listWeightValues(await restoreDevice(server))).toEqual([71]);
  });

  it('stores nothing from a pull that was in flight', async () => {
    const { phone, tablet } = await createSyncedPair();
    await saveWeight(tablet, 71);
    await tablet.engine.sync();
    runDuringCall(phone, 'pullChanges', () => eraseDevice(phone));
    await phone.engine.sync();
    expect(listWeightValues(phone)).toEqual([]);
  });

  it('keeps no photo from a download that was in flight', async () => {
    const { phone, tablet } = await createSyncedPair();
    await savePhoto(tablet);
    await tablet.engine.sync();
    runBeforeCall(phone, 'downloadAsset', () => eraseDevice(phone));
    await phone.engine.sync();
    expect(phone.files.size).toBe(0);
  });

  it('runs every task and stays marked as erasing when one fails', async () => {
    const { phone } = await createSyncedPhone();
    const lastTask = jest.fn(async () => undefined);
    const failingTask = () => Promise.reject(new Error('Keychain is locked'));
    await expect(deleteAllData(phone.engine, [failingTask, lastTask])).rejects.toThrow('Keychain');
    expect(lastTask).toHaveBeenCalled();
    expect(phone.store.getDeviceValue(isErasingValue)).toBe(true);
  });
});

describe('on a second device', () => {
  it('asks instead of uploading the old data', async () => {
    const { server, phone, tablet } = await createSyncedPair();
    await eraseAndSync(phone);
    await saveWeight(tablet, 71);
    await tablet.engine.sync();
    expect(tablet.status.decision?.kind).toBe('deletedElsewhere');
    expect(server.listRecords(accountId)).toEqual([]);
  });

  it('uploads nothing into a generation that replaces its own during a sync', async () => {
    const { server, phone, tablet } = await createSyncedPair();
    await saveWeight(tablet, 71);
    runBeforeCall(tablet, 'pushRecords', async () => {
      await eraseAndSync(phone);
      await completeOnboarding(phone);
      await phone.engine.sync();
    });
    await tablet.engine.sync();
    expect(tablet.status.decision?.kind).toBe('deletedElsewhere');
    expect(JSON.stringify(server.listRecords(accountId))).not.toContain('weight-1');
  });

  it('keeps its data with sync off, and asks again when sync is turned on', async () => {
    const { server, phone, tablet } = await createSyncedPair('oneMonth');
    await eraseAndSync(phone);
    await tablet.engine.sync();
    await tablet.engine.declineDecision(tablet.status.decision);
    await tablet.engine.setEnabled(true);
    await tablet.engine.sync();
    expect(listWeightValues(tablet)).not.toEqual([]);
    expect(tablet.status.decision?.kind).toBe('uploadAgain');
    expect(server.listRecords(accountId)).toEqual([]);
  });
});
