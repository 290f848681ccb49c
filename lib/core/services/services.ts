import type { ComponentType } from 'react';

import type { WeightUnit } from '@/lib/core/model/units';

import type { BiometricLock } from './biometricLock';
import type { PhotoCamera } from './camera';
import type { Clock } from './clock';
import type { CloudSync } from './cloudSync';
import type { CommunityServer } from './communityServer';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { Dialogs } from './dialogs';
import type { Documents } from './documents';
import type { EntitlementService } from './entitlement';
import type { Haptics } from './haptics';
import type { PhotoFiles } from './photoFiles';
import type { PhotoLibrary } from './photoLibrary';
import type { ReminderService } from './reminders';
import type { SecretStorage } from './secretStorage';
import type { KeyValueStorage } from './storage';

/** Every platform capability that an entry point supplies to the app. */
export type Services = {
  storage: KeyValueStorage;
  clock: Clock;
  createId(): string;
  /** The unit that the phone's region uses for body weight. */
  localeUnit: WeightUnit;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  dialogs: Dialogs;
  haptics: Haptics;
  entitlement: EntitlementService;
  DatePicker: ComponentType<DatePickerProps>;
  cloudSync: CloudSync;
  communityServer: CommunityServer;
  secretStorage: SecretStorage;
  documents: Documents;
  reminders: ReminderService;
  /** Asks the system to show its rating prompt. Rejects while the app is in the background. */
  requestStoreReview(): Promise<void>;
  biometricLock: BiometricLock;
  camera: PhotoCamera;
  photoFiles: PhotoFiles;
  photoLibrary: PhotoLibrary;
};
