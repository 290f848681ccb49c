import type { Services } from '@/lib/core/services/services';

import { DatePickerStandIn } from './DatePickerStandIn';
import { consoleCrashReporter } from './crashReporter';
import { standInDialogs } from './dialogs';
import { createCloudStandIns } from './groups/cloud';
import { createCommunityStandIns } from './groups/community';
import { createDocumentStandIns } from './groups/documents';
import { createHabitStandIns } from './groups/habits';
import { createPhotoStandIns } from './groups/photos';
import type { StandInOptions } from './options';

import { createFakeEntitlementService } from '@/dev/FakeEntitlementService';
import { SeededRandom } from '@/dev/demo/random';

const doNothing = (): void => undefined;

/** The services of the browser preview and of the screen tests. */
export function createStandInServices(options: StandInOptions): Services {
  const random = new SeededRandom(Math.floor(Math.random() * 2 ** 31));
  return {
    storage: options.storage,
    clock: options.clock,
    createId: () => random.nextId(),
    localeUnit: 'kg',
    connectivity: {
      isOnline: () => options.controls.get('offline') !== 'true',
      subscribe: () => doNothing,
    },
    crashReporter: consoleCrashReporter,
    dialogs: standInDialogs,
    haptics: { playTick: doNothing, playImpact: doNothing, playSuccess: doNothing },
    entitlement: createFakeEntitlementService(options),
    DatePicker: DatePickerStandIn,
    ...createCloudStandIns(options),
    ...createCommunityStandIns(options),
    ...createDocumentStandIns(options),
    ...createHabitStandIns(options),
    ...createPhotoStandIns(options),
  };
}
