import { toDayNumber } from '@/lib/core/model/localDate';
import type { ActivityLog, Collections, Phase, PhasePeriod } from '@/lib/core/model/records';

import { findFirstCompletion, getCurrentLength, type Run } from './runs';

const PHASE_DAY_TARGETS = [30, 90, 180, 365];
const GREEN_DAY_TARGETS = [7, 28, 90, 180];
const ACTIVE_HOUR_TARGETS = [10, 50, 100];

/** `reachedDay` is a day number, or null for a milestone that is still ahead. */
export type Milestone = { target: number; reachedDay: number | null };

export type MilestoneTrack = {
  id: string;
  kind: 'phase' | 'earlierPhase' | 'green' | 'activity';
  phase?: Phase;
  /** Days, or whole hours for `activity`. */
  current: number;
  milestones: Milestone[];
};

function buildPhaseTrack(period: PhasePeriod, next: PhasePeriod | undefined, day: number) {
  const startDay = toDayNumber(period.date);
  const current = Math.max(0, (next ? toDayNumber(next.date) : day) - startDay);
  return {
    id: `phase-${period.id}`,
    kind: next ? 'earlierPhase' : 'phase',
    phase: period.phase,
    current,
    milestones: PHASE_DAY_TARGETS.map((target) => ({
      target,
      reachedDay: current >= target ? startDay + target : null,
    })),
  } satisfies MilestoneTrack;
}

function buildGreenTrack(greenRuns: readonly Run[], day: number): MilestoneTrack {
  return {
    id: 'green',
    kind: 'green',
    current: getCurrentLength(greenRuns, day),
    milestones: GREEN_DAY_TARGETS.map((target) => ({
      target,
      reachedDay: findFirstCompletion(greenRuns, target),
    })),
  };
}

function buildActivityTrack(activities: readonly ActivityLog[]): MilestoneTrack {
  const reachedDays: number[] = [];
  let totalMinutes = 0;
  for (const { date, minutes } of activities) {
    totalMinutes += minutes;
    // One entry is at most 10 hours, so it crosses at most one target.
    const nextTarget = ACTIVE_HOUR_TARGETS[reachedDays.length] ?? Infinity;
    if (totalMinutes >= nextTarget * 60) reachedDays.push(toDayNumber(date));
  }
  return {
    id: 'activity',
    kind: 'activity',
    current: Math.floor(totalMinutes / 60),
    milestones: ACTIVE_HOUR_TARGETS.map((target, index) => ({
      target,
      reachedDay: reachedDays[index] ?? null,
    })),
  };
}

/** Returns the current phase, green days and active hours, then earlier phases with a milestone. */
export function listMilestoneTracks(
  { phases, activities, profiles }: Pick<Collections, 'phases' | 'activities' | 'profiles'>,
  greenRuns: readonly Run[],
  day: number,
): MilestoneTrack[] {
  const phaseTracks = phases
    .map((period, index) => buildPhaseTrack(period, phases[index + 1], day))
    .reverse();
  return [
    ...phaseTracks.slice(0, 1),
    ...(profiles[0]?.isWeightTrackingPaused ? [] : [buildGreenTrack(greenRuns, day)]),
    buildActivityTrack(activities),
    ...phaseTracks.slice(1).filter(({ milestones }) => milestones[0]?.reachedDay !== null),
  ];
}
