import { screen } from '@testing-library/react-native';

import {
  pressControl,
  readCollections,
  renderApp,
  TODAY,
  typeText,
} from '@/__tests__/support/renderApp';

const WALK = { id: 'a1', date: TODAY, type: 'walk', workoutId: null, minutes: 30, steps: 3200 };

function openHistory(activities = [WALK]) {
  return renderApp({ path: '/activity', records: { activities } });
}

async function logWalk(minutes, steps = '') {
  const { storage } = await renderApp({ path: '/habits' });
  await pressControl('Log a walk');
  await typeText('Minutes', minutes);
  await typeText('Steps (optional)', steps);
  await pressControl('Save');
  return (await readCollections(storage)).activities;
}

test('a logged walk counts toward this week', async () => {
  await logWalk('35');
  expect(screen.getByText('115 minutes to the weekly guideline.')).toBeOnTheScreen();
});

test.each([
  ['1', '', { minutes: 1, steps: null }],
  [' 600 ', '4200', { minutes: 600, steps: 4200 }],
  ['90', '12,500', { minutes: 90, steps: 12_500 }],
])('stores minutes "%s" and steps "%s"', async (minutes, steps, expected) => {
  expect(await logWalk(minutes, steps)).toMatchObject([{ type: 'walk', date: TODAY, ...expected }]);
});

test.each(['', '0', '601', '12.5', '0.030', 'abc'])('rejects minutes "%s"', async (minutes) => {
  expect(await logWalk(minutes)).toEqual([]);
  expect(screen.getByText('Enter a whole number from 1 to 600.')).toBeOnTheScreen();
});

test('invalid steps get their own message and the minutes stay', async () => {
  await logWalk('30', '9999999');
  expect(screen.getByText('Enter a whole number from 1 to 150,000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('30');
});

test('a preset fills in the minutes', async () => {
  await renderApp({ path: '/activity-entry' });
  await pressControl('45 min', 'radio');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45');
});

test('says when the guideline is reached', async () => {
  await renderApp({ path: '/habits', records: { activities: [{ ...WALK, minutes: 150 }] } });
  expect(screen.getByText('You have reached the weekly guideline.')).toBeOnTheScreen();
});

test('an edit replaces the walk and can clear its steps', async () => {
  const { storage } = await openHistory();
  await pressControl(/3,200 steps/);
  await typeText('Minutes', '40');
  await typeText('Steps (optional)', '');
  await pressControl('Save');
  expect((await readCollections(storage)).activities).toMatchObject([
    { id: WALK.id, minutes: 40, steps: null },
  ]);
});

test('an edited workout stays a workout', async () => {
  const workout = { ...WALK, type: 'workout', workoutId: 'chair-start', steps: null };
  const { storage } = await openHistory([workout]);
  await pressControl(/Chair start/);
  await typeText('Minutes', '4');
  await pressControl('Save');
  expect((await readCollections(storage)).activities).toMatchObject([{ ...workout, minutes: 4 }]);
});

test('Undo restores a deleted walk', async () => {
  await openHistory();
  await pressControl(/3,200 steps/);
  await pressControl('Delete');
  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByText('30 of 150 min')).toBeOnTheScreen();
});

test('a workout with an unknown id has a generic title', async () => {
  await openHistory([{ ...WALK, type: 'workout', workoutId: 'added-later' }]);
  expect(screen.getByText('Workout')).toBeOnTheScreen();
});
