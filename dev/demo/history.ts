import { set } from 'date-fns';

import { CONSENT_VERSION } from '@/lib/core/model/consent';
import { type LocalDate, shiftDate, toStartOfDay } from '@/lib/core/model/localDate';
import {
  COLLECTION_NAMES,
  type CollectionName,
  HUNGER_TYPES,
  PROFILE_ID,
  type RecordDraft,
} from '@/lib/core/model/records';
import type { Metric } from '@/lib/core/model/units';
import type { RecordStore } from '@/lib/core/store/recordStore';

import { SeededRandom } from './random';
import type { DemoScenario } from './scenarios';

export type RecordDrafts = { [Name in CollectionName]?: RecordDraft<Name>[] };

const LOG_HOURS = [8, 10, 13, 15, 16, 17, 19, 20, 21, 21, 22, 22];
const TRIGGER_IDS = ['boredom', 'boredom', 'boredom', 'tiredness', 'tiredness', 'screen', 'stress'];
const NOTES = ['After the late meeting', 'Walked past the bakery', 'Skipped lunch'];

function createSetupRecords(scenario: DemoScenario, today: LocalDate): RecordDrafts {
  const firstDate = shiftDate(today, -scenario.dayCount);
  const phaseDate = shiftDate(today, -scenario.phaseDayCount);
  const createdAt = toStartOfDay(firstDate).getTime();
  const hasEarlierPhase = firstDate < phaseDate && scenario.phase !== 'tapering';
  return {
    profiles: [
      {
        id: PROFILE_ID,
        unit: 'kg',
        medication: 'semaglutide',
        isTakingMedication: false,
        treatmentStartDate: scenario.phase === 'starting' ? firstDate : shiftDate(firstDate, -400),
        treatmentEndDate: phaseDate,
        startingWeightKg: 89,
        isWeightTrackingPaused: false,
        ageConfirmed: true,
        consentVersion: CONSENT_VERSION,
        consentedAt: createdAt,
        createdAt,
        ...scenario.profile,
      },
    ],
    goals: [
      {
        id: firstDate,
        date: firstDate,
        weightKg: scenario.goalWeightKg,
        greenPct: 2,
        yellowPct: 4,
        waistBaselineDate: firstDate,
      },
    ],
    phases: [
      ...(hasEarlierPhase ? [{ id: 'phase-1', date: firstDate, phase: 'tapering' as const }] : []),
      { id: 'phase-2', date: phaseDate, phase: scenario.phase },
    ],
  };
}

function createMeasurements(scenario: DemoScenario, daysAgo: number, random: SeededRandom) {
  const trendKg = scenario.getTrendKg(daysAgo);
  const values: [Metric, number][] = [['weight', trendKg + 0.3 * random.nextNormal()]];
  if (daysAgo % 7 === 3) {
    values.push(
      ['waist', 82 + (trendKg - 70) * 0.6 + 0.3 * random.nextNormal()],
      ['bodyFat', 27 + (trendKg - 70) * 0.3 + 0.4 * random.nextNormal()],
      ['muscleMass', 46 + 0.3 * random.nextNormal()],
      ['visceralFat', random.nextInteger(7, 8)],
    );
  }
  return values.map(([metric, value]) => ({ metric, value: Math.round(value * 10) / 10 }));
}

function createFoodNoiseLog(
  date: LocalDate,
  sleepHours: number,
  random: SeededRandom,
): RecordDraft<'foodNoiseLogs'> {
  const hour = random.pickItem(LOG_HOURS);
  const minute = random.nextInteger(0, 59);
  const triggerId = random.pickItem(TRIGGER_IDS);
  const intensity = (hour - 6) / 2.8 + (sleepHours < 7 ? 1.5 : 0) + random.nextNormal();
  return {
    id: random.nextId(),
    loggedAt: set(toStartOfDay(date), { hours: hour, minutes: minute }).getTime(),
    date,
    hour,
    minute,
    intensity: Math.max(0, Math.min(10, Math.round(intensity))),
    hungerType: random.pickItem([...HUNGER_TYPES, 'habit']),
    triggerIds: [triggerId],
    note: random.nextBoolean(0.15) ? random.pickItem(NOTES) : null,
    didHelpByTriggerId: random.nextBoolean(0.6) ? { [triggerId]: random.nextBoolean(0.75) } : {},
  };
}

/** Generates the same history for the same `scenario` and `today`. */
export function generateHistory(scenario: DemoScenario, today: LocalDate): RecordDrafts {
  const random = new SeededRandom(7);
  const measurements: RecordDraft<'measurements'>[] = [];
  const foodNoiseLogs: RecordDraft<'foodNoiseLogs'>[] = [];
  const checkIns: RecordDraft<'checkIns'>[] = [];
  const activities: RecordDraft<'activities'>[] = [];
  for (let daysAgo = scenario.dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = shiftDate(today, -daysAgo);
    if (scenario.isWeighInDay(daysAgo)) {
      for (const reading of createMeasurements(scenario, daysAgo, random)) {
        measurements.push({ id: random.nextId(), date, ...reading });
      }
    }
    if (!scenario.isDiaryDay(daysAgo)) continue;
    const sleepHours = random.nextInteger(11, 17) / 2;
    const mood = random.nextInteger(3, 5);
    const hunger = random.nextInteger(2, 4);
    checkIns.push({ id: date, date, mood, sleepHours, hunger, fullness: 6 - hunger });
    for (let logCount = random.nextInteger(2, 4); logCount > 0; logCount -= 1) {
      foodNoiseLogs.push(createFoodNoiseLog(date, sleepHours, random));
    }
    if (random.nextBoolean(0.55)) {
      const minutes = random.nextInteger(3, 9) * 5;
      const id = random.nextId();
      activities.push({ id, date, type: 'walk', workoutId: null, minutes, steps: minutes * 108 });
    }
  }
  const setupRecords = createSetupRecords(scenario, today);
  return { ...setupRecords, measurements, foodNoiseLogs, checkIns, activities };
}

export async function saveDrafts(store: RecordStore, drafts: RecordDrafts): Promise<void> {
  for (const name of COLLECTION_NAMES) await store.saveRecords(name, drafts[name] ?? []);
}
