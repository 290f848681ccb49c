import Papa from 'papaparse';

import { findTrigger } from '@/lib/content/triggers';
import { toLocalDate } from '@/lib/core/model/localDate';
import type { CollectionName, Collections, FoodNoiseLog, RecordOf } from '@/lib/core/model/records';
import { formatDisplayValue, getUnitSymbol, type Metric } from '@/lib/core/model/units';

type Cell = string | number | boolean | null;
type ExportTable<Name extends CollectionName> = {
  title: string;
  columns: Record<string, (record: RecordOf<Name>, collections: Collections) => Cell>;
};

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula after white space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

const METRIC_NAMES: Record<Metric, string> = {
  weight: 'Weight',
  waist: 'Waist',
  bodyFat: 'Body fat',
  muscleMass: 'Muscle mass',
  visceralFat: 'Visceral fat',
};

function joinTriggerLabels(ids: readonly string[], { customTriggers }: Collections): string {
  return ids.map((id) => findTrigger(id, customTriggers)?.label ?? id).join('; ');
}

function listAnsweredTriggerIds({ didHelpByTriggerId }: FoodNoiseLog, didHelp: boolean): string[] {
  return Object.keys(didHelpByTriggerId).filter((id) => didHelpByTriggerId[id] === didHelp);
}

/** Titles and headers are part of the file format and are not translated. */
const EXPORT_TABLES: { [Name in CollectionName]: ExportTable<Name> } = {
  // First, because the CSV reader reads the first table that has measurements.
  measurements: {
    title: 'Measurements',
    columns: {
      Date: ({ date }) => date,
      Measurement: ({ metric }) => METRIC_NAMES[metric],
      Value: ({ value }) => value,
      Unit: ({ metric }) => getUnitSymbol(metric, 'kg'),
      'Imperial value': ({ metric, value }) => formatDisplayValue(metric, value, 'lb'),
      'Imperial unit': ({ metric }) => getUnitSymbol(metric, 'lb'),
    },
  },
  foodNoiseLogs: {
    title: 'Food noise',
    columns: {
      Date: ({ date }) => date,
      Time: ({ hour, minute }) =>
        [hour, minute].map((part) => String(part).padStart(2, '0')).join(':'),
      'Intensity (0-10)': ({ intensity }) => intensity,
      'Hunger type': ({ hungerType }) => hungerType,
      Triggers: ({ triggerIds }, collections) => joinTriggerLabels(triggerIds, collections),
      'Counter-move helped': (log, collections) =>
        joinTriggerLabels(listAnsweredTriggerIds(log, true), collections),
      'Counter-move did not help': (log, collections) =>
        joinTriggerLabels(listAnsweredTriggerIds(log, false), collections),
      Note: ({ note }) => note,
    },
  },
  checkIns: {
    title: 'Check-ins',
    columns: {
      Date: ({ date }) => date,
      'Mood (1-5)': ({ mood }) => mood,
      'Sleep (hours)': ({ sleepHours }) => sleepHours,
      'Hunger (1-5)': ({ hunger }) => hunger,
      'Fullness (1-5)': ({ fullness }) => fullness,
    },
  },
  activities: {
    title: 'Activity',
    columns: {
      Date: ({ date }) => date,
      Activity: ({ type }) => type,
      Workout: ({ workoutId }) => workoutId,
      Minutes: ({ minutes }) => minutes,
      Steps: ({ steps }) => steps,
    },
  },
  goals: {
    title: 'Goals',
    columns: {
      From: ({ date }) => date,
      'Goal (kg)': ({ weightKg }) => weightKg,
      'Green zone (%)': ({ greenPct }) => greenPct,
      'Yellow zone (%)': ({ yellowPct }) => yellowPct,
      'Waist baseline from': ({ waistBaselineDate }) => waistBaselineDate,
    },
  },
  phases: { title: 'Phases', columns: { From: ({ date }) => date, Phase: ({ phase }) => phase } },
  profiles: {
    title: 'Profile',
    columns: {
      Joined: ({ createdAt }) => toLocalDate(createdAt),
      'Display unit': ({ unit }) => unit,
      Medication: ({ medication }) => medication,
      'Taking medication': ({ isTakingMedication }) => isTakingMedication,
      'Treatment start': ({ treatmentStartDate }) => treatmentStartDate,
      'Treatment end': ({ treatmentEndDate }) => treatmentEndDate,
      'Starting weight (kg)': ({ startingWeightKg }) => startingWeightKg,
      'Weight tracking paused': ({ isWeightTrackingPaused }) => isWeightTrackingPaused,
      'Terms accepted': ({ consentedAt }) => toLocalDate(consentedAt),
    },
  },
  customTriggers: {
    title: 'Your triggers',
    columns: {
      Trigger: ({ label }) => label,
      Plan: ({ counterMove }) => counterMove,
      Archived: ({ isArchived }) => isArchived,
    },
  },
  // A photo's note stays behind the biometric lock with its image.
  photos: { title: 'Photos', columns: { Date: ({ date }) => date } },
  badges: {
    title: 'Badges',
    columns: { Earned: ({ earnedAt }) => toLocalDate(earnedAt), Badge: ({ id }) => id },
  },
  alertDismissals: {
    title: 'Dismissed alerts',
    columns: {
      Date: ({ date }) => date,
      Alert: ({ metric }) => METRIC_NAMES[metric],
      Level: ({ level }) => level,
    },
  },
};

function buildRows<Name extends CollectionName>(name: Name, collections: Collections): Cell[][] {
  const { columns }: ExportTable<Name> = EXPORT_TABLES[name];
  const records: readonly RecordOf<Name>[] = collections[name];
  const cellReaders = Object.values(columns);
  return [
    Object.keys(columns),
    ...records.map((record) => cellReaders.map((readCell) => readCell(record, collections))),
  ];
}

function serializeRows(rows: Cell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function buildCollectionCsv(name: CollectionName, collections: Collections): string {
  return serializeRows(buildRows(name, collections));
}

/** Returns every collection in one file, each as a table below its title. */
export function buildCompleteCsv(collections: Collections): string {
  const names = Object.keys(EXPORT_TABLES) as CollectionName[];
  return serializeRows(
    names.flatMap((name) => [[EXPORT_TABLES[name].title], ...buildRows(name, collections), []]),
  );
}
