import { checkIn } from './checkIn';
import { common } from './common';
import { community } from './community';
import { deletion } from './deletion';
import { foodNoise } from './foodNoise';
import { habits } from './habits';
import { insights } from './insights';
import { me } from './me';
import { onboarding } from './onboarding';
import { photos } from './photos';
import { premium } from './premium';
import { reminders } from './reminders';
import { report } from './report';
import { sync } from './sync';
import { system } from './system';
import { today } from './today';
import { track } from './track';
import { transfer } from './transfer';
import { workoutText } from './workouts';

export const englishCatalogue = {
  checkIn,
  common,
  community,
  deletion,
  foodNoise,
  habits,
  insights,
  me,
  onboarding,
  photos,
  premium,
  reminders,
  report,
  sync,
  system,
  today,
  track,
  transfer,
  workouts: workoutText,
} as const;
