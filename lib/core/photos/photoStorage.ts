import { z } from 'zod';

import type { LocalDate } from '@/lib/core/model/localDate';
import type { ProgressPhoto } from '@/lib/core/model/records';
import type { PhotoFiles } from '@/lib/core/services/photoFiles';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import type { RecordStore } from '@/lib/core/store/recordStore';

/** A photo is a record and a file, which cannot be written in one transaction. */
export type PhotoStorage = {
  store: RecordStore;
  photoFiles: PhotoFiles;
  createId(): string;
  /** The store's `erasureCount` when the screen opened. An import can outlast its screen. */
  initialErasureCount: number;
};

/**
 * The files whose record is being created or deleted. Cleanup deletes only these, never every
 * unreferenced file: the record of such a file may be unreadable or not yet restored.
 */
const pendingFileNamesValue = defineDeviceValue('pendingPhotoFileNames', z.array(z.string()), []);

function markPending({ store }: PhotoStorage, fileName: string): Promise<void> {
  return store.updateDeviceValue(pendingFileNamesValue, (names) => [...names, fileName]);
}

/** Deletes `fileName` unless a record refers to it, then removes its pending mark. */
async function settleFile({ store, photoFiles }: PhotoStorage, fileName: string): Promise<void> {
  const { photos } = store.state.getState().collections;
  const isReferenced = photos.some((photo) => photo.localFileName === fileName);
  if (!isReferenced) await photoFiles.deleteFile(fileName);
  await store.updateDeviceValue(pendingFileNamesValue, (names) =>
    names.filter((name) => name !== fileName),
  );
}

/** Writes the file before the record, so that sync never uploads a record without its file. */
export async function addPhoto(storage: PhotoStorage, sourceUri: string, date: LocalDate) {
  const id = storage.createId();
  const localFileName = `${id}.jpg`;
  await markPending(storage, localFileName);
  try {
    await storage.photoFiles.importImage(sourceUri, localFileName);
    if (storage.store.erasureCount !== storage.initialErasureCount) {
      throw new Error('The store was erased during the import');
    }
    await storage.store.saveRecord('photos', { id, date, localFileName, note: null });
  } finally {
    await settleFile(storage, localFileName);
  }
}

export async function deletePhoto(storage: PhotoStorage, photo: ProgressPhoto): Promise<void> {
  await markPending(storage, photo.localFileName);
  await storage.store.deleteRecords('photos', [photo.id]);
  await settleFile(storage, photo.localFileName);
}

/** Deletes what an interrupted addition or deletion left. No addition may be in progress. */
export async function deleteLeftoverFiles(storage: PhotoStorage): Promise<void> {
  const fileNames = storage.store.getDeviceValue(pendingFileNamesValue);
  await storage.photoFiles.deleteAllCachedCopies();
  for (const fileName of fileNames) await settleFile(storage, fileName);
}
