import { type CloudSync, createDeviceCloudSync } from '@/lib/core/services/cloudSync';

export type CloudServices = { cloudSync: CloudSync };

export function createDeviceCloudServices(): CloudServices {
  return { cloudSync: createDeviceCloudSync() };
}
