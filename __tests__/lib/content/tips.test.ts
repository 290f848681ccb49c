import { PLAN_ACTIONS } from '@/lib/content/planActions';
import { getTipOfTheDay, listTips } from '@/lib/content/tips';
import { shiftDate } from '@/lib/core/model/localDate';
import { PHASES } from '@/lib/core/model/records';

const audience = { unit: 'kg', isTakingMedication: null, isWeightTrackingPaused: false } as const;

describe.each(PHASES)('the tips for %s', (phase) => {
  const tips = listTips(phase, audience);

  test('number at least 12', () => {
    expect(tips.length).toBeGreaterThanOrEqual(12);
  });

  test('each have a source', () => {
    expect(tips.filter(({ sourceIds }) => sourceIds.length === 0)).toEqual([]);
  });

  test('each appear once before any repeats', () => {
    const shownIds = tips.map(
      (_, index) => getTipOfTheDay(phase, audience, shiftDate('2027-01-10', index)).id,
    );
    expect(new Set(shownIds).size).toBe(tips.length);
  });

  test('do not mention the scale while weight tracking is paused', () => {
    const pausedTips = listTips(phase, { ...audience, isWeightTrackingPaused: true });
    expect(pausedTips.map(({ text }) => text).join(' ')).not.toMatch(/\bweigh(ing)?\b|scale/i);
  });

  test('name no kilograms to a user of pounds', () => {
    const texts = listTips(phase, { ...audience, unit: 'lb' }).map(({ text }) => text);
    expect(texts.join(' ')).not.toMatch(/\bkg\b|kilo/);
  });
});

test.each([
  [true, ['lowDoseReview']],
  [false, ['checkUpOffMedication']],
  [null, []],
])('with isTakingMedication %s, the medication tips are %j', (isTakingMedication, expected) => {
  const tips = listTips('maintaining', { ...audience, isTakingMedication });
  expect(tips.filter(({ topic }) => topic === 'medication').map(({ id }) => id)).toEqual(expected);
});

test('no plan action mentions doses or calories', () => {
  expect(JSON.stringify(PLAN_ACTIONS)).not.toMatch(/\bdos(e|ing)|calorie|kcal/i);
});
