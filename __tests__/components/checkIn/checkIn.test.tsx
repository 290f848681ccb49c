import { screen } from '@testing-library/react-native';

import {
  pressControl,
  readCollections,
  renderApp,
  TODAY,
  typeText,
} from '@/__tests__/support/renderApp';

const records = {
  checkIns: [{ id: TODAY, date: TODAY, mood: 2, sleepHours: 6, hunger: 3, fullness: 3 }],
};
const readCheckIns = async ({ storage }) => (await readCollections(storage)).checkIns;

test('a check-in stores its ratings and sleep in half hours', async () => {
  const app = await renderApp({ path: '/check-in' });
  for (const name of [/^Mood 4/, /^Hunger 2/, /^Fullness 3/]) await pressControl(name, 'radio');
  await pressControl('Increase Sleep last night');
  await pressControl('Save');
  expect(await readCheckIns(app)).toMatchObject([
    { date: TODAY, mood: 4, sleepHours: 7.5, hunger: 2, fullness: 3 },
  ]);
});

test('each missing rating gets a message', async () => {
  await renderApp({ path: '/check-in' });
  await pressControl('Save');
  expect(screen.getAllByText('Choose one.')).toHaveLength(3);
});

test('a second check-in on one day replaces the first', async () => {
  const app = await renderApp({ path: '/check-in', records });
  await pressControl(/^Mood 5/, 'radio');
  await pressControl('Save');
  expect(await readCheckIns(app)).toMatchObject([{ mood: 5, sleepHours: 6 }]);
});

test('backdating from Today keeps the check-in of today', async () => {
  const app = await renderApp({ path: '/check-in', records });
  await typeText('Date', '9 Jan 2027');
  await pressControl('Save');
  expect(await readCheckIns(app)).toHaveLength(2);
});

test('changing the date of a check-in from the history moves it', async () => {
  const app = await renderApp({ path: '/check-in-history', records });
  await pressControl(/Today · Low mood/);
  await typeText('Date', '9 Jan 2027');
  await pressControl('Save');
  expect(await readCheckIns(app)).toMatchObject([{ date: '2027-01-09' }]);
});

test('Undo restores both check-ins after one was moved onto the other', async () => {
  const earlier = { ...records.checkIns[0], id: '2027-01-09', date: '2027-01-09', mood: 5 };
  const checkIns = [earlier, ...records.checkIns];
  const app = await renderApp({ path: `/check-in?date=${TODAY}`, records: { checkIns } });
  await typeText('Date', '9 Jan 2027');
  await pressControl('Save');
  await pressControl('Undo');
  expect(await readCheckIns(app)).toMatchObject(checkIns);
});

test('a stepper button reports the new value to VoiceOver', async () => {
  await renderApp({ path: '/check-in' });
  await pressControl('Increase Sleep last night');
  expect(screen.getByLabelText('Increase Sleep last night')).toHaveAccessibilityValue({
    text: '7.5 hours',
  });
});
