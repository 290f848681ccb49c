import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  advanceTime,
  pressControl,
  readCollections,
  typeText,
} from '@/__tests__/support/renderApp';
import { RecordStore } from '@/lib/core/store/recordStore';

import { listImageUris, renderPhotos } from './photoFixtures';

async function openViewer(options) {
  const app = await renderPhotos(options);
  await pressControl(/Photo from 1 Sep/);
  return app;
}

async function readSeptemberPhoto(storage) {
  return (await readCollections(storage)).photos.find(({ id }) => id === 'september');
}

afterEach(() => jest.restoreAllMocks());

test('the viewer shows the note and the nearest weight with its date', async () => {
  const measurements = [{ id: 'weight', date: '2026-09-03', metric: 'weight', value: 72.4 }];
  await openViewer({ records: { measurements } });
  expect(screen.getByText('Old jeans fit')).toBeVisible();
  expect(screen.getByText('72.4 kg on Thu 3 Sep')).toBeVisible();
});

test('the arrows step through the photos and stop at the end', async () => {
  await openViewer();
  await pressControl('Later photo');
  expect(screen.getByRole('heading', { name: '9 Jan 2027' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Later photo' })).toBeDisabled();
});

test('swiping selects the photo of the new page', async () => {
  await openViewer();
  const size = Dimensions.get('window');
  fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: size, layoutMeasurement: size },
  });
  expect(screen.getByRole('heading', { name: '12 Jun 2026' })).toBeVisible();
});

test.each([
  [' Felt strong ', 'Felt strong'],
  ['', null],
])('the note %j is stored as %j', async (text, note) => {
  const { storage } = await openViewer();
  await pressControl('Edit');
  await typeText('Note', text);
  await pressControl('Save');
  expect(await readSeptemberPhoto(storage)).toMatchObject({ note });
});

test('a note over the limit is blocked', async () => {
  await openViewer();
  await pressControl('Edit');
  await typeText('Note', 'a'.repeat(281));
  await pressControl('Save');
  expect(screen.getByText(/Keep it to 280 characters/)).toBeVisible();
});

test('the viewer stays on a photo whose new date changes the order', async () => {
  await openViewer();
  await pressControl('Edit');
  await typeText('Date', '5 Mar 2026');
  await pressControl('Save');
  expect(screen.getByRole('heading', { name: '5 Mar 2026' })).toBeVisible();
  expect(listImageUris()[0]).toBe('september');
});

test('deleting removes the record and the file, and returns to the grid', async () => {
  const { services, storage } = await openViewer();
  await pressControl('Delete photo');
  await pressControl('Delete');
  expect(listImageUris()).toEqual(['january', 'june']);
  expect(await readSeptemberPhoto(storage)).toBeUndefined();
  expect(await services.photoFiles.hasFile('september.jpg')).toBe(false);
});

test('cancelling the deletion keeps the photo', async () => {
  const { storage } = await openViewer();
  await pressControl('Delete photo');
  await pressControl('Cancel');
  expect(await readSeptemberPhoto(storage)).toBeDefined();
});

test.each(['view', 'edit'])('/photos/%s reports a deletion by another device', async (route) => {
  const loadSpy = jest.spyOn(RecordStore.prototype, 'load');
  await renderPhotos({ path: `/photos/${route}?id=september` });
  await act(() => loadSpy.mock.contexts.at(-1).deleteRecords('photos', ['september']));
  await advanceTime();
  expect(screen.getByText('This photo was deleted')).toBeVisible();
  await pressControl('Show all photos');
  expect(listImageUris()).toEqual(['january', 'june']);
});
