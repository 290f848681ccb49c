import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { requestReview } from 'expo-store-review';

import { deviceBiometricLock } from './biometricLock';
import { createBugsnagReporter } from './bugsnagReporter';
import { deviceCamera } from './camera';
import { systemClock } from './clock';
import { createDeviceCloudSync } from './cloudSync';
import { createCommunityServer } from './communityServer';
import { createDeviceConnectivity } from './connectivity';
import { DeviceDatePicker } from './datePicker';
import { deviceDialogs } from './dialogs';
import { deviceDocuments } from './documents';
import { unavailableEntitlementService } from './entitlement';
import { deviceHaptics } from './haptics';
import { createDevicePhotoFiles } from './photoFiles';
import { devicePhotoLibrary } from './photoLibrary';
import { createDeviceReminders } from './reminders';
import { keychainStorage } from './secretStorage';
import type { Services } from './services';

export function createDeviceServices(bugsnagApiKey?: string): Services {
  return {
    storage: AsyncStorage,
    clock: systemClock,
    createId: randomUUID,
    localeUnit: getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg',
    // Before the crash reporter, which subscribes to NetInfo and would start its default probe.
    connectivity: createDeviceConnectivity(),
    crashReporter: createBugsnagReporter(bugsnagApiKey),
    dialogs: deviceDialogs,
    haptics: deviceHaptics,
    entitlement: unavailableEntitlementService,
    DatePicker: DeviceDatePicker,
    cloudSync: createDeviceCloudSync(),
    // app.config.js refuses a release build without these variables.
    communityServer: createCommunityServer(
      process.env.EXPO_PUBLIC_API_URL ?? '',
      process.env.EXPO_PUBLIC_CONTACT_EMAIL ?? '',
    ),
    secretStorage: keychainStorage,
    documents: deviceDocuments,
    reminders: createDeviceReminders(),
    requestStoreReview: requestReview,
    biometricLock: deviceBiometricLock,
    camera: deviceCamera,
    photoFiles: createDevicePhotoFiles(),
    photoLibrary: devicePhotoLibrary,
  };
}
