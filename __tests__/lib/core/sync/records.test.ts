import { StandInCloudServer } from '@/dev/standIns/cloudServer';
import { SyncDevice } from '@/dev/standIns/syncDevice';
import { listPendingEntries } from '@/lib/core/sync/push';

import {
  completeOnboarding,
  createSyncedPair,
  createSyncedPhone,
  FIRST_ACCOUNT,
  listWeightValues,
  restoreDevice,
  runBeforeCall,
  runDuringCall,
  saveWeight,
  syncInOrder,
} from './devices';

const { accountId } = FIRST_ACCOUNT;

/** Takes `device` offline once it has made `callCount` calls named `callName`. */
function disconnectAfter(device: SyncDevice, callName: string, callCount: number) {
  let count = 0;
  device.cloud.interceptCall = async (name, perform) => {
    if (name === callName && (count += 1) === callCount + 1) device.cloud.isOnline = false;
    return perform();
  };
}

describe('merging', () => {
  it('keeps the later edit, whichever device uploads last', async () => {
    const { phone, tablet } = await createSyncedPair();
    await saveWeight(phone, 70);
    tablet.time += 1000;
    await saveWeight(tablet, 71);
    await syncInOrder(tablet, phone, tablet);
    expect([listWeightValues(phone), listWeightValues(tablet)]).toEqual([[71], [71]]);
  });

  it('picks the same winner on both devices for equal timestamps', async () => {
    const { phone, tablet } = await createSyncedPair();
    await saveWeight(phone, 70);
    await saveWeight(tablet, 71);
    await syncInOrder(phone, tablet, phone);
    expect([listWeightValues(phone), listWeightValues(tablet)]).toEqual([[71], [71]]);
  });

  it('accepts an edit from a device whose clock is behind', async () => {
    const { phone, tablet } = await createSyncedPair();
    await saveWeight(phone, 70);
    await syncInOrder(phone, tablet);
    tablet.time -= 86_400_000;
    await saveWeight(tablet, 69);
    await syncInOrder(tablet, phone);
    expect(listWeightValues(phone)).toEqual([69]);
  });

  it('leaves no content of a deleted record in iCloud', async () => {
    const { server, phone } = await createSyncedPhone();
    await saveWeight(phone, 70);
    await phone.engine.sync();
    await phone.store.deleteRecords('measurements', ['weight-1']);
    await phone.engine.sync();
    expect(JSON.parse(server.listRecords(accountId).at(-1).payload).record).toEqual({
      id: 'weight-1',
      isDeleted: true,
      updatedAt: expect.any(Number),
    });
  });

  it('uploads an edit that is made during the upload of the same record', async () => {
    const { phone, tablet } = await createSyncedPair();
    await saveWeight(phone, 70);
    runDuringCall(phone, 'pushRecords', () => saveWeight(phone, 72));
    await syncInOrder(phone, tablet);
    expect(listWeightValues(tablet)).toEqual([72]);
  });

  it('does not overwrite a later edit that arrives between its pull and its push', async () => {
    const { phone, tablet } = await createSyncedPair();
    await saveWeight(phone, 70);
    tablet.time += 1000;
    await saveWeight(tablet, 71);
    runBeforeCall(phone, 'pushRecords', () => tablet.engine.sync());
    await syncInOrder(phone, tablet);
    expect([listWeightValues(phone), listWeightValues(tablet)]).toEqual([[71], [71]]);
  });

  it('does not publish the collections again when only sync state changes', async () => {
    const { phone } = await createSyncedPhone();
    await saveWeight(phone, 70);
    const { collections } = phone;
    await phone.engine.sync();
    expect(phone.collections).toBe(collections);
  });

  it('restores the records of a corrupt storage key from iCloud', async () => {
    const { phone } = await createSyncedPhone();
    await saveWeight(phone, 70);
    await phone.engine.sync();
    phone.storedItems.set('evenkeel/records/measurements/-1', '{"version":1,"da');
    await phone.relaunch();
    await phone.engine.sync();
    expect(listWeightValues(phone)).toEqual([70]);
  });
});

describe('a record from a newer version', () => {
  async function createPhoneBehindNewerRecord() {
    const { server, phone } = await createSyncedPhone();
    await saveWeight(phone, 70);
    await phone.engine.sync();
    const { name, changeTag } = server.listRecords(accountId).at(-1);
    server.pushRecords({
      accountId,
      records: [{ name, expectedTag: changeTag, payload: '{"version":2}' }],
    });
    await phone.engine.sync();
    return { server, phone };
  }

  it('asks for an update', async () => {
    const { phone } = await createPhoneBehindNewerRecord();
    expect(phone.status.problem).toBe('updateRequired');
  });

  it('is never overwritten', async () => {
    const { server, phone } = await createPhoneBehindNewerRecord();
    await saveWeight(phone, 75);
    await phone.engine.sync();
    expect(server.listRecords(accountId).at(-1).payload).toBe('{"version":2}');
  });

  it('is fetched again after a relaunch', async () => {
    const { server, phone } = await createPhoneBehindNewerRecord();
    const fetchRecords = jest.spyOn(server, 'fetchRecords');
    await phone.relaunch();
    await phone.engine.sync();
    expect(fetchRecords).toHaveBeenCalledWith(accountId, [expect.stringContaining('weight-1')]);
  });
});

describe('a long history', () => {
  it('transfers only the edited record after ten years', async () => {
    const { phone, tablet } = await createSyncedPair('tenYears');
    for (const { cloud } of [phone, tablet]) {
      Object.assign(cloud.transferCounts, { uploaded: 0, downloaded: 0 });
    }
    await saveWeight(phone, 70);
    await syncInOrder(phone, tablet);
    expect(phone.cloud.transferCounts).toMatchObject({ uploaded: 1, downloaded: 1 });
    expect(tablet.cloud.transferCounts).toMatchObject({ uploaded: 0, downloaded: 1 });
  });

  it('reports the progress of the first upload', async () => {
    const phone = await SyncDevice.launch(new StandInCloudServer());
    await completeOnboarding(phone, 'oneMonth');
    const totalCount = listPendingEntries(phone.store).length;
    const updates = [];
    phone.engine.status.subscribe(({ progress }) => updates.push(progress));
    await phone.engine.sync();
    expect(updates).toContainEqual({ stage: 'uploading', completedCount: 100, totalCount });
  });

  it('resumes the first upload without sending a record twice', async () => {
    const server = new StandInCloudServer();
    const phone = await SyncDevice.launch(server);
    await completeOnboarding(phone, 'oneYear');
    disconnectAfter(phone, 'pushRecords', 5);
    await phone.engine.sync();
    expect(phone.status.problem).toBe('offline');
    phone.cloud.isOnline = true;
    await phone.relaunch();
    await phone.engine.sync();
    expect(listPendingEntries(phone.store)).toEqual([]);
    expect(phone.cloud.transferCounts.uploaded).toBe(server.listRecords(accountId).length);
  });

  it('resumes a restore without downloading a page twice', async () => {
    const { server, phone } = await createSyncedPhone('oneYear');
    const tablet = await SyncDevice.launch(server);
    disconnectAfter(tablet, 'pullChanges', 3);
    await tablet.syncWithConsent();
    tablet.cloud.isOnline = true;
    await tablet.relaunch();
    await tablet.engine.sync();
    expect(tablet.collections).toEqual(phone.collections);
    expect(tablet.cloud.transferCounts.downloaded).toBe(server.listRecords(accountId).length);
  });

  it('stores no profile until a restore is complete', async () => {
    const { server } = await createSyncedPhone('oneYear');
    const tablet = await SyncDevice.launch(server);
    disconnectAfter(tablet, 'pullChanges', 3);
    await tablet.syncWithConsent();
    expect(tablet.collections.goals).toHaveLength(1);
    expect(tablet.collections.profiles).toEqual([]);
  });

  it('continues through pages that are smaller than requested', async () => {
    const { server, phone } = await createSyncedPhone('oneMonth');
    server.maxPageSize = 7;
    expect((await restoreDevice(server)).collections).toEqual(phone.collections);
  });
});
