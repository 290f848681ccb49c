import { act, screen } from '@testing-library/react-native';

import {
  createCheckIn,
  createDaily,
  createReadings,
  repeatValue,
} from '@/__tests__/lib/core/insights/insightFixtures';
import {
  advanceTime,
  pressControl,
  readCollections,
  renderApp,
  typeText,
} from '@/__tests__/support/renderApp';
import { RecordStore } from '@/lib/core/store/recordStore';

const BANNER_MS = 4000;

/** Renders the app and returns its store too, for writes that stand for an import or a post. */
async function renderWithStore(options) {
  const loadSpy = jest.spyOn(RecordStore.prototype, 'load');
  const app = await renderApp(options);
  const store = loadSpy.mock.contexts.at(-1);
  loadSpy.mockRestore();
  return { ...app, store };
}

async function logWeight() {
  await pressControl('Weigh in');
  await typeText('Weight', '70');
  await pressControl('Save');
}

async function listStoredBadges(storage) {
  return (await readCollections(storage)).badges.map(({ id }) => id).sort();
}

describe('celebration', () => {
  test('a first log stores its badge and shows it briefly with one haptic', async () => {
    const haptics = { playTick: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() };
    const { storage } = await renderApp({ services: { haptics } });
    await logWeight();
    expect(screen.getByText('First log')).toBeOnTheScreen();
    await advanceTime(BANNER_MS);
    expect(screen.queryByText('Badge earned')).toBeNull();
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
    expect(await listStoredBadges(storage)).toEqual(['firstLog']);
  });

  test('does not repeat after a relaunch', async () => {
    const { storage, unmount } = await renderApp();
    await logWeight();
    unmount();
    await renderApp({ demo: null, storage });
    expect(screen.queryByText('Badge earned')).toBeNull();
  });

  test('shows two badges of one log in turn', async () => {
    const checkIns = [9, ...createDaily(6, 1, Number)].map((daysAgo) => createCheckIn(daysAgo, 7));
    await renderApp({ records: { checkIns } });
    await logWeight();
    expect(screen.getByText('One week')).toBeOnTheScreen();
    await advanceTime(BANNER_MS);
    expect(screen.getByText('Comeback')).toBeOnTheScreen();
  });

  test('stores the badges of an existing history without celebrating', async () => {
    const { storage } = await renderApp({ demo: 'oneMonth' });
    expect(screen.queryByText('Badge earned')).toBeNull();
    expect(await listStoredBadges(storage)).toContain('streak30');
  });

  test('stores the badges of an import without celebrating', async () => {
    const { store, storage } = await renderWithStore();
    await act(() => store.saveRecords('measurements', createReadings(repeatValue(70, 10))));
    await advanceTime();
    expect(screen.queryByText(/Badge earned|Milestone reached/)).toBeNull();
    expect(await listStoredBadges(storage)).toEqual(['firstLog', 'streak7', 'weighIns10']);
  });

  test('shows the first-post badge when its record is saved', async () => {
    const { store } = await renderWithStore();
    await act(() => store.saveRecord('badges', { id: 'firstPost', earnedAt: Date.now() }));
    await advanceTime();
    expect(screen.getByText('First post')).toBeOnTheScreen();
  });

  test('shows a milestone that was reached while the app was closed', async () => {
    const { storage, unmount } = await renderApp();
    unmount();
    await renderApp({ demo: null, storage, now: '2027-02-10T08:00' });
    expect(screen.getByText('30 days in this phase')).toBeOnTheScreen();
  });
});

describe('rating prompt', () => {
  const createServices = () => ({ requestStoreReview: jest.fn(async () => undefined) });

  test('is requested on Habits after a milestone, and not after a relaunch', async () => {
    const services = createServices();
    const { storage, unmount } = await renderApp({ path: '/habits', demo: 'oneMonth', services });
    await advanceTime(BANNER_MS);
    unmount();
    await renderApp({ path: '/habits', demo: null, storage, services });
    await advanceTime(BANNER_MS);
    expect(services.requestStoreReview).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['on Today', { path: '/', demo: 'oneMonth' }],
    ['without a milestone', { path: '/habits', demo: 'empty' }],
  ])('is not requested %s', async (_name, options) => {
    const services = createServices();
    await renderApp({ ...options, services });
    await advanceTime(BANNER_MS);
    expect(services.requestStoreReview).not.toHaveBeenCalled();
  });
});
