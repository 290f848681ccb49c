import createConfig from '@/app.config';

const RELEASE_SETTINGS = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.evenkeel.example',
  EXPO_PUBLIC_CONTACT_EMAIL: 'help@evenkeel.example',
};

afterEach(() => jest.restoreAllMocks());

test('a release with valid settings has a configuration', () => {
  jest.replaceProperty(process, 'env', RELEASE_SETTINGS);
  expect(createConfig().name).toBe('Evenkeel');
});

test.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://api.evenkeel.example'],
  ['EXPO_PUBLIC_CONTACT_EMAIL', undefined],
])('a release fails when %s is %s', (name, value) => {
  jest.replaceProperty(process, 'env', { ...RELEASE_SETTINGS, [name]: value });
  expect(createConfig).toThrow(name);
});
