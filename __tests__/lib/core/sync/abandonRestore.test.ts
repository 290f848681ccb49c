import type { StandInCloudServer } from '@/dev/standIns/cloudServer';
import { SyncDevice } from '@/dev/standIns/syncDevice';
import { CloudError } from '@/lib/core/services/cloudError';
import { changePhase } from '@/lib/core/store/planChanges';
import { abandonRestore } from '@/lib/core/sync/abandonRestore';
import { deleteAllData } from '@/lib/core/sync/deleteAllData';

import {
  completeOnboarding,
  createSyncedPhone,
  FIRST_ACCOUNT,
  listWeightValues,
  saveWeight,
  TODAY,
} from './devices';

/** Accepts the offer, loses the connection after the first page, and abandons the restore. */
async function abandonAfterFirstPage(server: StandInCloudServer, tablet: SyncDevice) {
  server.maxPageSize = 10;
  const { interceptCall } = tablet.cloud;
  let pullCount = 0;
  tablet.cloud.interceptCall = async (name, perform) => {
    if (name === 'pullChanges') pullCount += 1;
    if (pullCount > 1) throw new CloudError({ code: 'networkFailure' });
    return perform();
  };
  await tablet.syncWithConsent();
  await abandonRestore(tablet.engine);
  tablet.cloud.interceptCall = interceptCall;
}

async function createDevices() {
  const { server, phone } = await createSyncedPhone('oneMonth');
  return { server, phone, tablet: await SyncDevice.launch(server) };
}

it('keeps a later onboarding from deleting the phase in iCloud', async () => {
  const { server, phone, tablet } = await createDevices();
  const originalPhase = phone.collections.phases.at(-1);
  await abandonAfterFirstPage(server, tablet);
  await changePhase(tablet.store, originalPhase.phase, TODAY);
  await tablet.engine.setEnabled(true);
  await tablet.syncWithConsent();
  await phone.engine.sync();
  expect(phone.collections.phases).toContainEqual(originalPhase);
});

it.each([false, true])(
  'asks before combining when sync is turned on again (unsynced records: %s)',
  async (hasUnsyncedRecords) => {
    const { server, tablet } = await createDevices();
    if (hasUnsyncedRecords) await saveWeight(tablet, 99);
    await abandonAfterFirstPage(server, tablet);
    await completeOnboarding(tablet);
    await tablet.engine.setEnabled(true);
    await tablet.engine.sync();
    expect(tablet.status.decision?.kind).toBe('existingData');
  },
);

it('keeps a record that iCloud lacks', async () => {
  const { server, tablet } = await createDevices();
  await saveWeight(tablet, 99);
  await abandonAfterFirstPage(server, tablet);
  expect(listWeightValues(tablet)).toContain(99);
});

it('leaves the iCloud data within reach of "Delete all data"', async () => {
  const { server, tablet } = await createDevices();
  await abandonAfterFirstPage(server, tablet);
  await deleteAllData(tablet.engine, []);
  await tablet.engine.sync();
  expect(server.listRecords(FIRST_ACCOUNT.accountId)).toEqual([]);
});
