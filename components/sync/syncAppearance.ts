import type { IconName } from '@/components/ui/Icon';

import type { SyncStateName } from './syncContext';

export const SYNC_ICONS: Record<SyncStateName, IconName> = {
  unsupported: 'phone-portrait-outline',
  upToDate: 'cloud-done-outline',
  syncing: 'sync-outline',
  off: 'cloud-offline-outline',
  signedOut: 'cloud-offline-outline',
  restricted: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
  accountUnavailable: 'person-circle-outline',
  storageFull: 'alert-circle-outline',
  busy: 'time-outline',
  updateRequired: 'arrow-up-circle-outline',
  misconfigured: 'alert-circle-outline',
  failed: 'alert-circle-outline',
  existingData: 'cloud-download-outline',
  accountChanged: 'person-circle-outline',
  deletedElsewhere: 'trash-outline',
  uploadAgain: 'cloud-upload-outline',
};
