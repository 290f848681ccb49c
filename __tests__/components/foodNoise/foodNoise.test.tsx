import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  pressControl,
  readCollections,
  renderApp,
  setSwitch,
  TODAY,
  typeText,
} from '@/__tests__/support/renderApp';

const readLogs = async ({ storage }) => (await readCollections(storage)).foodNoiseLogs;
const customTrigger = {
  id: 'trigger-1',
  label: 'Driving home',
  counterMove: 'Play a podcast',
  isArchived: false,
};

async function chooseRequiredValues(hungerType = 'Habit') {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressControl(hungerType, 'radio');
}

async function fillRequiredFields({ hungerType = 'Habit', ...options } = {}) {
  const app = await renderApp(options);
  await pressControl('Food noise');
  await chooseRequiredValues(hungerType);
  return app;
}

async function logTrigger(label, options) {
  const app = await fillRequiredFields(options);
  await pressControl(label, 'checkbox');
  await pressControl('Save');
  return app;
}

test('saving with the boredom trigger shows its sourced counter-move on Today', async () => {
  const app = await logTrigger('Boredom');
  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('Play a visual puzzle for 3 minutes')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Skorka-Brown/ })).toBeOnTheScreen();
});

test('no toast covers a counter-move', async () => {
  await logTrigger('Boredom');
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a log without a counter-move is confirmed by a toast', async () => {
  await fillRequiredFields();
  await pressControl('Save');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('nothing is preselected', async () => {
  await renderApp({ path: '/food-noise' });
  await pressControl('Save');
  expect(screen.getByText('Tap the scale to say how loud it is.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the kind of hunger that is closest.')).toBeOnTheScreen();
});

test('physical hunger says to eat, above the counter-move', async () => {
  await logTrigger('Stress', { hungerType: 'Physical' });
  const titles = screen
    .getAllByText(/^(Eat something real|Walk briskly)/)
    .map(({ props }) => props.children);
  expect(titles).toEqual(['Eat something real', 'Walk briskly for 15 minutes']);
});

test('the answer to "Did it help?" is stored on the log', async () => {
  const app = await logTrigger('Screen');
  await pressControl('Yes', 'radio');
  expect(await readLogs(app)).toMatchObject([{ didHelpByTriggerId: { screen: true } }]);
});

test('the timer follows the clock across a relaunch', async () => {
  const app = await logTrigger('Boredom');
  await pressControl('Start 3-minute timer');
  app.unmount();
  await renderApp({ demo: null, storage: app.storage, now: `${TODAY}T19:32` });
  expect(screen.getByText('1:00')).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(screen.getByText(/^Time is up/)).toBeOnTheScreen();
});

test('a dismissed card leaves Today', async () => {
  await logTrigger('Screen');
  await pressControl('Dismiss: Pause the screen to eat');
  expect(screen.queryByText('Pause the screen to eat')).toBeNull();
});

test('a note is counted in code points', async () => {
  const app = await fillRequiredFields();
  await typeText('Note', '🍩'.repeat(281));
  await pressControl('Save');
  expect(screen.getByText('Keep it to 280 characters. You have 281.')).toBeOnTheScreen();
  await typeText('Note', '🍩'.repeat(280));
  await pressControl('Save');
  expect(await readLogs(app)).toHaveLength(1);
});

test('a backdated log stores its local date and hour', async () => {
  const app = await fillRequiredFields();
  await pressControl(/Change date and time/);
  await typeText('Date', '8 Jan 2027');
  await typeText('Time', '9:05 pm');
  await pressControl('Save');
  expect(await readLogs(app)).toMatchObject([{ date: '2027-01-08', hour: 21, minute: 5 }]);
});

test('a time later today is rejected', async () => {
  await fillRequiredFields();
  await pressControl(/Change date and time/);
  await typeText('Time', '9:05 pm');
  await pressControl('Save');
  expect(screen.getByText('Choose a time that has already passed.')).toBeOnTheScreen();
});

test('editing a log from another time zone moves neither its hour nor its instant', async () => {
  const time = {
    loggedAt: Date.parse('2027-01-08T21:00+13:00'),
    date: '2027-01-08',
    hour: 21,
    minute: 0,
  };
  const log = {
    id: 'log-1',
    ...time,
    intensity: 5,
    hungerType: 'habit',
    triggerIds: [],
    note: null,
    didHelpByTriggerId: {},
  };
  const app = await renderApp({ path: '/food-noise-history', records: { foodNoiseLogs: [log] } });
  await pressControl(/Fri 8 Jan, 9:00 pm/);
  await pressControl('Emotional', 'radio');
  await pressControl('Save');
  expect(await readLogs(app)).toMatchObject([{ ...time, hungerType: 'emotional' }]);
});

test('a new trigger needs a plan, which becomes its counter-move', async () => {
  await fillRequiredFields();
  await pressControl('+ Your own', 'checkbox');
  await typeText('Trigger name', 'Driving home');
  await pressControl('Save');
  expect(screen.getByText('Write what you will do.')).toBeOnTheScreen();
  await typeText(/then I’ll/, 'Play a podcast');
  await pressControl('Save');
  expect(screen.getByText('Counter-move · Driving home')).toBeOnTheScreen();
});

test('a trigger can be renamed', async () => {
  await renderApp({ path: '/triggers', records: { customTriggers: [customTrigger] } });
  await pressControl(/Driving home/);
  await typeText('Trigger name', 'Commute');
  await pressControl('Save');
  expect(screen.getByText('Commute')).toBeOnTheScreen();
});

test('an archived trigger is not offered for a new log', async () => {
  await renderApp({ path: '/trigger?id=trigger-1', records: { customTriggers: [customTrigger] } });
  await setSwitch('Archived', true);
  await pressControl('Save');
  await pressControl('Food noise');
  expect(screen.queryByText('Driving home')).toBeNull();
});

test('a timer that finished before a relaunch plays no haptic', async () => {
  const app = await logTrigger('Boredom');
  await pressControl('Start 3-minute timer');
  app.unmount();
  const haptics = { ...app.services.haptics, playSuccess: jest.fn() };
  await renderApp({
    demo: null,
    storage: app.storage,
    now: `${TODAY}T20:00`,
    services: { haptics },
  });
  expect(haptics.playSuccess).not.toHaveBeenCalled();
});

test.each([
  ['/me', '/'],
  ['/food-noise-history', '/'],
  ['/weigh-in', '/weigh-in'],
])('a log opened by a reminder above %s returns to %s', async (path, expectedPath) => {
  const app = await renderApp({ path });
  await act(async () => router.navigate('/food-noise'));
  await chooseRequiredValues();
  await pressControl('Save');
  expect(app.getPathname()).toBe(expectedPath);
});
