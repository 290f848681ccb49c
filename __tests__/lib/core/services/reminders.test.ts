import * as Notifications from 'expo-notifications';

import { REMINDER_KINDS } from '@/lib/core/insights/reminders';
import { createDeviceReminders } from '@/lib/core/services/reminders';

const mockRequests = new Map();

jest.mock('expo-linking', () => ({}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  scheduleNotificationAsync: jest.fn(async (request) => {
    await Promise.resolve();
    mockRequests.set(request.identifier, request);
  }),
  cancelAllScheduledNotificationsAsync: async () => mockRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const weighIn = { kind: 'weighIn', weekdays: [0, 6], hour: 7, minute: 30 };
const listRequests = () => [...mockRequests.values()];
const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.clearAllMocks());

it.each(['Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kolkata'])(
  'schedules wall-clock triggers without a time zone in %s',
  async (timeZone) => {
    setTimeZone(timeZone);
    await createDeviceReminders().replaceAll([weighIn]);
    expect(listRequests().map(({ trigger }) => trigger)).toEqual([
      { type: 'weekly', weekday: 2, hour: 7, minute: 30 },
      { type: 'weekly', weekday: 1, hour: 7, minute: 30 },
    ]);
  },
);

it.each(REMINDER_KINDS)('puts no value or drug name in the %s notification', async (kind) => {
  await createDeviceReminders().replaceAll([{ ...weighIn, kind }]);
  const { title, body, data } = listRequests()[0].content;
  expect(`${title} ${body}`).not.toMatch(/\d|semaglutide|tirzepatide|GLP|medication|reminders\./i);
  expect(data).toEqual({ kind });
});

it('keeps only the later of two concurrent schedules', async () => {
  const reminders = createDeviceReminders();
  await Promise.all([
    reminders.replaceAll([weighIn]),
    reminders.replaceAll([{ ...weighIn, weekdays: [3] }]),
  ]);
  expect([...mockRequests.keys()]).toEqual(['weighIn-3']);
});

it('cancels a schedule that is still being written, and delivered notifications', async () => {
  const reminders = createDeviceReminders();
  await Promise.all([reminders.replaceAll([weighIn]), reminders.cancelAll()]);
  expect(listRequests()).toEqual([]);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('schedules again after a failure', async () => {
  const reminders = createDeviceReminders();
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('refused'));
  await expect(reminders.replaceAll([weighIn])).rejects.toThrow('refused');
  await reminders.replaceAll([weighIn]);
  expect(listRequests()).toHaveLength(2);
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse({ kind: 'checkIn' }),
  );
  const listener = jest.fn();
  createDeviceReminders().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['checkIn']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports later taps of known kinds only', () => {
  const listener = jest.fn();
  createDeviceReminders().subscribeToTaps(listener);
  const [[handleResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  [{ kind: 'other' }, undefined, { kind: 'weighIn' }].map(createResponse).forEach(handleResponse);
  expect(listener.mock.calls).toEqual([['weighIn']]);
});
