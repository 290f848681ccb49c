import type { Medication, Phase } from './records';

/** Whether a user in each phase takes the medication. Null where the phase does not imply it. */
export const IS_TAKING_MEDICATION_BY_PHASE: Record<Phase, boolean | null> = {
  starting: true,
  tapering: true,
  stopped: false,
  maintaining: null,
};

export function isMedication(medication: Medication | null): boolean {
  return medication !== null && medication !== 'none';
}
