import { expect, getButton, openPreview } from './fixtures';

/** Starts the five-minute routine from the Habits tab, with a clock that `page.clock` can move. */
export async function startChairWorkout(page, controls = {}) {
  await page.clock.install();
  await openPreview(page, '/habits', { demo: 'empty', ...controls });
  await getButton(page, 'Workouts').click();
  await page.getByRole('button', { name: /Chair start/ }).click();
  await getButton(page, 'Start workout').click();
  await page.getByRole('timer').waitFor();
}

/** A browser rejects a pending `play()` when its video is paused or removed, so wait before acting. */
export async function waitForDemo(page, exerciseName) {
  await expect(page.getByRole('heading', { name: exerciseName })).toBeVisible();
  await expect
    .poll(() => page.locator('video').evaluate((video) => !video.paused && video.currentTime > 0))
    .toBe(true);
}
