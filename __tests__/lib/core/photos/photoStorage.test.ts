import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { createStandInPhotoFiles } from '@/dev/standIns/photoFiles';
import { addPhoto, deleteLeftoverFiles, deletePhoto } from '@/lib/core/photos/photoStorage';
import { systemClock } from '@/lib/core/services/clock';
import { RecordStore } from '@/lib/core/store/recordStore';

const DATE = '2027-01-10';

async function launch(storage = createMemoryStorage()) {
  const store = new RecordStore(storage, systemClock);
  await store.load();
  const options = { storage, controls: new URLSearchParams() };
  const photoFiles = createStandInPhotoFiles(options, new Set());
  return { storage, store, photoFiles, createId: () => 'photo', initialErasureCount: 0 };
}

const listPhotos = ({ store }) => store.state.getState().collections.photos;

/** Starts `operation` and resolves when it reaches `method`, which never returns. */
function interruptAt(target, method, operation) {
  return new Promise((resolve) => {
    jest.spyOn(target, method).mockImplementation(() => new Promise(() => resolve()));
    void operation();
  });
}

async function relaunchAndClean({ storage }) {
  const phone = await launch(storage);
  await deleteLeftoverFiles(phone);
  return phone;
}

test('a failed file write leaves no record', async () => {
  const phone = await launch();
  jest.spyOn(phone.photoFiles, 'importImage').mockRejectedValue(new Error('disk full'));
  await expect(addPhoto(phone, 'source', DATE)).rejects.toThrow('disk full');
  expect(listPhotos(phone)).toEqual([]);
});

test('a failed record write leaves no file', async () => {
  const phone = await launch();
  jest.spyOn(phone.store, 'saveRecord').mockRejectedValue(new Error('disk full'));
  await expect(addPhoto(phone, 'source', DATE)).rejects.toThrow('disk full');
  expect(await phone.photoFiles.hasFile('photo.jpg')).toBe(false);
});

test('cleanup deletes the file of an addition interrupted before its record', async () => {
  const phone = await launch();
  await interruptAt(phone.store, 'saveRecord', () => addPhoto(phone, 'source', DATE));
  expect(await (await relaunchAndClean(phone)).photoFiles.hasFile('photo.jpg')).toBe(false);
});

test('cleanup deletes the file of a deletion interrupted after its record', async () => {
  const phone = await launch();
  await addPhoto(phone, 'source', DATE);
  await interruptAt(phone.photoFiles, 'deleteFile', () => deletePhoto(phone, listPhotos(phone)[0]));
  expect(await (await relaunchAndClean(phone)).photoFiles.hasFile('photo.jpg')).toBe(false);
});

test('cleanup keeps the file of a deletion interrupted before its record', async () => {
  const phone = await launch();
  await addPhoto(phone, 'source', DATE);
  await interruptAt(phone.store, 'deleteRecords', () => deletePhoto(phone, listPhotos(phone)[0]));
  expect(await (await relaunchAndClean(phone)).photoFiles.hasFile('photo.jpg')).toBe(true);
});

test('cleanup keeps a file whose record is merely absent', async () => {
  const phone = await launch();
  await phone.photoFiles.importImage('source', 'restored.jpg');
  await deleteLeftoverFiles(phone);
  expect(await phone.photoFiles.hasFile('restored.jpg')).toBe(true);
});

test('cleanup deletes cached copies', async () => {
  const phone = await launch();
  phone.photoFiles.cachedUris.add('camera-copy');
  await deleteLeftoverFiles(phone);
  expect(phone.photoFiles.cachedUris.size).toBe(0);
});
