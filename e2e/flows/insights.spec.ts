import { tapIntensity } from '../support/dailyLoop';
import { expect, getButton, openPreview, test } from '../support/fixtures';

test('the seventh log unlocks the heat grid', async ({ page }) => {
  await openPreview(page, '/', { demo: 'fewLogs', premium: 'true' });
  for (let logCount = 4; logCount < 7; logCount += 1) {
    await getButton(page, 'Food noise').click();
    await page.getByRole('radio', { name: 'Habit' }).click();
    await tapIntensity(page, 8);
    await getButton(page, 'Save').click();
    await getButton(page, 'Save').waitFor({ state: 'detached' });
  }
  await page.getByRole('tab', { name: 'Habits' }).click();
  await page.getByRole('button', { name: /Cravings patterns/ }).click();
  const sunday = page.getByRole('img', { name: 'Sunday: 8 of 10 from 6 to 9 pm' });
  await expect(sunday.getByText('8')).toBeVisible();
});

test('a confirmed alert leads to the plan and can then be dismissed', async ({ page }) => {
  await openPreview(page, '/', { demo: 'regaining' });
  await getButton(page, 'See this week’s plan').click();
  await expect(page.getByRole('heading', { name: 'What changed' })).toBeVisible();
  await page.goBack();
  await getButton(page, 'Dismiss: Your weight is edging up').click();
  await expect(page.getByText('Your weight is edging up')).toBeHidden();
});

test('the heat grid fades in fully when motion is on', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openPreview(page, '/cravings', { demo: 'stable', premium: 'true' });
  const lastCell = page
    .getByRole('img', { name: /^Sunday/ })
    .locator('> div')
    .last();
  await expect(lastCell).toBeVisible();
  await expect(lastCell).toHaveCSS('opacity', '1');
});
