import {
  createSyncedPair,
  FIRST_ACCOUNT,
  restoreDevice,
  runBeforeCall,
  savePhoto,
  saveWeight,
  SECOND_ACCOUNT,
  syncInOrder,
} from './devices';

const EXPECTED_FILES = new Map([['photo-1.jpg', 'pixels of photo-1']]);

async function createPairWithPhoto() {
  const devices = await createSyncedPair();
  await savePhoto(devices.phone);
  await syncInOrder(devices.phone, devices.tablet);
  return devices;
}

async function createPairWithUndownloadedPhoto() {
  const devices = await createSyncedPair();
  await savePhoto(devices.phone);
  devices.tablet.cloud.failNextCall('downloadAsset', { code: 'networkFailure' });
  await syncInOrder(devices.phone, devices.tablet);
  return devices;
}

it('copies a photo file to the other device', async () => {
  const { tablet } = await createPairWithPhoto();
  expect(tablet.files).toEqual(EXPECTED_FILES);
});

it('retries an interrupted download', async () => {
  const { tablet } = await createPairWithUndownloadedPhoto();
  await tablet.engine.sync();
  expect(tablet.files).toEqual(EXPECTED_FILES);
});

it('removes a deleted photo from iCloud and from the other device', async () => {
  const { server, phone, tablet } = await createPairWithPhoto();
  await phone.store.deleteRecords('photos', ['photo-1']);
  await syncInOrder(phone, tablet);
  expect(tablet.files.size).toBe(0);
  expect(server.listRecords(FIRST_ACCOUNT.accountId).filter(({ asset }) => asset)).toEqual([]);
});

it('deletes the file after a relaunch when the first attempt failed', async () => {
  const { phone, tablet } = await createPairWithPhoto();
  await phone.store.deleteRecords('photos', ['photo-1']);
  jest.spyOn(tablet.engine.dependencies.photoFiles, 'deleteFile').mockRejectedValue(new Error());
  await syncInOrder(phone, tablet);
  await tablet.relaunch();
  await tablet.engine.sync();
  expect(tablet.files.size).toBe(0);
});

it('deletes the file of a pulled deletion when sync is turned off before the run ends', async () => {
  const { phone, tablet } = await createPairWithPhoto();
  await phone.store.deleteRecords('photos', ['photo-1']);
  await saveWeight(tablet, 70);
  runBeforeCall(tablet, 'pushRecords', () => tablet.engine.setEnabled(false));
  await syncInOrder(phone, tablet);
  expect(tablet.files.size).toBe(0);
});

it('uploads the file to a new zone that received the record without it', async () => {
  const { phone, tablet } = await createPairWithUndownloadedPhoto();
  for (const device of [tablet, phone]) {
    device.cloud.setAccount(SECOND_ACCOUNT);
    await device.syncWithConsent();
  }
  await tablet.engine.sync();
  expect(tablet.files).toEqual(EXPECTED_FILES);
});

it('keeps the asset when a device without the file edits the note', async () => {
  const { server, tablet } = await createPairWithUndownloadedPhoto();
  await tablet.store.patchRecord('photos', 'photo-1', { note: 'Week 4' });
  await tablet.engine.sync();
  expect((await restoreDevice(server)).files).toEqual(EXPECTED_FILES);
});

it('uploads the file again when a later edit outlives a deletion', async () => {
  const { server, phone, tablet } = await createPairWithPhoto();
  await phone.store.deleteRecords('photos', ['photo-1']);
  tablet.time += 1000;
  await tablet.store.patchRecord('photos', 'photo-1', { note: 'Week 4' });
  await syncInOrder(phone, tablet);
  expect((await restoreDevice(server)).files).toEqual(EXPECTED_FILES);
});

it('leaves no file when the photo is deleted during its download', async () => {
  const { tablet } = await createPairWithUndownloadedPhoto();
  runBeforeCall(tablet, 'downloadAsset', () => tablet.store.deleteRecords('photos', ['photo-1']));
  await tablet.engine.sync();
  expect(tablet.files.size).toBe(0);
});

it('continues with the other photos when a file disappears during its upload', async () => {
  const { phone, tablet } = await createSyncedPair();
  await savePhoto(phone, 'photo-0');
  await savePhoto(phone, 'photo-1');
  runBeforeCall(phone, 'pushRecords', () => phone.files.delete('photo-0.jpg'));
  await syncInOrder(phone, tablet);
  expect(tablet.files).toEqual(EXPECTED_FILES);
});

it('requests a missing asset once', async () => {
  const { server, phone, tablet } = await createSyncedPair();
  await savePhoto(phone);
  phone.files.clear();
  await phone.engine.sync();
  const getAsset = jest.spyOn(server, 'getAsset');
  await syncInOrder(tablet, tablet);
  expect(getAsset).toHaveBeenCalledTimes(1);
});
