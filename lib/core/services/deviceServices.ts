import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createBugsnagReporter } from './bugsnagReporter';
import { systemClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { DeviceDatePicker } from './datePicker';
import { deviceDialogs } from './dialogs';
import { unavailableEntitlementService } from './entitlement';
import { createDeviceCloudServices } from './groups/cloud';
import { createDeviceCommunityServices } from './groups/community';
import { createDeviceDocumentServices } from './groups/documents';
import { createDeviceHabitServices } from './groups/habits';
import { createDevicePhotoServices } from './groups/photos';
import { deviceHaptics } from './haptics';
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
    ...createDeviceCloudServices(),
    ...createDeviceCommunityServices(),
    ...createDeviceDocumentServices(),
    ...createDeviceHabitServices(),
    ...createDevicePhotoServices(),
  };
}
