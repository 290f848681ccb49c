import type { ComponentType } from 'react';

import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { Dialogs } from './dialogs';
import type { EntitlementService } from './entitlement';
import type { CloudServices } from './groups/cloud';
import type { CommunityServices } from './groups/community';
import type { DocumentServices } from './groups/documents';
import type { HabitServices } from './groups/habits';
import type { PhotoServices } from './groups/photos';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './storage';

import type { WeightUnit } from '@/lib/core/model/units';

type CoreServices = {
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
};

/** Every platform capability that an entry point supplies to the app. */
export type Services = CoreServices &
  CloudServices &
  CommunityServices &
  DocumentServices &
  HabitServices &
  PhotoServices;
