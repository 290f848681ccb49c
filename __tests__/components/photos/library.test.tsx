import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  pressControl,
  readCollections,
  renderApp,
} from '@/__tests__/support/renderApp';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { createStandInPhotoFiles } from '@/dev/standIns/photoFiles';

import { listImageUris, navigate, PHOTOS, renderPhotos } from './photoFixtures';

test('each picked image is added on its capture date', async () => {
  const { storage } = await renderPhotos({ photos: [], controls: { libraryPhotos: '2' } });
  await pressControl('From library');
  const { photos } = await readCollections(storage);
  expect(photos.map(({ date }) => date)).toEqual(['2026-12-12', '2027-01-09']);
  expect(listImageUris()).toHaveLength(2);
});

test('cancelling the picker keeps the first-use screen', async () => {
  await renderPhotos({ photos: [], controls: { libraryPhotos: '0' } });
  await pressControl('From library');
  expect(screen.getByText('See what the scale misses')).toBeVisible();
  expect(screen.getByRole('button', { name: 'From library' })).toBeEnabled();
});

test.each(['working', 'full'])('no picker copy remains when storage is %s', async (photoFiles) => {
  const { services } = await renderPhotos({ controls: { libraryPhotos: '2', photoFiles } });
  await pressControl('From library');
  expect(services.photoFiles.cachedUris.size).toBe(0);
});

test('one failed image is reported and the others are added', async () => {
  const { services } = await renderPhotos({ photos: [], controls: { libraryPhotos: '3' } });
  jest.spyOn(services.photoFiles, 'importImage').mockRejectedValueOnce(new Error());
  await pressControl('From library');
  expect(screen.getByText('1 photo could not be added')).toBeVisible();
  expect(listImageUris()).toHaveLength(2);
});

test('a picker failure is explained', async () => {
  await renderPhotos({ controls: { libraryPhotos: 'error' } });
  await pressControl('From library');
  expect(screen.getByText(/needs a connection/)).toBeVisible();
});

test('a record that arrived before its file shows the photo once the file arrives', async () => {
  const { services } = await renderPhotos({ photos: [PHOTOS[0]], photosWithFile: [] });
  expect(screen.getByText('Not on this phone yet')).toBeVisible();
  await services.photoFiles.importImage('downloaded', 'june.jpg');
  await advanceTime();
  expect(listImageUris()).toEqual(['downloaded']);
});

test('an unreadable file has a placeholder', async () => {
  await renderPhotos({ photos: [PHOTOS[0]], controls: { photoFiles: 'unreadable' } });
  expect(screen.getByText('Cannot be shown')).toBeVisible();
});

test('an import that outlasts "Delete all data" stores nothing', async () => {
  let resolvePicker;
  const photoLibrary = { pickImages: () => new Promise((resolve) => (resolvePicker = resolve)) };
  const { storage } = await renderPhotos({ photos: [], services: { photoLibrary } });
  await pressControl('From library');
  await navigate(() => router.navigate('/delete-data'));
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  resolvePicker([{ uri: 'late-copy' }]);
  await advanceTime();
  expect((await storage.getAllKeys()).filter((key) => /photos\/|\.jpg$/.test(key))).toEqual([]);
});

test('a launch deletes the cached copy that a crash left, without opening Photos', async () => {
  const options = { storage: createMemoryStorage(), controls: new URLSearchParams() };
  const photoFiles = createStandInPhotoFiles(options, new Set(['picker-copy']));
  await renderApp({ services: { photoFiles } });
  expect(photoFiles.cachedUris.size).toBe(0);
});
