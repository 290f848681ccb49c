import type { Phase } from '@/lib/core/model/records';

import type { CounterMove } from './triggers';

export const PLAN_ACTIONS = {
  protein: {
    title: 'Include a protein food at each meal',
    instructions:
      'Eggs, yoghurt, beans, fish or tofu all count. If you have kidney disease, ask your clinician first.',
    evidence: 'Protein adds modestly to fullness and helps keep lean tissue.',
    sourceIds: ['leidy2015', 'mozaffarian2025'],
  },
  ifThenPlan: {
    title: 'Write one if-then plan',
    instructions:
      'Pick your hardest time of day and name what you will do: “If it’s 9 pm, then I’ll make a tea.”',
    evidence: 'Across 23 studies, if-then plans had a modest effect on eating.',
    sourceIds: ['adriaanse2011'],
  },
  bedtime: {
    title: 'Go to bed an hour earlier',
    instructions: 'Choose the nights now, and set an alarm for winding down.',
    evidence: 'In one trial, short sleepers who added about an hour ate less without dieting.',
    sourceIds: ['tasali2022'],
  },
  walk: {
    title: 'Put three walks in your calendar',
    instructions: 'Any length counts. Build toward 150 active minutes a week.',
    evidence: 'People who keep weight off tend to be more active. That is a link, not a promise.',
    sourceIds: ['bull2020', 'donnelly2009'],
  },
  strength: {
    title: 'Do two short strength sessions',
    instructions: 'The routines on Habits need no equipment.',
    evidence: 'In trials of older adults losing weight, strength work preserved most lean tissue.',
    sourceIds: ['sardeli2018', 'cdcActivity'],
  },
  logFoodNoise: {
    title: 'Log food noise once a day',
    instructions: 'Quiet days count too. They give you something to compare with.',
    evidence: 'Experts describe food noise as persistent, unwanted thoughts about food.',
    sourceIds: ['dhurandhar2025'],
  },
  regularMeals: {
    title: 'Eat regular meals, with protein in each',
    instructions:
      'Keep to them even when your appetite is quiet. If you have kidney disease, ask your clinician first.',
    evidence: 'Some of any weight lost is lean tissue, and protein helps keep it.',
    sourceIds: ['look2025', 'leidy2015'],
  },
} satisfies Record<string, CounterMove>;

export type PlanActionId = keyof typeof PLAN_ACTIONS;

export const DEFAULT_ACTION_IDS: Record<Phase, readonly PlanActionId[]> = {
  starting: ['protein', 'strength', 'walk'],
  tapering: ['logFoodNoise', 'ifThenPlan', 'walk'],
  stopped: ['protein', 'ifThenPlan', 'walk'],
  maintaining: ['walk', 'ifThenPlan', 'strength'],
};

/** Below the range, no action aims at eating less. */
export const BELOW_RANGE_ACTION_IDS: readonly PlanActionId[] = ['regularMeals', 'strength'];
