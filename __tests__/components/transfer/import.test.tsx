import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  readCollections,
  renderApp,
} from '@/__tests__/support/renderApp';

const CSV = 'Date,Weight (kg)\n2026-03-02,78.4\n2026-03-14,78.1\n';
const TYPED_WEIGHT = { id: 'typed', date: '2027-01-09', metric: 'weight', value: 71 };

/** Presses a control whose work starts after the next frame. */
async function pressAndWait(name) {
  await pressControl(name);
  await advanceTime(50);
}

async function chooseFile(text, fileFields = {}, options = {}) {
  const file = {
    name: 'weight.csv',
    byteCount: text.length,
    readText: async () => text,
    ...fileFields,
  };
  const services = { documents: { pickFile: (handleFile) => handleFile(file) } };
  const result = await renderApp({ path: '/import', services, ...options });
  await pressAndWait('Choose a CSV file');
  return result;
}

async function readValues(storage) {
  return (await readCollections(storage)).measurements.map(({ value }) => value);
}

test('the preview shows the range and a chart before anything is saved', async () => {
  const { storage } = await chooseFile(CSV);
  expect(screen.getByText('2 Mar 2026 to 14 Mar 2026')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /78\.4 kg.*78\.1 kg/ })).toBeOnTheScreen();
  expect(await readValues(storage)).toEqual([]);
});

test('the preview names a skipped row and its reason', async () => {
  await chooseFile(`${CSV}2026-03-20,784`);
  expect(screen.getByText('Outside the possible range')).toBeOnTheScreen();
  expect(screen.getByText('Row 4: “784”')).toBeOnTheScreen();
});

test('very different weights on one day raise a warning', async () => {
  await chooseFile(`${CSV}2026-03-14,55`);
  expect(screen.getByText('Is everyone in this file you?')).toBeOnTheScreen();
});

test('a free user saves the measurements', async () => {
  const { storage } = await chooseFile(CSV);
  await pressAndWait('Import 2 measurements');
  expect(await readValues(storage)).toEqual([78.4, 78.1]);
});

test('the person, the unit and the date order are asked in turn', async () => {
  const { storage } = await chooseFile('Date,User,Weight\n02/03/2026,Ana,78\n02/03/2026,Ben,90');
  await pressAndWait('Ana');
  await pressAndWait(/Kilograms/);
  await pressAndWait(/3 Feb 2026/);
  await pressAndWait('Import 1 measurement');
  expect((await readCollections(storage)).measurements).toMatchObject([
    { date: '2026-02-03', value: 78 },
  ]);
});

test('a wrong answer can be changed', async () => {
  await chooseFile('Date,Weight\n2026-03-02,60');
  await pressAndWait(/Pounds/);
  await pressAndWait('Change my answers');
  expect(screen.getByRole('heading', { name: 'Which unit?' })).toBeOnTheScreen();
});

test('importing a file twice adds nothing', async () => {
  const { storage, unmount } = await chooseFile(CSV);
  await pressAndWait('Import 2 measurements');
  unmount();
  await chooseFile(CSV, {}, { demo: null, storage });
  expect(screen.getByText('2 are already in Evenkeel')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('undo removes only the imported measurements', async () => {
  const { storage } = await chooseFile(CSV, {}, { records: { measurements: [TYPED_WEIGHT] } });
  await pressAndWait('Import 2 measurements');
  await pressControl('Undo import');
  await pressControl('Remove');
  expect(await readValues(storage)).toEqual([71]);
});

test('an import can be undone after a relaunch', async () => {
  const { storage, unmount } = await chooseFile(CSV);
  await pressAndWait('Import 2 measurements');
  unmount();
  await renderApp({ path: '/import', demo: null, storage });
  await pressControl('Undo');
  await pressControl('Remove');
  expect(await readValues(storage)).toEqual([]);
});

test('reading a long file shows its progress', async () => {
  const renderFrame = jest.spyOn(global, 'requestAnimationFrame').mockImplementation(() => 0);
  await chooseFile(CSV + '2026-03-20,78\n'.repeat(5000));
  renderFrame.mock.lastCall[0]();
  await advanceTime(50);
  renderFrame.mockRestore();
  expect(screen.getByRole('progressbar', { name: 'Reading your file' })).toHaveAccessibilityValue({
    now: 20,
  });
});

test('saving shows its progress', async () => {
  const { storage } = await chooseFile(CSV);
  const { setItem } = storage;
  storage.setItem = jest.fn(() => new Promise(jest.fn())).mockImplementationOnce(setItem);
  await pressAndWait('Import 2 measurements');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('after a failed save, the rest can be imported', async () => {
  const { storage } = await chooseFile(CSV);
  const { setItem } = storage;
  storage.setItem = jest
    .fn(setItem)
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('No space'));
  await pressAndWait('Import 2 measurements');
  expect(screen.getByText('The import stopped')).toBeOnTheScreen();
  await pressAndWait('Import 1 measurement');
  expect(await readValues(storage)).toEqual([78.4, 78.1]);
});

test('a file over the limit is refused without being read', async () => {
  const readText = jest.fn();
  await chooseFile('', { byteCount: 50_000_000, readText });
  expect(screen.getByText(/over the 10 MB limit/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('a file that cannot be read gets a message', async () => {
  await chooseFile(CSV, { readText: () => Promise.reject(new Error('Not downloaded')) });
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});
