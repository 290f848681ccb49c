import { hasCloudErrorCode } from '@/lib/core/services/cloudError';

import { isLivePhoto } from './merge';
import type { RemoteVersion } from './payload';
import type { SyncRun } from './syncRun';
import { replacedFileNamesValue } from './syncState';

/** Stores the file names that merging `versions` may orphan, so an interruption leaves no file. */
export async function rememberReplacedFiles(run: SyncRun, versions: readonly RemoteVersion[]) {
  const ids = new Set(
    versions.filter(({ collection }) => collection === 'photos').map(({ record }) => record.id),
  );
  const fileNames = run.store.state
    .getState()
    .collections.photos.filter((photo) => ids.has(photo.id))
    .map((photo) => photo.localFileName);
  if (fileNames.length === 0) return;
  await run.store.updateDeviceValue(replacedFileNamesValue, (names) => [...names, ...fileNames]);
}

/** Deletes the files of photos that were deleted on another device. */
export async function deleteReplacedFiles(run: SyncRun): Promise<void> {
  const fileNames = run.store.getDeviceValue(replacedFileNamesValue);
  if (fileNames.length === 0) return;
  for (const fileName of fileNames) {
    const { photos } = run.store.state.getState().collections;
    const isReferenced = photos.some((photo) => photo.localFileName === fileName);
    if (!isReferenced) await run.dependencies.photoFiles.deleteFile(fileName);
  }
  await run.store.setDeviceValue(replacedFileNamesValue, []);
}

async function listMissingPhotos(run: SyncRun) {
  const missingPhotos = [];
  for (const { record, changeTag } of run.store.listEntries('photos')) {
    if (!isLivePhoto(record) || changeTag === null) continue;
    const hasFile = await run.dependencies.photoFiles.hasFile(record.localFileName);
    if (!hasFile) missingPhotos.push({ ...record, versionKey: `${record.id}/${changeTag}` });
  }
  return missingPhotos.sort((first, second) => second.date.localeCompare(first.date));
}

/**
 * Downloads the files that this phone lacks, newest first. `versionsWithoutAsset` collects the
 * record versions that have no file in iCloud, so that they are not requested again.
 */
export async function downloadMissingPhotos(run: SyncRun, versionsWithoutAsset: Set<string>) {
  const { photoFiles, store, reportError } = run.dependencies;
  const { link } = run;
  const photos = (await listMissingPhotos(run)).filter(
    ({ versionKey }) => !versionsWithoutAsset.has(versionKey),
  );
  for (const [index, { id, localFileName, versionKey }] of photos.entries()) {
    run.reportProgress({
      stage: 'downloadingPhotos',
      completedCount: index,
      totalCount: photos.length,
    });
    const name = await run.deriveRecordName(link, 'photos', id);
    const destinationUri = photoFiles.getUri(localFileName);
    try {
      await run.cloud.downloadAsset({ accountId: link.accountId, name, destinationUri });
    } catch (error) {
      if (!hasCloudErrorCode(error, 'assetFileNotFound', 'unknownItem')) throw error;
      versionsWithoutAsset.add(versionKey);
      reportError('assetFileNotFound');
    }
    // The photo, or all data, can be deleted while its file is in flight.
    const isLive = store.state.getState().collections.photos.some((photo) => photo.id === id);
    if (run.isCancelled || !isLive) await photoFiles.deleteFile(localFileName);
  }
}
