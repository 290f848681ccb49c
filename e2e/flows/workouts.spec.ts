import { expect, getButton, openPreview, test } from '../support/fixtures';
import { startChairWorkout, waitForDemo } from '../support/workouts';

const EXERCISE_NAMES = [
  'Seated march',
  'Seated leg extension',
  'Seated overhead press',
  'Sit to stand',
  'Heel raise',
];

test.describe('without Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a workout plays each demo, runs to its end and is logged', async ({ page }) => {
    await startChairWorkout(page);
    for (const name of EXERCISE_NAMES) {
      await waitForDemo(page, name);
      await page.clock.fastForward('01:00');
    }
    await expect(page.getByText('5 minutes logged')).toBeVisible();

    await getButton(page, 'Done').click();
    await getButton(page, 'History').click();
    await expect(page.getByRole('button', { name: /Chair start.*5 min/ })).toBeVisible();
  });
});

test('under Reduce Motion a demo plays only on request', async ({ page }) => {
  await startChairWorkout(page);
  await expect(page.locator('video')).toHaveCount(0);
  await getButton(page, 'Play demonstration').click();
  await waitForDemo(page, 'Seated march');
});

test('a walk is logged, edited and found after a reload', async ({ page }) => {
  await openPreview(page, '/habits', { demo: 'empty' });
  await getButton(page, 'Log a walk').click();
  await page.getByRole('radio', { name: '30 min' }).click();
  await page.getByRole('textbox', { name: 'Steps (optional)' }).fill('3400');
  await getButton(page, 'Save').click();
  await expect(page.getByText('120 minutes to the weekly guideline.')).toBeVisible();

  await getButton(page, 'History').click();
  await page.getByRole('button', { name: /3,400 steps/ }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('42');
  await getButton(page, 'Save').click();
  await expect(page.getByText('42 of 150 min')).toBeVisible();

  await page.reload();
  await expect(page.getByText('42 of 150 min')).toBeVisible();
});
