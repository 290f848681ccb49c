import { createDeviceCloudSync } from '@/lib/core/services/cloudSync';
import { loadNativeCloudSync } from '@/modules/cloud-sync';

jest.mock('@/modules/cloud-sync', () => ({ loadNativeCloudSync: jest.fn() }));
jest.mock('expo-crypto', () => ({}));

function createCloudWithResponse(callName: string, response: object) {
  const nativeCall = jest.fn(async () => JSON.stringify(response));
  jest
    .mocked(loadNativeCloudSync)
    .mockReturnValue({ isConfigured: () => true, [callName]: nativeCall });
  return { cloud: createDeviceCloudSync(), nativeCall };
}

it.each([
  ['the module is absent', null],
  ['the build has no container', { isConfigured: () => false }],
])('is unsupported when %s', (_description, nativeModule) => {
  jest.mocked(loadNativeCloudSync).mockReturnValue(nativeModule);
  expect(createDeviceCloudSync().isSupported).toBe(false);
});

it('sends a request as JSON and returns the value of the response', async () => {
  const page = {
    records: [{ name: 'a', changeTag: '1' }],
    failedNames: [],
    token: 't',
    hasMore: false,
  };
  const { cloud, nativeCall } = createCloudWithResponse('pullChanges', { value: page });
  expect(await cloud.pullChanges({ accountId: 'user', token: null, limit: 5 })).toEqual(page);
  expect(nativeCall).toHaveBeenCalledWith('{"accountId":"user","token":null,"limit":5}');
});

it('reads each kind of push result', async () => {
  const record = { name: 'a', changeTag: '1', payload: '{}' };
  const results = [
    { name: 'a', savedRecord: record },
    { name: 'b', serverRecord: record },
    { name: 'c', failure: { code: 'quotaExceeded' } },
  ];
  const { cloud } = createCloudWithResponse('pushRecords', { value: { results } });
  expect(await cloud.pushRecords({ accountId: 'user', records: [] })).toEqual(results);
});

it('rejects with the code and the retry delay of a failure', async () => {
  const failure = { code: 'zoneBusy', retryAfterSeconds: 3 };
  const { cloud } = createCloudWithResponse('createZone', { failure });
  await expect(cloud.createZone({ accountId: 'user' })).rejects.toMatchObject(failure);
});
