import { logWeight, tapIntensity } from '../support/dailyLoop';
import { expect, getButton, openPreview, test } from '../support/fixtures';

test('a first log earns a badge without covering the counter-move', async ({ page }) => {
  await openPreview(page, '/', { demo: 'empty' });
  await getButton(page, 'Food noise').click();
  await tapIntensity(page, 6);
  await page.getByRole('radio', { name: 'Habit' }).click();
  await page.getByRole('checkbox', { name: 'Boredom' }).click();
  await getButton(page, 'Save').click();

  const banner = page.getByText('Badge earned').locator('../..');
  await expect(banner).toContainText('First log');
  await expect(banner).toHaveCSS('opacity', '1');
  const bannerBox = await banner.boundingBox();
  const counterMove = page.getByText('Play a visual puzzle for 3 minutes');
  const counterMoveBox = await counterMove.boundingBox();
  expect(bannerBox.y + bannerBox.height).toBeLessThan(counterMoveBox.y);
  await expect(banner).toBeHidden();
  expect(await counterMove.boundingBox()).toEqual(counterMoveBox);

  await page.reload();
  await page.getByRole('tab', { name: 'Habits' }).click();
  await getButton(page, 'First log badge, Earned').click();
  await expect(page.getByText('Earned 10 Jan 2027')).toBeVisible();
});

test('a weight for the missed day repairs the streak', async ({ page }) => {
  await openPreview(page, '/', { demo: 'regaining' });
  await expect(page.getByRole('heading', { name: 'Comeback: day 6' })).toBeVisible();
  await logWeight(page, '71.8', '4 Jan 2027');
  await expect(page.getByRole('heading', { name: '150-day streak' })).toBeVisible();
});

test('an edited reminder is kept after a reload', async ({ page }) => {
  await openPreview(page, '/habits', { demo: 'stable' });
  await getButton(page, 'Reminders').click();
  await getButton(page, 'Turn on reminders').click();
  await page.getByRole('checkbox', { name: 'Weigh-in on Sunday' }).click();
  await page.getByRole('textbox', { name: 'Weigh-in time' }).fill('6:45 am');
  const schedule = page.getByText('Mon, Wed, Fri, Sun at 6:45 am');
  await expect(schedule).toBeVisible();
  await page.reload();
  await expect(schedule).toBeVisible();
});
