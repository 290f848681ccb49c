import { generateHistory, saveDrafts } from '@/dev/demo/history';
import { DEMO_SCENARIOS, type DemoName } from '@/dev/demo/scenarios';
import { StandInCloudServer } from '@/dev/standIns/cloudServer';
import { STAND_IN_ACCOUNT_ID } from '@/dev/standIns/cloudSync';
import { SyncDevice } from '@/dev/standIns/syncDevice';

export const TODAY = '2027-01-10';
export const SECOND_ACCOUNT = { status: 'available', accountId: 'second-account' } as const;
export const FIRST_ACCOUNT = { status: 'available', accountId: STAND_IN_ACCOUNT_ID } as const;

export function completeOnboarding(device: SyncDevice, demo: DemoName = 'empty', today = TODAY) {
  return saveDrafts(device.store, generateHistory(DEMO_SCENARIOS[demo], today));
}

/** Returns a phone that has synced `demo` to a new server. */
export async function createSyncedPhone(demo: DemoName = 'empty') {
  const server = new StandInCloudServer();
  const phone = await SyncDevice.launch(server);
  await completeOnboarding(phone, demo);
  await phone.engine.sync();
  return { server, phone };
}

export async function restoreDevice(server: StandInCloudServer) {
  const device = await SyncDevice.launch(server);
  await device.syncWithConsent();
  return device;
}

export async function createSyncedPair(demo: DemoName = 'empty') {
  const { server, phone } = await createSyncedPhone(demo);
  return { server, phone, tablet: await restoreDevice(server) };
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await device.engine.sync();
}

export function saveWeight(device: SyncDevice, value: number, id = 'weight-1') {
  return device.store.saveRecord('measurements', { id, date: TODAY, metric: 'weight', value });
}

export function listWeightValues(device: SyncDevice) {
  return device.collections.measurements.map(({ value }) => value);
}

export function savePhoto(device: SyncDevice, id = 'photo-1') {
  const localFileName = `${id}.jpg`;
  device.files.set(localFileName, `pixels of ${id}`);
  return device.store.saveRecord('photos', { id, date: TODAY, localFileName, note: null });
}

/** Runs `action` once, immediately before the device's next call named `callName`. */
export function runBeforeCall(device: SyncDevice, callName: string, action: () => unknown) {
  let hasRun = false;
  device.cloud.interceptCall = async (name, perform) => {
    if (name === callName && !hasRun) {
      hasRun = true;
      await action();
    }
    return perform();
  };
}

/** Runs `action` once, after the server has handled `callName` and before the response arrives. */
export function runDuringCall(device: SyncDevice, callName: string, action: () => unknown) {
  let hasRun = false;
  device.cloud.interceptCall = async (name, perform) => {
    const result = perform();
    if (name === callName && !hasRun) {
      hasRun = true;
      await action();
    }
    return result;
  };
}
