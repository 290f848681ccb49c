import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export type ImageSize = 'full' | 'thumbnail';

/** The progress photos in the app's private directory, addressed by a record's `localFileName`. */
export interface PhotoFiles {
  /** Returns the `file://` URI of `localFileName`, whether or not the file exists yet. */
  getUri(localFileName: string): string;
  hasFile(localFileName: string): Promise<boolean>;
  /** Resolves to a URI for an `Image`, or to null if the file is absent. Creates the thumbnail. */
  loadImageUri(localFileName: string, size: ImageSize): Promise<string | null>;
  /** Stores the pixels of `sourceUri`, without its metadata, as `localFileName`. */
  importImage(sourceUri: string, localFileName: string): Promise<void>;
  /** Calls `listener` when a file is added or removed, also by iCloud sync. */
  subscribe(listener: () => void): () => void;
  /** Deletes the file and its thumbnail. Succeeds if the file does not exist. */
  deleteFile(localFileName: string): Promise<void>;
  /** Deletes one file that the camera or the picker wrote. Succeeds if it does not exist. */
  deleteCachedCopy(uri: string): Promise<void>;
  deleteAllCachedCopies(): Promise<void>;
  /** Deletes every photo, thumbnail and cached copy. */
  deleteAllFiles(): Promise<void>;
}

const MAX_EDGE_PIXELS: Record<ImageSize, number> = { full: 2048, thumbnail: 512 };
const JPEG_QUALITY = 0.85;
/** Where expo-camera, expo-image-picker and expo-image-manipulator write their output. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function getDirectory(size: ImageSize): Directory {
  return new Directory(Paths.document, size === 'full' ? 'photos' : 'photoThumbnails');
}

function ensureDirectory(size: ImageSize): Directory {
  const directory = getDirectory(size);
  directory.create({ idempotent: true });
  return directory;
}

function getFile(localFileName: string, size: ImageSize): File {
  return new File(getDirectory(size), localFileName);
}

function listCacheDirectories(): Directory[] {
  return CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
}

function deleteEntries(entries: readonly (File | Directory)[]): void {
  for (const entry of entries) if (entry.exists) entry.delete();
}

/** Redraws `sourceUri` upright as a JPEG in the cache. A redrawn bitmap has no GPS or camera tags. */
async function encodeJpeg(sourceUri: string, maxEdgePixels: number): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Bitmaps are native memory, which the garbage collector would free late.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height));
    const resized = await context
      .resize({ width: Math.round(original.width * scale) })
      .renderAsync();
    nativeObjects.push(resized);
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(uri);
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

async function writeImage(sourceUri: string, localFileName: string, size: ImageSize) {
  const directory = ensureDirectory(size);
  const encodedFile = await encodeJpeg(sourceUri, MAX_EDGE_PIXELS[size]);
  try {
    await encodedFile.move(new File(directory, localFileName));
  } catch (error) {
    deleteEntries([encodedFile]);
    throw error;
  }
}

async function ensureThumbnail(localFileName: string): Promise<string | null> {
  const photo = getFile(localFileName, 'full');
  if (!photo.exists) return null;
  const thumbnail = getFile(localFileName, 'thumbnail');
  if (!thumbnail.exists) await writeImage(photo.uri, localFileName, 'thumbnail');
  return thumbnail.uri;
}

export function createDevicePhotoFiles(): PhotoFiles {
  // One task at a time bounds memory, and a deletion never runs while its thumbnail is being made.
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }
  const enqueueDeletion = (listEntries: () => (File | Directory)[]) =>
    enqueue(() => deleteEntries(listEntries()));

  return {
    getUri: (localFileName) => getFile(localFileName, 'full').uri,
    hasFile: async (localFileName) => getFile(localFileName, 'full').exists,
    async loadImageUri(localFileName, size) {
      const file = getFile(localFileName, size);
      if (file.exists) return file.uri;
      return size === 'thumbnail' ? enqueue(() => ensureThumbnail(localFileName)) : null;
    },
    importImage: (sourceUri, localFileName) =>
      enqueue(() => writeImage(sourceUri, localFileName, 'full')),
    subscribe(listener) {
      const subscription = ensureDirectory('full').watch(listener);
      return () => subscription.remove();
    },
    deleteFile: (localFileName) =>
      enqueueDeletion(() => [getFile(localFileName, 'thumbnail'), getFile(localFileName, 'full')]),
    deleteCachedCopy: (uri) => enqueueDeletion(() => [new File(uri)]),
    deleteAllCachedCopies: () => enqueueDeletion(listCacheDirectories),
    deleteAllFiles: () =>
      enqueueDeletion(() => [
        getDirectory('full'),
        getDirectory('thumbnail'),
        ...listCacheDirectories(),
      ]),
  };
}
