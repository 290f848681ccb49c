import { createDeviceServices } from '@/lib/core/services/deviceServices';
import type { Services } from '@/lib/core/services/services';

import { createFakeEntitlementService } from './FakeEntitlementService';
import { consoleCrashReporter } from './standIns/crashReporter';
import { createCloudPhoneOverrides } from './standIns/groups/cloud';
import { createCommunityPhoneOverrides } from './standIns/groups/community';

/** The real services, except those that a development phone cannot or should not reach. */
export function createPhoneServices(): Services {
  const deviceServices = createDeviceServices();
  const { storage, clock } = deviceServices;
  const options = { storage, clock, controls: new URLSearchParams() };
  return {
    ...deviceServices,
    crashReporter: consoleCrashReporter,
    entitlement: createFakeEntitlementService(options),
    ...createCloudPhoneOverrides(options),
    ...createCommunityPhoneOverrides(options),
  };
}
