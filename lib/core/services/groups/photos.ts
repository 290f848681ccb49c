export type PhotoServices = object;

export function createDevicePhotoServices(): PhotoServices {
  return {};
}
