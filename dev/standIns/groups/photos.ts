import type { PhotoServices } from '@/lib/core/services/groups/photos';

import { createStandInBiometricLock } from '@/dev/standIns/biometricLock';
import type { StandInOptions } from '@/dev/standIns/options';
import { createStandInPhotoFiles } from '@/dev/standIns/photoFiles';
import { createStandInCamera, createStandInLibrary } from '@/dev/standIns/photoSources';

export function createPhotoStandIns(options: StandInOptions): PhotoServices {
  const cachedUris = new Set<string>();
  return {
    biometricLock: createStandInBiometricLock(options.controls.get('biometrics')),
    camera: createStandInCamera(options, cachedUris),
    photoFiles: createStandInPhotoFiles(options, cachedUris),
    photoLibrary: createStandInLibrary(options, cachedUris),
  };
}
