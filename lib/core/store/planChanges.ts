import type { RecordStore } from './recordStore';

import type { LocalDate } from '@/lib/core/model/localDate';
import type { Goal, Phase } from '@/lib/core/model/records';

type GoalChange = Partial<Pick<Goal, 'weightKg' | 'greenPct' | 'yellowPct' | 'waistBaselineDate'>>;

/** Applies `change` from `today` on, so that earlier days keep the goal they had. */
export async function changeGoal(store: RecordStore, today: LocalDate, change: GoalChange) {
  const currentGoal = store.state.getState().collections.goals.at(-1);
  if (!currentGoal) throw new Error('changeGoal requires an existing goal');
  const fieldNames = Object.keys(change) as (keyof GoalChange)[];
  if (fieldNames.every((name) => change[name] === currentGoal[name])) return;
  // After travel westward, the current goal can be dated later than today.
  const date = currentGoal.date > today ? currentGoal.date : today;
  const isNewWeight = (change.weightKg ?? currentGoal.weightKg) !== currentGoal.weightKg;
  const waistBaselineDate = isNewWeight ? date : currentGoal.waistBaselineDate;
  await store.saveRecord('goals', { ...currentGoal, waistBaselineDate, ...change, id: date, date });
}

/**
 * Makes `phase` the current phase from `date`. The current entry is corrected instead of kept
 * when it has the same phase or does not start before `date`.
 */
export async function changePhase(store: RecordStore, phase: Phase, date: LocalDate) {
  const current = store.state.getState().collections.phases.at(-1);
  await store.saveRecord('phases', { id: date, date, phase });
  if (current && current.id !== date && (current.phase === phase || current.date >= date)) {
    await store.deleteRecords('phases', [current.id]);
  }
}
