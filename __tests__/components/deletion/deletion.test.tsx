import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderCommunity } from '@/__tests__/components/community/renderCommunity';
import {
  advanceTime,
  pressControl,
  readCollections,
  renderApp,
} from '@/__tests__/support/renderApp';
import { STAND_IN_ACCOUNT_ID } from '@/dev/standIns/cloudSync';

const openScreen = (controls = {}) =>
  renderApp({ path: '/delete-data', demo: 'oneMonth', controls });

async function confirmDeletion() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

async function countRecords(storage) {
  return Object.values(await readCollections(storage)).flat().length;
}

it('deletes nothing when the confirmation is cancelled', async () => {
  const { storage } = await openScreen();
  await pressControl('Delete all data');
  await pressControl('Cancel');
  expect(await countRecords(storage)).toBeGreaterThan(100);
});

it('erases the phone and iCloud', async () => {
  const { storage, services } = await openScreen();
  await confirmDeletion();
  expect(screen.getByText('Your data is deleted')).toBeOnTheScreen();
  expect(await countRecords(storage)).toBe(0);
  expect(services.cloudSync.server.listRecords(STAND_IN_ACCOUNT_ID)).toEqual([]);
});

it('removes photo files, reminders and cached documents', async () => {
  const { services } = await openScreen();
  const cleanupCalls = [
    jest.spyOn(services.photoFiles, 'deleteAllFiles'),
    jest.spyOn(services.reminders, 'cancelAll'),
    jest.spyOn(services.documents, 'clearCache'),
  ];
  await confirmDeletion();
  for (const call of cleanupCalls) expect(call).toHaveBeenCalled();
});

it('returns to onboarding', async () => {
  await openScreen();
  await confirmDeletion();
  await pressControl('Done');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('erases the phone at once when iCloud is unreachable, and says what remains', async () => {
  const { storage, services } = await openScreen();
  services.cloudSync.failNextCall('deleteZone', { code: 'networkUnavailable' });
  await confirmDeletion();
  expect(screen.getByText('This phone is erased')).toBeOnTheScreen();
  expect(await countRecords(storage)).toBe(0);
});

it('offers only a retry after a step fails', async () => {
  const { services } = await openScreen();
  jest.spyOn(services.photoFiles, 'deleteAllFiles').mockRejectedValueOnce(new Error('Busy'));
  await confirmDeletion();
  expect(screen.getAllByRole('button')).toHaveLength(1);
  await pressControl('Try again');
  expect(screen.getByText('Your data is deleted')).toBeOnTheScreen();
});

it('finishes an interrupted deletion at the next launch', async () => {
  const { storage, unmount } = await openScreen();
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Interrupted'));
  await confirmDeletion();
  unmount();
  await renderApp({ demo: null, storage });
  expect(await countRecords(storage)).toBe(0);
});

it('erases a second device on request', async () => {
  const { storage, unmount } = await openScreen();
  unmount();
  await renderApp({ path: '/sync', demo: null, storage, controls: { icloud: 'deletedElsewhere' } });
  await pressControl('Erase it here too');
  await pressControl('Delete everything');
  expect(await countRecords(storage)).toBe(0);
});

it('keeps only the community token, marked for deletion, while offline', async () => {
  const { services } = await openScreen({ offline: 'true' });
  const credentials = {
    identity: { handle: 'QuietHeron42', token: 'secret' },
    pendingDeletionTokens: [],
  };
  await services.secretStorage.setItem('community.credentials', JSON.stringify(credentials));
  await confirmDeletion();
  expect(JSON.parse(await services.secretStorage.getItem('community.credentials'))).toEqual({
    identity: null,
    pendingDeletionTokens: ['secret'],
  });
});

it('reports a complete deletion offline when no server holds anything', async () => {
  await openScreen({ offline: 'true' });
  await confirmDeletion();
  expect(screen.getByText('Your data is deleted')).toBeOnTheScreen();
});

describe('while the community server is unreachable', () => {
  async function deleteWithIdentity() {
    const { server } = await renderCommunity();
    server.isReachable = false;
    act(() => router.navigate('/delete-data'));
    await advanceTime();
    await confirmDeletion();
    return server;
  }

  it('says that the identity is not deleted yet', async () => {
    await deleteWithIdentity();
    expect(screen.getByText(/^Your community identity is deleted as soon as/)).toBeOnTheScreen();
  });

  it('reports a complete deletion once the server answers', async () => {
    const server = await deleteWithIdentity();
    server.isReachable = true;
    await advanceTime(60_000);
    expect(screen.getByText('Your data is deleted')).toBeOnTheScreen();
  });

  it('keeps retrying after the outcome is closed', async () => {
    const server = await deleteWithIdentity();
    await pressControl('Done');
    await advanceTime(60_000);
    server.isReachable = true;
    await advanceTime(60_000);
    expect(server.validTokens.size).toBe(0);
  });
});
