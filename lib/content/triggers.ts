import type { CustomTrigger } from '@/lib/core/model/records';

import type { SourceId } from './sources';

export type CounterMove = {
  title: string;
  instructions: string;
  /** What the sources found, with its limits. */
  evidence: string;
  sourceIds: readonly SourceId[];
  timerMinutes?: number;
};

export type Trigger = { id: string; label: string; counterMove: CounterMove };

export const BUILT_IN_TRIGGERS: readonly Trigger[] = [
  {
    id: 'stress',
    label: 'Stress',
    counterMove: {
      title: 'Walk briskly for 15 minutes',
      instructions:
        'Go as if you were catching a bus, then check the urge again. Can’t leave? For 5 minutes, breathe in twice through your nose and out slowly.',
      evidence:
        'In a small study, a brisk walk lowered urges to snack. The breathing was tested for mood, not eating.',
      sourceIds: ['ledochowski2015', 'balban2023'],
      timerMinutes: 15,
    },
  },
  {
    id: 'boredom',
    label: 'Boredom',
    counterMove: {
      title: 'Play a visual puzzle for 3 minutes',
      instructions: 'Cravings lean on mental pictures, so give your mind different ones.',
      evidence: 'In a small study, three minutes of a block puzzle weakened cravings.',
      sourceIds: ['skorkaBrown2015'],
      timerMinutes: 3,
    },
  },
  {
    id: 'tiredness',
    label: 'Tiredness',
    counterMove: {
      title: 'Move tonight’s bedtime an hour earlier',
      instructions: 'Set an alarm for it now. Short sleep turns appetite up.',
      evidence:
        'In one trial, short sleepers who added about an hour ate less. It helps over days, not this minute.',
      sourceIds: ['tasali2022', 'alKhatib2017'],
    },
  },
  {
    id: 'social',
    label: 'Social',
    counterMove: {
      title: 'Decide before you arrive',
      instructions:
        'Pick what you’ll enjoy, and one line: “If I’m offered more, then I’ll ask for a tea.”',
      evidence:
        'People tend to eat more with friends. If-then plans have a modest effect on eating.',
      sourceIds: ['ruddock2019', 'adriaanse2011'],
    },
  },
  {
    id: 'screen',
    label: 'Screen',
    counterMove: {
      title: 'Pause the screen to eat',
      instructions: 'Put it on a plate, sit down, and press play afterwards.',
      evidence:
        'Across 24 short studies, people who ate while distracted ate more, then and later.',
      sourceIds: ['robinson2013'],
    },
  },
  {
    id: 'sightOrSmell',
    label: 'Sight or smell',
    counterMove: {
      title: 'Put it out of reach',
      instructions: 'Move the food, or yourself, further than an arm’s length.',
      evidence: 'In one of two lab trials, fewer people took a snack when it was further away.',
      sourceIds: ['hunter2018'],
    },
  },
  {
    id: 'timeOfDay',
    label: 'Time of day',
    counterMove: {
      title: 'Plan for your peak',
      instructions:
        'Choose a snack or an activity for this hour: “If it’s this time tomorrow, then I’ll…”',
      evidence:
        'In a small study, the body clock put hunger highest in the evening. If-then plans have a modest effect.',
      sourceIds: ['scheer2013', 'adriaanse2011'],
    },
  },
];

export const PHYSICAL_HUNGER_MOVE: CounterMove = {
  title: 'Eat something real',
  instructions: 'Your body is asking for food. Have a meal or snack with some protein.',
  evidence: 'Protein adds modestly to fullness.',
  sourceIds: ['leidy2015'],
};

function toTrigger({ id, label, counterMove }: CustomTrigger): Trigger {
  return {
    id,
    label,
    counterMove: {
      title: counterMove,
      instructions: 'This is your own if-then plan.',
      evidence: 'Across 23 studies, if-then plans had a modest effect on eating.',
      sourceIds: ['adriaanse2011'],
    },
  };
}

/** Returns the built-in or custom trigger with `id`, archived or not. */
export function findTrigger(
  id: string,
  customTriggers: readonly CustomTrigger[],
): Trigger | undefined {
  const customTrigger = customTriggers.find((trigger) => trigger.id === id);
  if (customTrigger) return toTrigger(customTrigger);
  return BUILT_IN_TRIGGERS.find((trigger) => trigger.id === id);
}
