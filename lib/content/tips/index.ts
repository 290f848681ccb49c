import { type LocalDate, toDayNumber } from '@/lib/core/model/localDate';
import type { Phase, Profile } from '@/lib/core/model/records';

import { EVERY_PHASE_TIPS } from './everyPhase';
import { MAINTAINING_TIPS } from './maintaining';
import { STARTING_TIPS } from './starting';
import { STOPPED_TIPS } from './stopped';
import { TAPERING_TIPS } from './tapering';
import type { Tip } from './tip';

type TipAudience = Pick<Profile, 'unit' | 'isTakingMedication' | 'isWeightTrackingPaused'>;

const TIPS_BY_PHASE: Record<Phase, readonly Tip[]> = {
  starting: STARTING_TIPS,
  tapering: TAPERING_TIPS,
  stopped: STOPPED_TIPS,
  maintaining: MAINTAINING_TIPS,
};

/** Returns the tips of `phase` that apply to `audience`, with `text` in the user's unit. */
export function listTips(phase: Phase, audience: TipAudience): Tip[] {
  return [...TIPS_BY_PHASE[phase], ...EVERY_PHASE_TIPS]
    .filter(
      ({ isTakingMedication }) =>
        isTakingMedication === undefined || isTakingMedication === audience.isTakingMedication,
    )
    .filter(({ topic }) => topic !== 'weight' || !audience.isWeightTrackingPaused)
    .map((tip) => (audience.unit === 'lb' ? { ...tip, text: tip.textInPounds ?? tip.text } : tip));
}

/** Rotates through the tips of `phase`, one a day. */
export function getTipOfTheDay(phase: Phase, audience: TipAudience, today: LocalDate): Tip {
  const tips = listTips(phase, audience);
  return tips[toDayNumber(today) % tips.length] as Tip;
}
