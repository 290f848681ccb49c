import type { ExerciseId } from '@/lib/content/exercises';

import type { Motion } from '../pose';
import { CHAIR_MOTIONS } from './chair';
import { FLOOR_MOTIONS } from './floor';
import { STANDING_MOTIONS } from './standing';

export const MOTIONS: Record<ExerciseId, Motion> = {
  ...CHAIR_MOTIONS,
  ...STANDING_MOTIONS,
  ...FLOOR_MOTIONS,
};
