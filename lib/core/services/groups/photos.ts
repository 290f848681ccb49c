import { createDevicePhotoFiles, type PhotoFiles } from '@/lib/core/services/photoFiles';

export type PhotoServices = { photoFiles: PhotoFiles };

export function createDevicePhotoServices(): PhotoServices {
  return { photoFiles: createDevicePhotoFiles() };
}
