import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import {
  advanceTime,
  pressControl,
  renderApp,
  setSwitch,
  typeText,
} from '@/__tests__/support/renderApp';
import { createReminderStandIn } from '@/dev/standIns/reminders';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

async function openReminders(notifications, options = {}) {
  const controls = notifications ? { notifications } : {};
  const { services } = await renderApp({ path: '/reminders', controls, ...options });
  return services.reminders;
}

function getWeekdaysByKind(reminders) {
  return Object.fromEntries(
    reminders.listScheduled().map(({ kind, weekdays }) => [kind, weekdays]),
  );
}

test('asks for no permission and schedules nothing at launch', async () => {
  const reminders = await openReminders();
  expect(await reminders.getPermission()).toBe('undetermined');
  expect(reminders.listScheduled()).toEqual([]);
});

test('schedules the defaults of the phase once turned on', async () => {
  const reminders = await openReminders();
  await pressControl('Turn on reminders');
  expect(getWeekdaysByKind(reminders)).toEqual({ weighIn: [0, 2, 4], foodNoise: EVERY_DAY });
});

test('asks for permission when a reminder is switched on', async () => {
  const reminders = await openReminders();
  await setSwitch('Check-in', true);
  expect(getWeekdaysByKind(reminders).checkIn).toEqual(EVERY_DAY);
});

test('offers Settings after a refusal and schedules on return', async () => {
  AppState.addEventListener.mockClear();
  const reminders = await openReminders('refuse');
  await pressControl('Turn on reminders');
  expect(reminders.listScheduled()).toEqual([]);
  await pressControl('Open Settings');
  await act(async () => {
    for (const [event, listener] of [...AppState.addEventListener.mock.calls]) {
      if (event === 'change') listener('active');
    }
  });
  expect(screen.queryByText('Notifications are off for Evenkeel')).toBeNull();
  expect(reminders.listScheduled()).toHaveLength(2);
});

test('reschedules after an edit of the days and time', async () => {
  const reminders = await openReminders('granted');
  await pressControl('Weigh-in on Monday', 'checkbox');
  await typeText('Weigh-in time', '6:45 am');
  expect(reminders.listScheduled()[0]).toEqual({
    kind: 'weighIn',
    weekdays: [2, 4],
    hour: 6,
    minute: 45,
  });
});

test('keeps the last selected day', async () => {
  const reminders = await openReminders('granted', { demo: 'oneMonth' });
  await pressControl('Weigh-in on Monday', 'checkbox');
  expect(screen.getByText(/Keep at least one day/)).toBeOnTheScreen();
  expect(getWeekdaysByKind(reminders)).toEqual({ weighIn: [0] });
});

test('a phase change replaces defaults and keeps an edited reminder', async () => {
  const reminders = await openReminders('granted');
  await pressControl('Weigh-in on Sunday', 'checkbox');
  act(() => router.navigate('/phase'));
  await pressControl(/^Maintaining/, 'radio');
  await pressControl('Save');
  expect(getWeekdaysByKind(reminders)).toEqual({ weighIn: [0, 2, 4, 6] });
});

test('restores the defaults of the phase', async () => {
  const reminders = await openReminders('granted');
  await setSwitch('Food noise', false);
  await pressControl('Use the defaults for your phase');
  expect(getWeekdaysByKind(reminders).foodNoise).toEqual(EVERY_DAY);
});

test('pausing weight tracking cancels the weigh-in reminder', async () => {
  const reminders = await openReminders('granted', { path: '/me' });
  await setSwitch('Pause weight tracking', true);
  expect(getWeekdaysByKind(reminders)).toEqual({ foodNoise: EVERY_DAY });
});

test('schedules a reminder 30 minutes before the craving peak', async () => {
  const reminders = await openReminders('granted', { demo: 'stable' });
  await setSwitch('Before your craving peak', true);
  expect(reminders.listScheduled().at(-1)).toMatchObject({
    kind: 'cravingPeak',
    hour: 20,
    minute: 30,
  });
});

test('retries a failed schedule on the next change', async () => {
  const reminders = createReminderStandIn(new URLSearchParams({ notifications: 'granted' }));
  jest.spyOn(reminders, 'replaceAll').mockRejectedValueOnce(new Error('refused'));
  const { services } = await renderApp({ path: '/reminders', services: { reminders } });
  await setSwitch('Before your craving peak', true);
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(
    'reminders.schedule',
    expect.any(Error),
  );
  expect(reminders.listScheduled()).toHaveLength(2);
});

test.each([
  ['weighIn', '/weigh-in'],
  ['foodNoise', '/food-noise'],
  ['checkIn', '/check-in'],
  ['cravingPeak', '/food-noise'],
])('a tap on a %s reminder opens %s', async (kind, path) => {
  const reminders = await openReminders('granted', { path: '/' });
  act(() => reminders.simulateTap(kind));
  await advanceTime();
  expect(screen).toHavePathname(path);
});

test('a tap that launches the app opens its sheet above Today', async () => {
  const reminders = createReminderStandIn(new URLSearchParams());
  jest.spyOn(reminders, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener('weighIn');
    return () => undefined;
  });
  await renderApp({ services: { reminders } });
  expect(screen).toHavePathname('/weigh-in');
  await pressControl('Close');
  expect(screen).toHavePathname('/');
});
