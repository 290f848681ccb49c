import type { Tip } from './tip';

export const EVERY_PHASE_TIPS: readonly Tip[] = [
  {
    id: 'missedDay',
    topic: 'habits',
    text: 'One missed day doesn’t undo a habit.',
    sourceIds: ['lally2010'],
  },
  {
    id: 'extraHour',
    topic: 'sleep',
    text: 'In one trial, short sleepers who added about an hour ate less without dieting.',
    sourceIds: ['tasali2022'],
  },
];
