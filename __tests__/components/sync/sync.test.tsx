import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  advanceTime,
  pressControl,
  readCollections,
  renderApp,
  setSwitch,
} from '@/__tests__/support/renderApp';
import { STAND_IN_ACCOUNT_ID } from '@/dev/standIns/cloudSync';

/** Syncs once, then launches again on the same storage with the scenario `icloud`. */
async function relaunchWith(icloud: string, path = '/sync') {
  const { storage, unmount } = await renderApp();
  unmount();
  return renderApp({ path, demo: null, storage, controls: { icloud } });
}

describe('Today', () => {
  it('shows "Sync off" when iCloud is signed out', async () => {
    await renderApp({ controls: { icloud: 'signedOut' } });
    expect(screen.getByText('Sync off')).toBeOnTheScreen();
  });

  it('shows no banner for a problem that ends by itself', async () => {
    await renderApp({ controls: { offline: 'true' } });
    expect(screen.queryByText('Sync resumes when you are back online.')).toBeNull();
  });

  it.each([
    ['otherAccount', 'Different iCloud account'],
    ['full', 'iCloud is full'],
    ['misconfigured', 'Sync is not working'],
  ])('shows the state "%s" above the weight', async (icloud, title) => {
    await relaunchWith(icloud, '/');
    const texts = screen.getAllByText(new RegExp(`${title}|Log your first weight`));
    expect(texts.map(({ props }) => props.children)).toEqual([title, expect.any(String)]);
  });

  it('leads from a question to the sync screen', async () => {
    await relaunchWith('otherAccount', '/');
    await pressControl('Choose what to do');
    expect(screen).toHavePathname('/sync');
  });
});

describe('the sync screen', () => {
  it('shows the time of the last sync', async () => {
    await renderApp({ path: '/sync' });
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText('Today, 7:30 pm')).toBeOnTheScreen();
  });

  it('counts the changes that a full iCloud has not accepted', async () => {
    await renderApp({ path: '/sync', controls: { icloud: 'full' } });
    expect(screen.getByText('iCloud is full')).toBeOnTheScreen();
    expect(screen.getByText('3 changes')).toBeOnTheScreen();
  });

  it('sends a handled error to the crash reporter as a code', async () => {
    const { services } = await renderApp({ controls: { icloud: 'misconfigured' } });
    expect(services.crashReporter.reportError.mock.calls).toEqual([['sync.badContainer']]);
  });

  it('turns sync off', async () => {
    await renderApp({ path: '/sync' });
    await setSwitch('Sync with iCloud', false);
    expect(screen.getByText('Sync off')).toBeOnTheScreen();
  });

  it('uploads to another account only after the confirmation', async () => {
    const { services } = await relaunchWith('otherAccount');
    await pressControl('Sync with this account');
    expect(services.cloudSync.server.listRecords('second-account')).toEqual([]);
    await pressControl('Sync with this account');
    expect(services.cloudSync.server.listRecords('second-account')).not.toEqual([]);
  });

  it('keeps the records with sync off after a deletion elsewhere', async () => {
    const { storage } = await relaunchWith('deletedElsewhere');
    await pressControl('Keep it here, with sync off');
    expect(screen.getByText('Sync off')).toBeOnTheScreen();
    expect((await readCollections(storage)).profiles).toHaveLength(1);
  });

  it('is not listed in Me in a build without sync', async () => {
    await renderApp({ path: '/me', controls: { icloud: 'unsupported' } });
    expect(screen.getByText('Delete all data')).toBeOnTheScreen();
    expect(screen.queryByText('iCloud sync')).toBeNull();
  });
});

describe('triggers', () => {
  it('syncs when the app returns to the foreground', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const { services } = await renderApp();
    const getAccount = jest.spyOn(services.cloudSync, 'getAccount');
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
    await advanceTime();
    expect(getAccount).toHaveBeenCalledTimes(1);
  });

  it('syncs when the connection returns', async () => {
    const listeners = [];
    const subscribe = (listener) => {
      listeners.push(listener);
      return () => undefined;
    };
    const { services } = await renderApp({
      services: { connectivity: { isOnline: () => true, subscribe } },
    });
    const getAccount = jest.spyOn(services.cloudSync, 'getAccount');
    for (const listener of listeners) listener(true);
    await advanceTime();
    expect(getAccount).toHaveBeenCalledTimes(1);
  });
});

describe('a fresh install with data in iCloud', () => {
  const launchFresh = (controls = {}) =>
    renderApp({ demo: null, controls: { icloud: 'hasData', ...controls } });

  it('opens the app on the restored records', async () => {
    const { storage } = await launchFresh();
    await pressControl('Continue with my data');
    expect(screen.getByRole('button', { name: 'Weigh in' })).toBeOnTheScreen();
    expect((await readCollections(storage)).measurements.length).toBeGreaterThan(100);
  });

  it('shows the progress of the restore', async () => {
    await launchFresh({ icloudLatency: '1000' });
    await pressControl('Continue with my data');
    await advanceTime(1000);
    expect(screen.getByText('200 records downloaded so far')).toBeOnTheScreen();
  });

  it('resumes an interrupted restore on request', async () => {
    const { services } = await launchFresh();
    services.cloudSync.failNextCall('pullChanges', { code: 'networkFailure' });
    await pressControl('Continue with my data');
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Weigh in' })).toBeOnTheScreen();
  });

  it('starts onboarding and leaves iCloud as it is when the offer is declined', async () => {
    const { services } = await launchFresh();
    const records = services.cloudSync.server.listRecords(STAND_IN_ACCOUNT_ID);
    await pressControl('Set up without iCloud');
    await pressControl('Turn sync off');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    expect(services.cloudSync.server.listRecords(STAND_IN_ACCOUNT_ID)).toEqual(records);
  });

  it('discards the partial download when a restore is abandoned', async () => {
    const { services, storage } = await launchFresh({ icloudLatency: '1000' });
    await pressControl('Continue with my data');
    await advanceTime(1000);
    services.cloudSync.failNextCall('pullChanges', { code: 'networkFailure' });
    await advanceTime(1000);
    await pressControl('Set up without iCloud');
    await pressControl('Turn sync off');
    expect(Object.values(await readCollections(storage)).flat()).toEqual([]);
  });
});
