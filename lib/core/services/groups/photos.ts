import { type BiometricLock, deviceBiometricLock } from '@/lib/core/services/biometricLock';
import { deviceCamera, type PhotoCamera } from '@/lib/core/services/camera';
import { createDevicePhotoFiles, type PhotoFiles } from '@/lib/core/services/photoFiles';
import { devicePhotoLibrary, type PhotoLibrary } from '@/lib/core/services/photoLibrary';

export type PhotoServices = {
  biometricLock: BiometricLock;
  camera: PhotoCamera;
  photoFiles: PhotoFiles;
  photoLibrary: PhotoLibrary;
};

export function createDevicePhotoServices(): PhotoServices {
  return {
    biometricLock: deviceBiometricLock,
    camera: deviceCamera,
    photoFiles: createDevicePhotoFiles(),
    photoLibrary: devicePhotoLibrary,
  };
}
