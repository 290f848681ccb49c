import { DEV_CONTACT_EMAIL, getDevApiUrl } from '@/dev/communitySettings';
import { SeededRandom } from '@/dev/demo/random';
import { createFakeEntitlementService } from '@/dev/FakeEntitlementService';
import { createCommunityServer } from '@/lib/core/services/communityServer';
import type { Services } from '@/lib/core/services/services';

import { createStandInBiometricLock } from './biometricLock';
import { createScenarioCloud } from './cloudScenarios';
import { consoleCrashReporter } from './crashReporter';
import { DatePickerStandIn } from './DatePickerStandIn';
import { standInDialogs } from './dialogs';
import { createStandInDocuments } from './documents';
import type { StandInOptions } from './options';
import { createStandInPhotoFiles } from './photoFiles';
import { createStandInCamera, createStandInLibrary } from './photoSources';
import { createReminderStandIn } from './reminders';

const doNothing = (): void => undefined;

/** The services of the browser preview and of the screen tests. */
export function createStandInServices(options: StandInOptions): Services {
  const { storage, clock, controls } = options;
  const apiUrl = controls.get('apiUrl') ?? getDevApiUrl('localhost');
  const cachedPhotoUris = new Set<string>();
  const random = new SeededRandom(Math.floor(Math.random() * 2 ** 31));
  return {
    storage,
    clock,
    createId: () => random.nextId(),
    localeUnit: 'kg',
    connectivity: {
      isOnline: () => controls.get('offline') !== 'true',
      subscribe: () => doNothing,
    },
    crashReporter: consoleCrashReporter,
    dialogs: standInDialogs,
    haptics: { playTick: doNothing, playImpact: doNothing, playSuccess: doNothing },
    entitlement: createFakeEntitlementService(options),
    DatePicker: DatePickerStandIn,
    cloudSync: createScenarioCloud(options),
    communityServer: createCommunityServer(apiUrl, DEV_CONTACT_EMAIL),
    // A browser has no keychain.
    secretStorage: storage,
    documents: createStandInDocuments(options),
    reminders: createReminderStandIn(controls),
    requestStoreReview: async () => console.info('The App Store rating prompt was requested'),
    biometricLock: createStandInBiometricLock(controls.get('biometrics')),
    camera: createStandInCamera(options, cachedPhotoUris),
    photoFiles: createStandInPhotoFiles(options, cachedPhotoUris),
    photoLibrary: createStandInLibrary(options, cachedPhotoUris),
  };
}
