import { z } from 'zod';

import type { LocalDate } from './localDate';
import { isInMetricRange, METRICS, WEIGHT_UNITS } from './units';

export const PHASES = ['starting', 'tapering', 'stopped', 'maintaining'] as const;
export type Phase = (typeof PHASES)[number];

export const MEDICATIONS = ['semaglutide', 'tirzepatide', 'other', 'none'] as const;
export type Medication = (typeof MEDICATIONS)[number];

export const HUNGER_TYPES = ['physical', 'emotional', 'habit'] as const;
export type HungerType = (typeof HUNGER_TYPES)[number];

/** The profile has this id on every device. */
export const PROFILE_ID = 'profile';
export const MAX_NOTE_LENGTH = 280;
export const MAX_INTENSITY = 10;
export const MAX_SLEEP_HOURS = 14;
export const MAX_ACTIVITY_MINUTES = 600;

const localDate = z.iso.date();
/** Milliseconds since the Unix epoch. */
const timestamp = z.number();
const weightKg = z.number().refine((value) => isInMetricRange('weight', value));
const rating = z.int().min(1).max(5);

const baseRecord = z.object({ id: z.string().min(1), updatedAt: timestamp });

/** What remains of a deleted record. */
export const tombstoneSchema = baseRecord.extend({ isDeleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** An absent value is null, never undefined, so that an update can clear it. */
export const recordSchemas = {
  profiles: baseRecord.extend({
    unit: z.enum(WEIGHT_UNITS),
    medication: z.enum(MEDICATIONS).nullable(),
    isTakingMedication: z.boolean().nullable(),
    treatmentStartDate: localDate.nullable(),
    treatmentEndDate: localDate.nullable(),
    startingWeightKg: weightKg.nullable(),
    isWeightTrackingPaused: z.boolean(),
    ageConfirmed: z.boolean(),
    consentVersion: z.int(),
    consentedAt: timestamp,
    createdAt: timestamp,
  }),
  /** A goal applies from `date` until the next goal. Its id is its date. */
  goals: baseRecord.extend({
    date: localDate,
    weightKg,
    greenPct: z.number().positive(),
    yellowPct: z.number().positive(),
    /** The first waist reading on or after this date is the waist baseline. */
    waistBaselineDate: localDate,
  }),
  /** A phase applies from `date` until the next phase. */
  phases: baseRecord.extend({ date: localDate, phase: z.enum(PHASES) }),
  measurements: baseRecord
    .extend({ date: localDate, metric: z.enum(METRICS), value: z.number() })
    .refine(({ metric, value }) => isInMetricRange(metric, value)),
  /** `date`, `hour` and `minute` are local to where the log was made; travel does not move them. */
  foodNoiseLogs: baseRecord.extend({
    loggedAt: timestamp,
    date: localDate,
    hour: z.int().min(0).max(23),
    minute: z.int().min(0).max(59),
    intensity: z.int().min(0).max(MAX_INTENSITY),
    hungerType: z.enum(HUNGER_TYPES),
    triggerIds: z.array(z.string()),
    note: z.string().nullable(),
    /** The answers to "Did it help?". */
    didHelpByTriggerId: z.record(z.string(), z.boolean()),
  }),
  customTriggers: baseRecord.extend({
    label: z.string(),
    counterMove: z.string(),
    isArchived: z.boolean(),
  }),
  /** A check-in's id is its date, which makes it unique per day on every device. */
  checkIns: baseRecord.extend({
    date: localDate,
    mood: rating,
    sleepHours: z.number().min(0).max(MAX_SLEEP_HOURS),
    hunger: rating,
    fullness: rating,
  }),
  activities: baseRecord.extend({
    date: localDate,
    type: z.enum(['walk', 'workout']),
    workoutId: z.string().nullable(),
    minutes: z.int().min(1).max(MAX_ACTIVITY_MINUTES),
    steps: z.int().min(0).nullable(),
  }),
  photos: baseRecord.extend({
    date: localDate,
    localFileName: z.string(),
    note: z.string().nullable(),
  }),
  /** A badge's id is its code. */
  badges: baseRecord.extend({ earnedAt: timestamp }),
  alertDismissals: baseRecord.extend({
    date: localDate,
    metric: z.enum(METRICS),
    level: z.enum(['possible', 'confirmed']),
  }),
};

export type CollectionName = keyof typeof recordSchemas;
export const COLLECTION_NAMES = Object.keys(recordSchemas) as CollectionName[];

export type RecordOf<Name extends CollectionName> = z.infer<(typeof recordSchemas)[Name]>;
/** A record as a caller supplies it; the store sets `updatedAt`. */
export type RecordDraft<Name extends CollectionName> = Omit<RecordOf<Name>, 'updatedAt'> & {
  id: string;
};
/** The live records of every collection, each in ascending date order. */
export type Collections = { [Name in CollectionName]: readonly RecordOf<Name>[] };

export type Profile = RecordOf<'profiles'>;
export type Goal = RecordOf<'goals'>;
export type PhasePeriod = RecordOf<'phases'>;
export type Measurement = RecordOf<'measurements'>;
export type FoodNoiseLog = RecordOf<'foodNoiseLogs'>;
export type CustomTrigger = RecordOf<'customTriggers'>;
export type CheckIn = RecordOf<'checkIns'>;
export type ActivityLog = RecordOf<'activities'>;
export type ProgressPhoto = RecordOf<'photos'>;
export type AlertDismissal = RecordOf<'alertDismissals'>;

export type MeasurementSample = { date: LocalDate; value: number };
