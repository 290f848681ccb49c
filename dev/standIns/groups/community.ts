import type { CommunityServices } from '@/lib/core/services/groups/community';

import type { StandInOptions } from '@/dev/standIns/options';

export function createCommunityStandIns(_options: StandInOptions): CommunityServices {
  return {};
}

export function createCommunityPhoneOverrides(
  _options: StandInOptions,
): Partial<CommunityServices> {
  return {};
}
