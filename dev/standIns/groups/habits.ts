import type { HabitServices } from '@/lib/core/services/groups/habits';

import type { StandInOptions } from '@/dev/standIns/options';
import { createReminderStandIn } from '@/dev/standIns/reminders';

export function createHabitStandIns({ controls }: StandInOptions): HabitServices {
  return {
    reminders: createReminderStandIn(controls),
    requestStoreReview: async () => console.info('The App Store rating prompt was requested'),
  };
}
