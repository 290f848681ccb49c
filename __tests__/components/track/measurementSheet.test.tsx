import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDailyMeasurements } from '@/__tests__/support/records';
import {
  advanceTime,
  pressControl,
  readCollections,
  renderApp,
  TODAY,
  typeText,
} from '@/__tests__/support/renderApp';

const readMeasurements = async ({ storage }) => (await readCollections(storage)).measurements;

async function saveWeight(text) {
  await typeText('Weight', text);
  await pressControl('Save');
}

async function openSheetInPounds() {
  const app = await renderApp({ path: '/me' });
  await pressControl('Pounds', 'radio');
  await pressControl(/^Today/);
  await pressControl('Weigh in');
  return app;
}

function renderWithWeights(path, values) {
  return renderApp({ path, records: { measurements: createDailyMeasurements(values) } });
}

test('400 kg is blocked with the range, and the text stays', async () => {
  const app = await renderApp({ path: '/weigh-in' });
  await saveWeight('400');
  expect(screen.getByText('Enter a value from 30 to 350 kg.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('400');
  expect(await readMeasurements(app)).toEqual([]);
});

test.each([
  ['93.5.1', 'Use digits and at most one decimal point.'],
  ['', 'Enter a number.'],
])('"%s" gets a message', async (text, message) => {
  await renderApp({ path: '/weigh-in' });
  await saveWeight(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('400 lb is saved unrounded in kilograms', async () => {
  const app = await openSheetInPounds();
  await saveWeight('400');
  expect(await readMeasurements(app)).toMatchObject([{ value: 400 * 0.45359237 }]);
});

test('66 lb is blocked with the range in pounds', async () => {
  await openSheetInPounds();
  await saveWeight('66');
  expect(screen.getByText('Enter a value from 66.2 to 771.6 lb.')).toBeOnTheScreen();
});

test('a future date is rejected', async () => {
  await renderApp({ path: '/weigh-in' });
  await typeText('Date', '11 Jan 2027');
  await saveWeight('70');
  expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
});

test('the weight starts from the last one, and other metrics start empty and join the save', async () => {
  const measurements = [
    ...createDailyMeasurements([70.4, null]),
    ...createDailyMeasurements([82, null], 'waist'),
  ];
  const app = await renderApp({ path: '/weigh-in', records: { measurements } });
  await pressControl('Increase Weight');
  await pressControl('Add other measurements');
  await typeText('Body fat', '6,5');
  await pressControl('Save');
  const saved = (await readMeasurements(app)).filter(({ date }) => date === TODAY);
  expect(Object.fromEntries(saved.map(({ metric, value }) => [metric, value]))).toEqual({
    weight: 70.5,
    bodyFat: 6.5,
  });
});

test('editing only the date keeps the stored value', async () => {
  const value = 180 * 0.45359237;
  const app = await renderWithWeights('/track', [value]);
  await pressControl(/81.6 kg/);
  await typeText('Date', '5 Jan 2027');
  await pressControl('Save');
  expect(await readMeasurements(app)).toMatchObject([{ date: '2027-01-05', value }]);
});

test('a change of over 10% is saved only after one confirmation', async () => {
  const app = await renderWithWeights('/weigh-in', [70, null]);
  await saveWeight('78');
  expect(await readMeasurements(app)).toHaveLength(1);
  await pressControl('Yes, save');
  expect(await readMeasurements(app)).toHaveLength(2);
});

test('a large change after more than 30 days needs no confirmation', async () => {
  const app = await renderWithWeights('/weigh-in', [70, ...Array(31).fill(null)]);
  await saveWeight('78');
  expect(await readMeasurements(app)).toHaveLength(2);
});

test('a sheet opened before midnight saves to the date it shows', async () => {
  const app = await renderApp({ path: '/weigh-in', now: `${TODAY}T23:58` });
  await advanceTime(4 * 60_000);
  await saveWeight('70');
  expect(await readMeasurements(app)).toMatchObject([{ date: TODAY }]);
});

test('a failed write keeps the sheet and its value, and a retry saves once', async () => {
  const app = await renderApp({ path: '/weigh-in' });
  jest.spyOn(app.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await saveWeight('70.3');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
  await pressControl('Save');
  expect(await readMeasurements(app)).toMatchObject([{ value: 70.3 }]);
});

test('closing with typed text asks first', async () => {
  await renderApp({ path: '/weigh-in' });
  await typeText('Weight', '70');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('70');
});

test('Undo restores a deleted entry', async () => {
  const app = await renderWithWeights('/track', [70.4]);
  await pressControl(/70.4 kg/);
  await pressControl('Delete');
  expect(screen.getByText('No weights yet')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(await readMeasurements(app)).toMatchObject([{ value: 70.4 }]);
});

test('a weigh-in reminder leaves an open waist sheet and its text in place', async () => {
  await renderApp({ path: '/weigh-in?metric=waist' });
  await typeText('Waist', '82');
  await act(async () => router.navigate('/weigh-in'));
  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('82');
});
