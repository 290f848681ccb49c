import type { SourceId } from '../sources';

export const TIP_TOPICS = [
  'weight',
  'appetite',
  'movement',
  'sleep',
  'habits',
  'medication',
] as const;

export type Tip = {
  id: string;
  topic: (typeof TIP_TOPICS)[number];
  text: string;
  /** Replaces `text` for a user whose unit is 'lb'. */
  textInPounds?: string;
  /** When set, the tip is only for users whose profile has the same value. */
  isTakingMedication?: boolean;
  sourceIds: readonly SourceId[];
};
