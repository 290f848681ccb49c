export type CloudServices = object;

export function createDeviceCloudServices(): CloudServices {
  return {};
}
