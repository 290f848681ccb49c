import { getHabitSummary, type HabitSummary } from '@/lib/core/insights/habits';
import { useToday } from '@/lib/core/services/today';
import { useCollections } from '@/lib/core/store/hooks';

export function useHabitSummary(): HabitSummary {
  return getHabitSummary(useCollections(), useToday());
}
