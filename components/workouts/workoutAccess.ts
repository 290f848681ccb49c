import { useLocalSearchParams } from 'expo-router';

import { useIsPremium } from '@/components/premium/entitlementState';
import { findWorkout, type Workout } from '@/lib/content/workouts';

/** Returns the workout named by the route parameter `id`. */
export function useRouteWorkout(): Workout | undefined {
  return findWorkout(useLocalSearchParams<{ id?: string }>().id);
}

export function useIsWorkoutLocked(workout: Workout | undefined): boolean {
  return !useIsPremium() && !workout?.isFree;
}
