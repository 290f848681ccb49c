export type DocumentServices = object;

export function createDeviceDocumentServices(): DocumentServices {
  return {};
}
