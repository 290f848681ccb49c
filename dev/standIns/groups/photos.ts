import type { PhotoServices } from '@/lib/core/services/groups/photos';

import type { StandInOptions } from '@/dev/standIns/options';

export function createPhotoStandIns(_options: StandInOptions): PhotoServices {
  return {};
}
