import type { StandInOptions } from '@/dev/standIns/options';
import { createStandInPhotoFiles } from '@/dev/standIns/photoFiles';
import type { PhotoServices } from '@/lib/core/services/groups/photos';

export function createPhotoStandIns({ storage }: StandInOptions): PhotoServices {
  return { photoFiles: createStandInPhotoFiles(storage, new Set()) };
}
