import type { PhotoFiles } from '@/lib/core/services/photoFiles';

import type { StandInOptions } from './options';

const KEY_PREFIX = 'preview/photoFiles/';

/**
 * Keeps each photo in `storage` as a data URI; a file's URI is its storage key. `cachedUris` stands
 * for the cache that the camera and the picker write to.
 */
export function createStandInPhotoFiles(
  { storage, controls }: StandInOptions,
  cachedUris: Set<string>,
) {
  const scenario = controls.get('photoFiles');
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const getUri = (localFileName: string) => KEY_PREFIX + localFileName;
  const listKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

  const photoFiles: PhotoFiles = {
    getUri,
    hasFile: async (localFileName) => (await storage.getItem(getUri(localFileName))) !== null,
    async loadImageUri(localFileName) {
      if (scenario === 'unreadable') throw new Error('Injected image failure');
      return scenario === 'missing' ? null : storage.getItem(getUri(localFileName));
    },
    async importImage(sourceUri, localFileName) {
      if (scenario === 'full') throw new Error('Injected import failure');
      await storage.setItem(getUri(localFileName), sourceUri);
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async deleteFile(localFileName) {
      await storage.multiRemove([getUri(localFileName)]);
      notifyListeners();
    },
    deleteCachedCopy: async (uri) => void cachedUris.delete(uri),
    deleteAllCachedCopies: async () => cachedUris.clear(),
    async deleteAllFiles() {
      if (scenario === 'stalled') await new Promise(() => undefined);
      cachedUris.clear();
      await storage.multiRemove(await listKeys());
      notifyListeners();
    },
  };
  return { ...photoFiles, cachedUris };
}
