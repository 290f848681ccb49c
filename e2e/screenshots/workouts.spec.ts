import { getButton, openPreview, test } from '../support/fixtures';
import { startChairWorkout, waitForDemo } from '../support/workouts';

for (const demo of ['empty', 'stable']) {
  test(`activity, ${demo}`, async ({ page, capture }) => {
    await openPreview(page, '/habits', { demo });
    await getButton(page, 'Log a walk').scrollIntoViewIfNeeded();
    await capture(`activity-week-${demo}`);
    await getButton(page, 'History').click();
    await capture(`activity-history-${demo}`);
  });
}

test('walk sheet', async ({ page, capture }) => {
  await openPreview(page, '/habits', { demo: 'stable' });
  await getButton(page, 'History').click();
  await page.getByRole('button', { name: /steps/ }).first().click();
  await capture('activity-edit');
  await getButton(page, 'Close').click();
  await getButton(page, 'Log a walk').click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('900');
  await getButton(page, 'Save').click();
  await capture('activity-walk-error');
});

test('workout library', async ({ page, capture }) => {
  await openPreview(page, '/habits', { demo: 'empty' });
  await getButton(page, 'Workouts').click();
  await capture('workouts-library', { height: 1800 });
  await page.getByRole('button', { name: /Full body/ }).click();
  await capture('workouts-detail-locked');
  await page.goBack();
  await page.getByRole('button', { name: /Everyday strength/ }).click();
  await capture('workouts-detail');
  await page.getByRole('button', { name: /^Squat/ }).click();
  await capture('workouts-exercise-reduced-motion');
});

test.describe('player', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('to the end', async ({ page, capture }) => {
    await startChairWorkout(page, { demo: 'stable' });
    await waitForDemo(page, 'Seated march');
    await capture('workouts-player-ready');
    await page.clock.fastForward('01:25');
    await waitForDemo(page, 'Seated leg extension');
    await capture('workouts-player-work');
    await getButton(page, 'Skip').click();
    await waitForDemo(page, 'Seated overhead press');
    await capture('workouts-player-rest');
    await getButton(page, 'Pause').click();
    await capture('workouts-player-paused');
    await getButton(page, 'Resume').click();
    await page.clock.fastForward('05:00');
    await capture('workouts-summary');
  });

  test('interrupted by a relaunch', async ({ page, capture }) => {
    await startChairWorkout(page, { demo: 'stable' });
    await waitForDemo(page, 'Seated march');
    await page.clock.fastForward('02:00');
    await waitForDemo(page, 'Seated overhead press');
    await openPreview(page, '/habits');
    await getButton(page, 'Continue workout').waitFor();
    await capture('workouts-unfinished');
  });

  test('ended early, with a failed write', async ({ page, capture }) => {
    await startChairWorkout(page, { storageFailure: 'write' });
    await waitForDemo(page, 'Seated march');
    await page.clock.fastForward('02:00');
    await waitForDemo(page, 'Seated overhead press');
    await getButton(page, 'End workout').click();
    await capture('workouts-player-end');
    await getButton(page, 'Log 2 minutes').click();
    await capture('workouts-summary-failed');
  });
});
