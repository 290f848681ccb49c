import { canRequestReview, selectCelebrations } from '@/lib/core/insights/achievements';

import { createCollections, createReadings, getDateBefore, TODAY } from './insightFixtures';

describe('selectCelebrations', () => {
  const badge = { type: 'badge', id: 'comeback', day: 100 };
  const otherBadge = { type: 'badge', id: 'streak7', day: 100 };
  const milestone = { type: 'milestone', id: 'green-7', day: 100 };

  it.each([
    ['every badge of one log', [badge, otherBadge], 1, [badge, otherBadge]],
    ['a badge instead of a milestone', [badge, milestone], 1, [badge]],
    ['one milestone of a new day', [milestone, { ...milestone, id: 'green-28' }], 0, [milestone]],
    ['nothing after a bulk change', [badge], 2, []],
    ['nothing older than a week', [{ ...badge, day: 92 }], 1, []],
  ])('selects %s', (_name, achievements, addedRecordCount, expected) => {
    expect(selectCelebrations(achievements, addedRecordCount, 100)).toEqual(expected);
  });
});

describe('canRequestReview', () => {
  const createHistory = (phaseDaysAgo: number, onboardingDaysAgo: number, overrides = {}) =>
    createCollections({
      profiles: [{ createdAt: Date.parse(getDateBefore(onboardingDaysAgo)) }],
      phases: [{ id: 'phase', phase: 'stopped', date: getDateBefore(phaseDaysAgo) }],
      ...overrides,
    });

  it.each([
    ['false before a milestone', 29, 29, false],
    ['true on the day of a milestone', 30, 30, true],
    ['false more than a week later', 38, 38, false],
    ['false for a milestone reached by onboarding', 30, 0, false],
  ])('is %s', (_name, phaseDaysAgo, onboardingDaysAgo, expected) => {
    expect(canRequestReview(createHistory(phaseDaysAgo, onboardingDaysAgo), TODAY)).toBe(expected);
  });

  const measurements = createReadings([70, 71, 72, 73, 74], 7);
  const dismissal = { date: TODAY, metric: 'weight', level: 'confirmed' };
  it.each([
    ['an active', []],
    ['a dismissed', [dismissal]],
  ])('is false during %s confirmed alert', (_name, alertDismissals) => {
    const history = createHistory(30, 30, { measurements, alertDismissals });
    expect(canRequestReview(history, TODAY)).toBe(false);
  });
});
