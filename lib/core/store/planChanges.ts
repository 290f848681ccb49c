import type { LocalDate } from '@/lib/core/model/localDate';
import { IS_TAKING_MEDICATION_BY_PHASE, isMedication } from '@/lib/core/model/medication';
import { type Goal, type Phase, PROFILE_ID } from '@/lib/core/model/records';

import type { RecordStore } from './recordStore';

type GoalChange = Partial<Pick<Goal, 'weightKg' | 'greenPct' | 'yellowPct' | 'waistBaselineDate'>>;

/** Applies `change` from `today` on, so that earlier days keep the goal they had. */
export async function changeGoal(store: RecordStore, today: LocalDate, change: GoalChange) {
  const { goals } = store.state.getState().collections;
  const currentGoal = goals.at(-1);
  if (!currentGoal) throw new Error('changeGoal requires an existing goal');
  const fieldNames = Object.keys(change) as (keyof GoalChange)[];
  if (fieldNames.every((name) => change[name] === currentGoal[name])) return;
  // After travel westward, the current goal can be dated later than today.
  const date = currentGoal.date > today ? currentGoal.date : today;
  // A new weight restarts the waist baseline, unless it reverts a change made on the same day.
  const weightKg = change.weightKg ?? currentGoal.weightKg;
  const sameWeightGoal = [currentGoal, goals.findLast((goal) => goal.date < date)].find(
    (goal) => goal?.weightKg === weightKg,
  );
  const waistBaselineDate = sameWeightGoal?.waistBaselineDate ?? date;
  await store.saveRecord('goals', { ...currentGoal, waistBaselineDate, ...change, id: date, date });
}

/**
 * Makes `phase` the current phase from `date`. The current entry is corrected instead of kept
 * when it has the same phase or does not start before `date`. Correcting it to the previous
 * phase resumes that phase from its own start date.
 */
export async function changePhase(store: RecordStore, phase: Phase, date: LocalDate) {
  const { phases } = store.state.getState().collections;
  const current = phases.at(-1);
  if (
    current &&
    current.date >= date &&
    current.phase !== phase &&
    phases.at(-2)?.phase === phase
  ) {
    await store.deleteRecords('phases', [current.id]);
    return;
  }
  await store.saveRecord('phases', { id: date, date, phase });
  if (current && current.id !== date && (current.phase === phase || current.date >= date)) {
    await store.deleteRecords('phases', [current.id]);
  }
}

/** Sets the medication status that `phase` implies, since tips, alerts and the report read it. */
export async function alignMedicationStatus(store: RecordStore, phase: Phase) {
  const [profile] = store.state.getState().collections.profiles;
  const isTakingMedication = IS_TAKING_MEDICATION_BY_PHASE[phase];
  if (!profile || !isMedication(profile.medication) || isTakingMedication === null) return;
  const treatmentEndDate = isTakingMedication ? null : profile.treatmentEndDate;
  await store.patchRecord('profiles', PROFILE_ID, { isTakingMedication, treatmentEndDate });
}
