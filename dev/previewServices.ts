import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseISO } from 'date-fns';
import { AccessibilityInfo, TextInput } from 'react-native';

import { type Clock, systemClock } from '@/lib/core/services/clock';
import type { Services } from '@/lib/core/services/services';
import type { KeyValueStorage } from '@/lib/core/services/storage';

import { DEMO_SCENARIOS, type DemoName } from './demo/scenarios';
import { seedStorage } from './demo/seed';
import { createStandInServices } from './standIns/createStandInServices';
import { createMemoryStorage } from './standIns/memoryStorage';

const CONTROLS_KEY = 'preview/controls';
const DEMO_KEY = 'preview/demo';

/** Makes text inputs and switches look as they do on iOS. */
const PHONE_STYLES = `
  input, textarea { outline: none }
  div:has(> [role=switch]) { width: 51px !important; height: 31px !important }
  div:has(> [role=switch]) > :first-child { height: 100%; border-radius: 16px !important }
  div:has(> [role=switch]) > :nth-child(2) {
    width: 27px !important; height: 27px !important; margin-left: 2px !important; background: #fff !important;
  }
  div:has(> [role=switch]:checked) > :nth-child(2) { margin-left: -29px !important }
`;

/** Remembers the query parameters for this browser tab, since navigation drops them. */
function readControls(): URLSearchParams {
  const controls = new URLSearchParams(sessionStorage.getItem(CONTROLS_KEY) ?? '');
  new URLSearchParams(location.search).forEach((value, name) => controls.set(name, value));
  sessionStorage.setItem(CONTROLS_KEY, controls.toString());
  return controls;
}

function createClock(startTime: string | null): Clock {
  if (!startTime) return systemClock;
  const offsetMs = parseISO(startTime).getTime() - Date.now();
  return { now: () => Date.now() + offsetMs };
}

async function openStorage(demoName: string | null, clock: Clock): Promise<KeyValueStorage> {
  // Ten years of records exceed the browser's localStorage quota.
  const storage = demoName === 'tenYears' ? createMemoryStorage() : AsyncStorage;
  if (demoName === null || demoName === (await storage.getItem(DEMO_KEY))) return storage;
  await storage.multiRemove(await storage.getAllKeys());
  if (demoName in DEMO_SCENARIOS) await seedStorage(storage, clock, { demo: demoName as DemoName });
  await storage.setItem(DEMO_KEY, demoName);
  return storage;
}

function injectFailure(storage: KeyValueStorage, failure: string | null): KeyValueStorage {
  const rejectCall = () => Promise.reject(new Error(`Injected storage failure: ${failure}`));
  if (failure === 'read') return { ...storage, multiGet: rejectCall };
  return failure === 'write' ? { ...storage, setItem: rejectCall } : storage;
}

function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  addEventListener('online', () => listener(true), { signal: controller.signal });
  addEventListener('offline', () => listener(false), { signal: controller.signal });
  return () => controller.abort();
}

export async function createPreviewServices(): Promise<Services> {
  // @gorhom/bottom-sheet calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // react-native-web always reports a screen reader.
  Object.assign(AccessibilityInfo, { isScreenReaderEnabled: () => Promise.resolve(false) });
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);

  const controls = readControls();
  const clock = createClock(controls.get('now'));
  const storage = injectFailure(
    await openStorage(controls.get('demo'), clock),
    controls.get('storageFailure'),
  );
  return {
    ...createStandInServices({ storage, clock, controls }),
    localeUnit: navigator.language === 'en-US' ? 'lb' : 'kg',
    connectivity: {
      isOnline: () => navigator.onLine && controls.get('offline') !== 'true',
      subscribe: subscribeToNetwork,
    },
  };
}
