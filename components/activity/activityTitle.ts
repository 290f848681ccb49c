import { findWorkout } from '@/lib/content/workouts';
import type { ActivityLog } from '@/lib/core/model/records';
import { t } from '@/lib/i18n';

/** A workout logged by a newer version of the app may have an unknown id. */
export function getActivityTitle({ type, workoutId }: ActivityLog): string {
  return findWorkout(workoutId)?.title ?? t(`workouts.entry.${type}`);
}
