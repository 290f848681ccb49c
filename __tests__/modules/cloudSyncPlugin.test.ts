import { readFileSync } from 'node:fs';

import { CLOUD_ERROR_CODES } from '@/lib/core/services/cloudError';
import withCloudSync from '@/modules/cloud-sync/app.plugin';

function applyPlugin(switchValue: string) {
  jest.replaceProperty(process, 'env', { ...process.env, ICLOUD_SYNC: switchValue });
  return withCloudSync({ name: 'Evenkeel', ios: { bundleIdentifier: 'com.example.app' } });
}

async function runMod(name: 'entitlements' | 'infoPlist') {
  const config = applyPlugin('on');
  return (await config.mods.ios[name]({ ...config, modResults: {}, modRequest: {} })).modResults;
}

afterEach(() => jest.restoreAllMocks());

it('adds the CloudKit entitlements', async () => {
  expect(await runMod('entitlements')).toEqual({
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.icloud-container-identifiers': ['iCloud.com.example.app'],
  });
});

it('names the container in Info.plist', async () => {
  expect(await runMod('infoPlist')).toEqual({
    CloudSyncContainerIdentifier: 'iCloud.com.example.app',
  });
});

it('changes nothing when the switch is off', () => {
  expect(applyPlugin('off').mods).toBeUndefined();
});

it('rejects any other value of the switch', () => {
  expect(() => applyPlugin('false')).toThrow('ICLOUD_SYNC must be "on" or "off"');
});

it('declares the same error codes in Swift and in TypeScript', () => {
  const source = ['CallFailure', 'CloudDatabase']
    .map((name) => readFileSync(`modules/cloud-sync/ios/${name}.swift`, 'utf8'))
    .join('');
  const swiftCodes = [...source.matchAll(/(?:return|code:|\?|(?<=") :) "(\w+)"/g)].map(
    ([, code]) => code,
  );
  expect(new Set(swiftCodes)).toEqual(new Set(CLOUD_ERROR_CODES));
});
