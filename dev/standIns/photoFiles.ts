import type { PhotoFiles } from '@/lib/core/services/photoFiles';
import type { KeyValueStorage } from '@/lib/core/services/storage';

const KEY_PREFIX = 'preview/photoFiles/';

/** Keeps each photo in `storage` as a data URI. A file's URI is its storage key. */
export function createStandInPhotoFiles(storage: KeyValueStorage, cachedUris: Set<string>) {
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const getUri = (localFileName: string) => KEY_PREFIX + localFileName;
  const listKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

  const photoFiles: PhotoFiles = {
    getUri,
    hasFile: async (localFileName) => (await storage.getItem(getUri(localFileName))) !== null,
    listFileNames: async () => (await listKeys()).map((key) => key.slice(KEY_PREFIX.length)),
    loadImageUri: (localFileName) => storage.getItem(getUri(localFileName)),
    async importImage(sourceUri, localFileName) {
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
      cachedUris.clear();
      await storage.multiRemove(await listKeys());
      notifyListeners();
    },
  };
  return { ...photoFiles, cachedUris };
}
