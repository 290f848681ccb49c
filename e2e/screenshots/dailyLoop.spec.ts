import { acceptTerms, tapIntensity } from '../support/dailyLoop';
import { getButton, openPreview, test } from '../support/fixtures';

test('onboarding', async ({ page, capture }) => {
  await openPreview(page, '/');
  await capture('onboarding-1-welcome');
  await getButton(page, 'Privacy policy').click();
  await capture('onboarding-privacy');
  await getButton(page, 'Done').click();
  await acceptTerms(page);
  await page.getByRole('radio', { name: /Recently stopped/ }).click();
  await capture('onboarding-2-phase');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Semaglutide' }).click();
  await getButton(page, 'Add date').first().click();
  await capture('onboarding-3-medication');
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Goal weight' }).fill('700');
  await getButton(page, 'Continue').click();
  await capture('onboarding-4-goal-error');
  await page.getByRole('textbox', { name: 'Goal weight' }).fill('70');
  await getButton(page, 'Continue').click();
  await capture('onboarding-5-zones');
});

for (const demo of ['empty', 'stable', 'regaining', 'starting', 'plateau', 'pounds', 'weekly']) {
  test(`Today, ${demo}`, async ({ page, capture }) => {
    await openPreview(page, '/', { demo });
    await capture(`today-${demo}`);
  });
}

test('Today with weight tracking paused', async ({ page, capture }) => {
  await openPreview(page, '/me', { demo: 'stable' });
  await page.getByRole('switch', { name: 'Pause weight tracking' }).click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await capture('today-paused');
});

test('food noise', async ({ page, capture }) => {
  await openPreview(page, '/', { demo: 'stable' });
  await getButton(page, 'Food noise').click();
  await capture('food-noise-new');
  await tapIntensity(page, 6);
  await page.getByRole('radio', { name: 'Habit' }).click();
  await page.getByRole('checkbox', { name: 'Boredom' }).click();
  await capture('food-noise-filled');
  await getButton(page, 'Save').click();
  await capture('counter-move');
  await getButton(page, 'Start 3-minute timer').click();
  await capture('counter-move-timer');
  await page.getByRole('button', { name: /Food noise logs/ }).click();
  await capture('food-noise-history');
  await page.getByRole('button', { name: /Today, 7:3/ }).click();
  await page.getByRole('checkbox', { name: '+ Your own' }).click();
  await getButton(page, 'Save').click();
  await capture('food-noise-edit-own-trigger', { height: 1100 });
});

test('weigh-in', async ({ page, capture }) => {
  await openPreview(page, '/track', { demo: 'stable' });
  await capture('track-weight');
  await getButton(page, 'Add an entry').click();
  await capture('weigh-in');
  await page.getByRole('textbox', { name: 'Weight' }).fill('400');
  await getButton(page, 'Add other measurements').click();
  await getButton(page, 'Save').click();
  await capture('weigh-in-error');
});

test('Track', async ({ page, capture }) => {
  await openPreview(page, '/track', { demo: 'pounds' });
  await page.getByRole('button', { name: /^Yesterday/ }).click();
  await capture('weigh-in-edit');
  await getButton(page, 'Delete').click();
  await capture('track-undo');
  await page.getByRole('radio', { name: 'Waist' }).click();
  await page.getByRole('img', { name: /Waist chart/ }).click();
  await capture('track-waist-readout');
  await page.getByRole('radio', { name: 'Body fat' }).click();
  await capture('track-body-fat');
});

const SINGLE_SCREENS = [
  ['track-empty', '/track', { demo: 'empty' }],
  ['track-starting', '/track', { demo: 'starting' }],
  ['food-noise-history-empty', '/food-noise-history', { demo: 'empty' }],
  ['check-in', '/check-in', { demo: 'stable' }],
  ['check-in-history', '/check-in-history', { demo: 'stable' }],
  ['check-in-history-empty', '/check-in-history', { demo: 'empty' }],
  ['me', '/me', { demo: 'stable' }, 1500],
  ['me-phase', '/phase', { demo: 'stable' }],
  ['me-goal', '/goal', { demo: 'stable' }],
  ['me-medication', '/medication', { demo: 'stable' }],
  ['me-plan-history', '/plan-history', { demo: 'stable' }],
  ['triggers', '/triggers', { demo: 'stable' }],
  ['trigger-new', '/trigger', { demo: 'stable' }],
  ['load-failed', '/', { demo: 'stable', storageFailure: 'read' }],
  ['not-found', '/missing', { demo: 'empty' }],
];

for (const [name, path, controls, height] of SINGLE_SCREENS) {
  test(name, async ({ page, capture }) => {
    await openPreview(page, path, controls);
    await capture(name, { height });
  });
}
