import {
  type CheckIn,
  type FoodNoiseLog,
  HUNGER_TYPES,
  type HungerType,
} from '@/lib/core/model/records';

import { calculateMeanIntensity } from './cravings';
import { calculateMean } from './statistics';

const SHORT_SLEEP_HOURS = 7;
const MIN_SLEEP_GROUP_DAYS = 5;
/** A smaller difference in mean intensity reads as the same. */
const MIN_SLEEP_DIFFERENCE = 0.5;

type HungerTypeCount = { hungerType: HungerType; logCount: number };

export type TriggerRecord = {
  triggerId: string;
  logCount: number;
  /** How often "Did it help?" was answered, and how often with yes. */
  answerCount: number;
  helpedCount: number;
};

type SleepGroup = { meanIntensity: number; dayCount: number };
type SleepAssociation = {
  afterShortSleep: SleepGroup;
  afterOtherSleep: SleepGroup;
  /** How food noise after short nights compares. */
  finding: 'louder' | 'quieter' | 'same';
};

export function countHungerTypes(logs: readonly FoodNoiseLog[]): HungerTypeCount[] {
  return HUNGER_TYPES.map((hungerType) => ({
    hungerType,
    logCount: logs.filter((log) => log.hungerType === hungerType).length,
  }));
}

/** Returns the most frequent hunger type, or null when there is a tie or no log. */
export function findDominantHungerType(logs: readonly FoodNoiseLog[]): HungerType | null {
  const [first, second] = countHungerTypes(logs).sort((a, b) => b.logCount - a.logCount);
  return first && second && first.logCount > second.logCount ? first.hungerType : null;
}

/** Returns the triggers in `logs`, most frequent first; a tie is ordered by id. */
export function rankTriggers(logs: readonly FoodNoiseLog[]): TriggerRecord[] {
  const triggerIds = [...new Set(logs.flatMap((log) => log.triggerIds))].sort();
  return triggerIds
    .map((triggerId) => {
      const triggerLogs = logs.filter((log) => log.triggerIds.includes(triggerId));
      const answers = triggerLogs.flatMap((log) => log.didHelpByTriggerId[triggerId] ?? []);
      return {
        triggerId,
        logCount: triggerLogs.length,
        answerCount: answers.length,
        helpedCount: answers.filter(Boolean).length,
      };
    })
    .sort((first, second) => second.logCount - first.logCount);
}

function summarizeSleepGroup(
  logs: readonly FoodNoiseLog[],
  checkIns: CheckIn[],
): SleepGroup | null {
  const dailyMeans = checkIns.flatMap(
    ({ date }) => calculateMeanIntensity(logs.filter((log) => log.date === date)) ?? [],
  );
  const meanIntensity = calculateMean(dailyMeans);
  if (meanIntensity === null || dailyMeans.length < MIN_SLEEP_GROUP_DAYS) return null;
  return { meanIntensity, dayCount: dailyMeans.length };
}

/**
 * Compares food noise after nights under 7 hours with other nights; null with under 5 days on
 * either side. A check-in holds the night before its date, and each day counts once.
 */
export function calculateSleepAssociation(
  logs: readonly FoodNoiseLog[],
  checkIns: readonly CheckIn[],
): SleepAssociation | null {
  const shortNights = checkIns.filter(({ sleepHours }) => sleepHours < SHORT_SLEEP_HOURS);
  const otherNights = checkIns.filter(({ sleepHours }) => sleepHours >= SHORT_SLEEP_HOURS);
  const afterShortSleep = summarizeSleepGroup(logs, shortNights);
  const afterOtherSleep = summarizeSleepGroup(logs, otherNights);
  if (!afterShortSleep || !afterOtherSleep) return null;
  const difference = afterShortSleep.meanIntensity - afterOtherSleep.meanIntensity;
  const direction = difference > 0 ? 'louder' : 'quieter';
  const finding = Math.abs(difference) < MIN_SLEEP_DIFFERENCE ? 'same' : direction;
  return { afterShortSleep, afterOtherSleep, finding };
}
