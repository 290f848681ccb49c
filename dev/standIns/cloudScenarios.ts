import { generateHistory, saveDrafts } from '@/dev/demo/history';
import { DEMO_SCENARIOS } from '@/dev/demo/scenarios';
import { toLocalDate } from '@/lib/core/model/localDate';
import { parseDeviceValue } from '@/lib/core/store/deviceValue';
import { decodeEnvelope, getDeviceValueKey } from '@/lib/core/store/storageFormat';
import { syncLinkValue } from '@/lib/core/sync/syncState';
import { toMarkerRecord } from '@/lib/core/sync/zone';

import { StandInCloudServer } from './cloudServer';
import { STAND_IN_ACCOUNT_ID as accountId, StandInCloudSync } from './cloudSync';
import type { StandInOptions } from './options';
import { SyncDevice } from './syncDevice';

type Scenario = (cloud: StandInCloudSync, options: StandInOptions) => unknown;

async function syncOtherPhone(
  server: StandInCloudServer,
  { clock }: StandInOptions,
  photoCount: number,
) {
  const otherPhone = await SyncDevice.launch(server);
  const date = toLocalDate(clock.now());
  await saveDrafts(otherPhone.store, generateHistory(DEMO_SCENARIOS.stable, date));
  for (let index = 0; index < photoCount; index += 1) {
    const id = `photo-${index}`;
    const localFileName = `${id}.jpg`;
    otherPhone.files.set(localFileName, id);
    await otherPhone.store.saveRecord('photos', { id, date, localFileName, note: null });
  }
  await otherPhone.syncWithConsent();
}

/** The values of the `icloud` control. */
const SCENARIOS: Record<string, Scenario> = {
  signedOut: (cloud) => cloud.setAccount({ status: 'noAccount' }),
  restricted: (cloud) => cloud.setAccount({ status: 'restricted' }),
  unavailable: (cloud) => cloud.setAccount({ status: 'temporarilyUnavailable' }),
  otherAccount: (cloud) => cloud.setAccount({ status: 'available', accountId: 'second-account' }),
  full: ({ server }) => (server.isFull = true),
  busy: (cloud) => cloud.failNextCall('pullChanges', { code: 'zoneBusy', retryAfterSeconds: 60 }),
  failing: ({ server }) => (server.maxBatchSize = 0),
  misconfigured: (cloud) => cloud.failNextCall('fetchRecords', { code: 'badContainer' }),
  deletedElsewhere: ({ server }) => server.removeZone(accountId, 'zoneNotFound'),
  removed: ({ server }) => server.removeZone(accountId, 'userDeletedZone'),
  newerVersion({ server }) {
    server.createZone(accountId);
    const records = [{ name: 'newer', expectedTag: null, payload: '{"version":2}' }];
    server.pushRecords({ accountId, records });
  },
  hasData: ({ server }, options) => syncOtherPhone(server, options, 0),
  hasPhotos: ({ server }, options) => syncOtherPhone(server, options, 12),
};

/**
 * The server keeps nothing between launches. Recreating the linked generation without records makes
 * the app upload them again, where a missing zone would read as a deletion on another device.
 */
async function recreateLinkedZone(server: StandInCloudServer, { storage }: StandInOptions) {
  const storedText = await storage.getItem(getDeviceValueKey(syncLinkValue.name));
  const link = parseDeviceValue(syncLinkValue, decodeEnvelope(storedText ?? ''));
  if (!link) return;
  const marker = toMarkerRecord({ ...link, instanceId: String(Math.random()) });
  const records = [{ ...marker, expectedTag: null }];
  server.createZone(link.accountId);
  server.pushRecords({ accountId: link.accountId, records });
}

/** The stand-in cloud of the preview, Expo Go and the screen tests. It transfers no photo data. */
export function createScenarioCloud(options: StandInOptions): StandInCloudSync {
  const { controls } = options;
  const scenarioName = controls.get('icloud') ?? '';
  const latencyMs = Number(controls.get('icloudLatency'));
  const files = { get: (uri: string) => uri, set: () => undefined };
  const cloud = new StandInCloudSync(new StandInCloudServer(), files);
  cloud.isSupported = scenarioName !== 'unsupported';

  let setup: Promise<unknown> | undefined;
  cloud.interceptCall = async (name, perform) => {
    setup ??= recreateLinkedZone(cloud.server, options).then(() =>
      SCENARIOS[scenarioName]?.(cloud, options),
    );
    await setup;
    const isTransfer = ['pullChanges', 'pushRecords', 'downloadAsset'].includes(name);
    if (latencyMs > 0 && isTransfer) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    cloud.isOnline = controls.get('offline') !== 'true' && globalThis.navigator?.onLine !== false;
    return perform();
  };
  return cloud;
}
