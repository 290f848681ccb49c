import { deviceDocuments, type Documents } from '@/lib/core/services/documents';

export type DocumentServices = { documents: Documents };

export function createDeviceDocumentServices(): DocumentServices {
  return { documents: deviceDocuments };
}
