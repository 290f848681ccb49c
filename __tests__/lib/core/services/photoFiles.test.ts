import { createDevicePhotoFiles } from '@/lib/core/services/photoFiles';

/** Images by path. */
const mockFiles = new Map();

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    listPaths() {
      return [...mockFiles.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listPaths().length > 0;
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error('path does not exist');
      this.listPaths().forEach((path) => mockFiles.delete(path));
    }
    async move(destination) {
      if (destination.exists) throw new Error('destination exists');
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents', cache: 'cache' } };
});

jest.mock('expo-image-manipulator', () => {
  const createContext = ({ width, height }) => ({
    release() {},
    resize: (size) => createContext({ ...size, height: (height * size.width) / width }),
    renderAsync: async () => ({
      width,
      height,
      release() {},
      async saveAsync() {
        const uri = 'cache/ImageManipulator/output.jpg';
        mockFiles.set(uri, { width, height });
        return { uri };
      },
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: (uri) => createContext(mockFiles.get(uri)) },
  };
});

const SOURCE_URI = 'cache/ImagePicker/source.heic';

async function importImage(image = { width: 3024, height: 4032 }) {
  const photoFiles = createDevicePhotoFiles();
  mockFiles.clear();
  mockFiles.set(SOURCE_URI, image);
  await photoFiles.importImage(SOURCE_URI, 'a.jpg');
  return photoFiles;
}

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 4032, height: 3024 },
    { width: 2048, height: 1536 },
  ],
  [
    { width: 600, height: 800, gps: '51.5N' },
    { width: 600, height: 800 },
  ],
])('the image %j is re-encoded as %j', async (image, expectedImage) => {
  const photoFiles = await importImage(image);
  expect(mockFiles.get(photoFiles.getUri('a.jpg'))).toEqual(expectedImage);
});

test('concurrent requests share one thumbnail', async () => {
  const photoFiles = await importImage();
  const uris = await Promise.all([1, 2].map(() => photoFiles.loadImageUri('a.jpg', 'thumbnail')));
  expect(uris[0]).toBe(uris[1]);
  expect(mockFiles.get(uris[0])).toEqual({ width: 384, height: 512 });
});

test.each(['full', 'thumbnail'])('an absent file has no %s image', async (size) => {
  expect(await (await importImage()).loadImageUri('absent.jpg', size)).toBeNull();
});

test('a failed move leaves no encoded copy in the cache', async () => {
  const photoFiles = await importImage();
  await expect(photoFiles.importImage(SOURCE_URI, 'a.jpg')).rejects.toThrow('destination exists');
  expect([...mockFiles.keys()]).toEqual([SOURCE_URI, 'documents/photos/a.jpg']);
});

test('deleting a photo also deletes a thumbnail that is being made', async () => {
  const photoFiles = await importImage();
  await Promise.all([
    photoFiles.loadImageUri('a.jpg', 'thumbnail'),
    photoFiles.deleteFile('a.jpg'),
  ]);
  expect([...mockFiles.keys()]).toEqual([SOURCE_URI]);
});

test('deleting all files removes photos, thumbnails and every cached copy, repeatably', async () => {
  const photoFiles = await importImage();
  await photoFiles.loadImageUri('a.jpg', 'thumbnail');
  for (const path of ['cache/Camera/a.jpg', 'cache/ImageManipulator/a.jpg', 'cache/font.ttf']) {
    mockFiles.set(path, {});
  }
  await photoFiles.deleteAllFiles();
  await photoFiles.deleteAllFiles();
  expect([...mockFiles.keys()]).toEqual(['cache/font.ttf']);
});
