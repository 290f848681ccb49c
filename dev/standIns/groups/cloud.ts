import type { CloudServices } from '@/lib/core/services/groups/cloud';
import { loadNativeCloudSync } from '@/modules/cloud-sync';

import { createScenarioCloud } from '@/dev/standIns/cloudScenarios';
import type { StandInOptions } from '@/dev/standIns/options';

export function createCloudStandIns(options: StandInOptions): CloudServices {
  return { cloudSync: createScenarioCloud(options) };
}

/** A development build has the native module and uses iCloud; Expo Go does not. */
export function createCloudPhoneOverrides(options: StandInOptions): Partial<CloudServices> {
  return loadNativeCloudSync() ? {} : createCloudStandIns(options);
}
