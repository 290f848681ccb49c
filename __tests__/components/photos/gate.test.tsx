import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readdirSync } from 'node:fs';

import {
  advanceTime,
  pressControl,
  readCollections,
  typeText,
} from '@/__tests__/support/renderApp';

import {
  countMountedImages,
  leaveAndReturn,
  listImageUris,
  navigate,
  renderPhotos,
  setAppState,
} from './photoFixtures';

const PHOTO_ROUTES = readdirSync('app', { recursive: true })
  .filter((filePath) => /photos\/.*\.tsx$/.test(filePath))
  .map((filePath) => `/${filePath.replace('(sheets)/', '').replace(/(\/index)?\.tsx$/, '')}`);

/** A lock whose prompts stay open until the test answers them. */
function createManualLock() {
  const resolvers = [];
  const answerPrompt = async (index, result) => {
    resolvers[index](result);
    await advanceTime();
  };
  const authenticate = jest.fn(() => new Promise((resolve) => resolvers.push(resolve)));
  return { authenticate, answerPrompt };
}

test('cancelling the biometric prompt keeps the grid hidden', async () => {
  await renderPhotos({ path: '/track', controls: { biometrics: 'cancelled' } });
  await pressControl(/photos/i);
  expect(screen.getByText('Your photos are locked')).toBeVisible();
  expect(screen.queryByText('9 Jan 2027')).toBeNull();
  expect(countMountedImages()).toBe(0);
});

test('a successful prompt shows the grid, newest first', async () => {
  await renderPhotos();
  expect(listImageUris()).toEqual(['january', 'september', 'june']);
});

test.each(['pending', 'failed', 'error'])(
  'a prompt that is %s shows no photo',
  async (biometrics) => {
    await renderPhotos({ controls: { biometrics } });
    expect(screen.getByText('Your photos are locked')).toBeVisible();
    expect(countMountedImages()).toBe(0);
  },
);

test('Unlock prompts again after a cancellation', async () => {
  await renderPhotos({ controls: { biometrics: 'cancelled,success' } });
  await pressControl('Unlock');
  expect(listImageUris()).toHaveLength(3);
});

test('a phone without Face ID or a passcode shows the set-up message', async () => {
  await renderPhotos({ controls: { biometrics: 'notSetUp' } });
  expect(screen.getByText('Set up Face ID or a passcode to use private photos')).toBeVisible();
  expect(countMountedImages()).toBe(0);
});

test('returning from Settings with a passcode prompts again', async () => {
  await renderPhotos({ controls: { biometrics: 'notSetUp,success' } });
  await leaveAndReturn();
  expect(listImageUris()).toHaveLength(3);
});

test.each(PHOTO_ROUTES)('a deep link to %s stops at the gate', async (route) => {
  const controls = { biometrics: 'cancelled', premium: 'true' };
  await renderPhotos({ path: `${route}?id=september`, controls });
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/photo-image|viewfinder|Old jeans/);
});

test('going back and entering again prompts again', async () => {
  await renderPhotos({ controls: { biometrics: 'success,cancelled' } });
  await navigate(() => router.back());
  await navigate(() => router.push('/photos'));
  expect(screen.getByText('Your photos are locked')).toBeVisible();
});

test('opening another feature above Photos locks it', async () => {
  await renderPhotos({ controls: { biometrics: 'success,cancelled' } });
  await navigate(() => router.push('/triggers'));
  expect(countMountedImages()).toBe(0);
  await navigate(() => router.back());
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
});

test('moving between photo screens prompts once', async () => {
  const { services } = await renderPhotos({ controls: { premium: 'true' } });
  await pressControl(/Photo from 1 Sep/);
  await pressControl('Compare');
  await navigate(() => router.back());
  await pressControl('Edit');
  await pressControl('Save');
  await navigate(() => router.back());
  expect(services.biometricLock.promptCount).toBe(1);
});

test('leaving the app unmounts the photos of every open screen', async () => {
  await renderPhotos();
  await pressControl(/Photo from 1 Sep/);
  await setAppState('background');
  expect(countMountedImages()).toBe(0);
});

test('returning to the app prompts again', async () => {
  await renderPhotos({ controls: { biometrics: 'success,cancelled' } });
  await leaveAndReturn();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
});

test('the app switcher shows the cover', async () => {
  await renderPhotos();
  await setAppState('inactive');
  expect(screen.getByText('Your photos are locked')).toBeVisible();
  expect(listImageUris()).toEqual([]);
});

test('a system overlay such as the picker lifts the cover without a prompt', async () => {
  const { services } = await renderPhotos();
  await setAppState('inactive');
  await setAppState('active');
  expect(listImageUris()).toHaveLength(3);
  expect(services.biometricLock.promptCount).toBe(1);
});

test.each(['success', 'cancelled'])(
  'the prompt itself causes no lock loop on %s',
  async (result) => {
    const biometricLock = createManualLock();
    await renderPhotos({ services: { biometricLock } });
    await setAppState('inactive');
    await biometricLock.answerPrompt(0, result);
    await setAppState('active');
    expect(biometricLock.authenticate).toHaveBeenCalledTimes(1);
    expect(listImageUris()).toHaveLength(result === 'success' ? 3 : 0);
  },
);

test('a success that arrives after leaving the app does not unlock', async () => {
  const biometricLock = createManualLock();
  await renderPhotos({ services: { biometricLock } });
  await leaveAndReturn();
  await biometricLock.answerPrompt(0, 'success');
  expect(countMountedImages()).toBe(0);
});

test('a success that arrives after leaving Photos does not unlock the next entry', async () => {
  const biometricLock = createManualLock();
  await renderPhotos({ services: { biometricLock } });
  await navigate(() => router.back());
  await biometricLock.answerPrompt(0, 'success');
  await navigate(() => router.push('/photos'));
  expect(biometricLock.authenticate).toHaveBeenCalledTimes(2);
  expect(countMountedImages()).toBe(0);
});

test('a deletion alert left open cannot delete while locked', async () => {
  const controls = { biometrics: 'success,cancelled' };
  const { storage } = await renderPhotos({ path: '/photos/view?id=june', controls });
  await pressControl('Delete photo');
  await leaveAndReturn();
  await pressControl('Delete');
  expect((await readCollections(storage)).photos).toHaveLength(3);
});

test('a typed note is hidden while locked and kept afterwards', async () => {
  const controls = { biometrics: 'success,cancelled,success' };
  await renderPhotos({ path: '/photos/edit?id=june', controls });
  await typeText('Note', 'First week off');
  await leaveAndReturn();
  expect(screen.queryByDisplayValue('First week off')).toBeNull();
  await pressControl('Unlock');
  expect(screen.getByDisplayValue('First week off')).toBeVisible();
});
