import Constants from 'expo-constants';

import { createCommunityServer } from '@/lib/core/services/communityServer';
import { createDeviceServices } from '@/lib/core/services/deviceServices';
import type { Services } from '@/lib/core/services/services';
import { loadNativeCloudSync } from '@/modules/cloud-sync';

import { DEV_CONTACT_EMAIL, getDevApiUrl } from './communitySettings';
import { createFakeEntitlementService } from './FakeEntitlementService';
import { createScenarioCloud } from './standIns/cloudScenarios';
import { consoleCrashReporter } from './standIns/crashReporter';

/** The real services, except those that a development phone cannot or should not reach. */
export function createPhoneServices(): Services {
  const deviceServices = createDeviceServices();
  const { storage, clock } = deviceServices;
  const options = { storage, clock, controls: new URLSearchParams() };
  // The development server runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    ...deviceServices,
    crashReporter: consoleCrashReporter,
    entitlement: createFakeEntitlementService(options),
    // A development build has the native module and uses iCloud; Expo Go does not.
    cloudSync: loadNativeCloudSync() ? deviceServices.cloudSync : createScenarioCloud(options),
    communityServer: createCommunityServer(getDevApiUrl(hostname), DEV_CONTACT_EMAIL),
  };
}
