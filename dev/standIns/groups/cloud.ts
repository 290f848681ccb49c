import type { CloudServices } from '@/lib/core/services/groups/cloud';

import type { StandInOptions } from '@/dev/standIns/options';

export function createCloudStandIns(_options: StandInOptions): CloudServices {
  return {};
}

export function createCloudPhoneOverrides(_options: StandInOptions): Partial<CloudServices> {
  return {};
}
