import type { Phase, Profile } from '@/lib/core/model/records';

export type DemoScenario = {
  dayCount: number;
  phase: Phase;
  phaseDayCount: number;
  goalWeightKg: number;
  profile?: Partial<Profile>;
  /** Returns the noise-free weight in kg, `daysAgo` days before today. */
  getTrendKg(daysAgo: number): number;
  isWeighInDay(daysAgo: number): boolean;
  /** Whether food noise, check-ins and activity are logged on that day. */
  isDiaryDay(daysAgo: number): boolean;
};

const stable: DemoScenario = {
  dayCount: 120,
  phase: 'stopped',
  phaseDayCount: 60,
  goalWeightKg: 70,
  getTrendKg: (daysAgo) => 70.3 + 1.3 * Math.exp(-(((daysAgo - 58) / 11) ** 2)),
  isWeighInDay: (daysAgo) => daysAgo % 32 !== 13,
  isDiaryDay: (daysAgo) => daysAgo > 0 && daysAgo % 32 !== 13,
};

const regaining: DemoScenario = {
  ...stable,
  dayCount: 150,
  getTrendKg: (daysAgo) => 70.2 + Math.max(0, 42 - daysAgo) * 0.046,
  isWeighInDay: (daysAgo) => daysAgo !== 6,
  isDiaryDay: (daysAgo) => daysAgo > 0 && daysAgo !== 6,
};

const maintaining: DemoScenario = {
  ...stable,
  phase: 'maintaining',
  isWeighInDay: () => true,
  isDiaryDay: () => true,
};

export const DEMO_SCENARIOS = {
  /** Onboarded today, with no logs. */
  empty: { ...stable, dayCount: 0, phaseDayCount: 0 },
  stable,
  regaining,
  /** Regaining, and the only logs are weekly weigh-ins. */
  weekly: {
    ...regaining,
    getTrendKg: (daysAgo) => 70.2 + Math.max(0, 63 - daysAgo) * 0.05,
    isWeighInDay: (daysAgo) => daysAgo % 7 === 2,
    isDiaryDay: () => false,
  },
  /** On medication and far above the goal. */
  starting: {
    ...stable,
    dayCount: 60,
    phase: 'starting',
    profile: { isTakingMedication: true, treatmentEndDate: null, startingWeightKg: 98.5 },
    getTrendKg: (daysAgo) => 91 + daysAgo * 0.12,
  },
  /** Tapering, in pounds. */
  pounds: {
    ...stable,
    phase: 'tapering',
    goalWeightKg: 155 * 0.45359237,
    profile: { unit: 'lb', isTakingMedication: true, treatmentEndDate: null },
  },
  /** Level in the yellow zone for months. */
  plateau: { ...maintaining, getTrendKg: () => 72.2 },
  /** Level, then up for ten days: a `possible` alert. */
  upLately: { ...stable, getTrendKg: (daysAgo) => 70.2 + Math.max(0, 10 - daysAgo) * 0.11 },
  /** A rise that reversed in the last two weeks: a `settling` alert. */
  settling: {
    ...stable,
    getTrendKg: (daysAgo) => 70.2 + Math.max(0, 1.8 - Math.abs(daysAgo - 12) * 0.06),
  },
  /** Regaining quickly in weight and waist, with fewer diary days lately. */
  fastRegain: {
    ...regaining,
    getTrendKg: (daysAgo) => 70.2 + Math.max(0, 56 - daysAgo) * 0.07,
    isDiaryDay: (daysAgo) => daysAgo > 14 || daysAgo % 3 === 1,
  },
  belowRange: { ...stable, getTrendKg: (daysAgo) => 67.8 + daysAgo * 0.02 },
  /** One diary day: too few logs for the cravings insight. */
  fewLogs: {
    ...stable,
    dayCount: 12,
    phaseDayCount: 12,
    isWeighInDay: () => false,
    isDiaryDay: (daysAgo) => daysAgo === 9,
  },
  oneMonth: { ...maintaining, dayCount: 30, phaseDayCount: 30 },
  oneYear: { ...maintaining, dayCount: 365, phaseDayCount: 300 },
  tenYears: {
    ...maintaining,
    dayCount: 3653,
    phaseDayCount: 3400,
    getTrendKg: (daysAgo) => 70.3 + 1.1 * Math.sin(daysAgo / 140),
  },
} satisfies Record<string, DemoScenario>;

export type DemoName = keyof typeof DEMO_SCENARIOS;
