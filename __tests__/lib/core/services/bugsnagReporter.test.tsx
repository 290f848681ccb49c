import { createBugsnagReporter } from '@/lib/core/services/bugsnagReporter';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: mockLibraryDelivery,
  sendSession: mockLibraryDelivery,
}));

const mockLibraryDelivery = jest.fn();
const API_KEY = '0123456789abcdef0123456789abcdef';
const waitForDelivery = () => new Promise((resolve) => setTimeout(resolve, 20));
const getSentBody = () => fetch.mock.calls[0][1].body;

beforeEach(() => {
  mockLibraryDelivery.mockClear();
  globalThis.fetch = jest.fn(async () => ({ ok: true }));
  ErrorUtils.setGlobalHandler(() => undefined);
});

test('a report holds only the allowed fields', async () => {
  createBugsnagReporter(API_KEY).reportError('storage.write', new TypeError('text'));
  await waitForDelivery();
  const [event] = JSON.parse(getSentBody()).events;
  expect(Object.keys(event)).toEqual(['exceptions', 'severity', 'unhandled', 'app', 'device']);
  expect(event.device).not.toHaveProperty('id');
  expect(event.exceptions).toMatchObject([{ errorClass: 'TypeError', message: 'storage.write' }]);
  expect(event.exceptions[0].stacktrace[0].file).toContain('bugsnagReporter.test');
});

test('an unhandled error is reported without its message or cause', async () => {
  createBugsnagReporter(API_KEY);
  const cause = new Error('private note');
  ErrorUtils.getGlobalHandler()(new Error('weight 93.5 kg\nat the bakery 9:30', { cause }), true);
  await waitForDelivery();
  expect(JSON.parse(getSentBody()).events[0].unhandled).toBe(true);
  expect(getSentBody()).not.toMatch(/93\.5|bakery|private note/);
});

test('an undeliverable report is dropped, not queued', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  createBugsnagReporter(API_KEY).reportError('sync.failed');
  await waitForDelivery();
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(mockLibraryDelivery).not.toHaveBeenCalled();
});

test('nothing is sent without an API key', async () => {
  createBugsnagReporter(undefined).reportError('sync.failed');
  await waitForDelivery();
  expect(fetch).not.toHaveBeenCalled();
});
