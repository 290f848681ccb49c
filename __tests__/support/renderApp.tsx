import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/root/AppProviders';
import { seedStorage } from '@/dev/demo/seed';
import { createStandInServices } from '@/dev/standIns/createStandInServices';
import { DialogHost } from '@/dev/standIns/dialogs';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { systemClock } from '@/lib/core/services/clock';
import { RecordStore } from '@/lib/core/store/recordStore';

export const TODAY = '2027-01-10';

/** Advances the fake clock and lets pending promises and renders finish. */
export function advanceTime(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Renders the whole app through the real router and store, with stand-in services and fake timers.
 * `demo: null` starts without a profile; pass an earlier `storage` with it to simulate a relaunch.
 */
export async function renderApp({
  path = '/',
  demo = 'empty',
  records = {},
  now = `${TODAY}T19:30`,
  controls = {},
  storage = createMemoryStorage(),
  services: serviceOverrides = {},
} = {}) {
  jest.useFakeTimers({ now: parseISO(now) });
  if (demo) await seedStorage(storage, systemClock, { demo, records });
  const services = {
    ...createStandInServices({
      storage,
      clock: systemClock,
      controls: new URLSearchParams(controls),
    }),
    crashReporter: { reportError: jest.fn() },
    ...serviceOverrides,
  };
  const wrapper = ({ children }) => (
    <AppProviders services={services}>
      {children}
      <DialogHost />
    </AppProviders>
  );
  const result = renderRouter('./app', { initialUrl: path, wrapper });
  await advanceTime();
  return { ...result, services, storage };
}

/** Loads the collections from `storage` afresh, as the next launch would. */
export async function readCollections(storage) {
  const store = new RecordStore(storage, systemClock);
  await store.load();
  return store.state.getState().collections;
}

/** Presses the last control with `role` and `name`, which is the one on the top screen. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await advanceTime();
}

export async function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime();
}
