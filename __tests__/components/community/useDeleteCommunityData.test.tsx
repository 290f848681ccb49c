import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressControl, typeText } from '@/__tests__/support/renderApp';

import { openComposer, pressAndFlush, relaunchCommunity, renderCommunity } from './renderCommunity';

async function readStorage(storage) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

async function deleteAllData() {
  act(() => router.navigate('/delete-data'));
  await advanceTime();
  await pressControl('Delete all data');
  await pressAndFlush('Delete everything');
  await advanceTime(60_000);
}

test('Delete all data leaves no post, draft, token or socket, and creates no new identity', async () => {
  const { server, storage, secretStorage } = await renderCommunity();
  await openComposer();
  await typeText('Your post', 'Unsent words');
  await pressControl('Close');
  await advanceTime(2000);
  expect(await readStorage(storage)).toMatch(/^(?=.*Post 1)(?=.*Unsent words)/);

  await deleteAllData();

  expect(await readStorage(storage)).not.toMatch(/Post 1|Unsent words|community/);
  expect(await secretStorage.getAllKeys()).toEqual([]);
  expect([server.validTokens.size, server.listOpenSockets()]).toEqual([0, []]);
});

test('a deletion made offline finishes at the next launch, during onboarding', async () => {
  const offlineApp = await relaunchCommunity(await renderCommunity(), {
    controls: { offline: 'true' },
  });
  await deleteAllData();
  expect(offlineApp.server.validTokens.size).toBe(1);
  const { server } = await relaunchCommunity(offlineApp, { path: '/' });
  expect(server.validTokens.size).toBe(0);
  expect(server.requests.at(-1).route).toBe('DELETE /community/identity');
});
