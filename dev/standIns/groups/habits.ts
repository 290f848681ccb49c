import type { HabitServices } from '@/lib/core/services/groups/habits';

import type { StandInOptions } from '@/dev/standIns/options';

export function createHabitStandIns(_options: StandInOptions): HabitServices {
  return {};
}
