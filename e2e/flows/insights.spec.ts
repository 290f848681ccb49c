import { tapIntensity } from '../support/dailyLoop';
import { expect, getButton, openPreview, test } from '../support/fixtures';

test('the seventh log turns the progress into an animated heat grid', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openPreview(page, '/cravings', { demo: 'fewLogs', premium: 'true' });
  for (const logCount of [4, 5, 6]) {
    await expect(page.getByText(`${logCount} of 7 logs in the last 28 days`)).toBeVisible();
    await getButton(page, 'Log food noise').click();
    await page.getByRole('radio', { name: 'Habit' }).click();
    await tapIntensity(page, 8);
    await getButton(page, 'Save').click();
    await getButton(page, 'Save').waitFor({ state: 'detached' });
  }
  const sunday = page.getByRole('img', { name: 'Sunday: 8 of 10 from 6 to 9 pm' });
  await expect(sunday.getByText('8')).toBeVisible();
});

test('a confirmed alert leads to the plan and can then be dismissed', async ({ page }) => {
  await openPreview(page, '/', { demo: 'regaining' });
  await getButton(page, 'See this week’s plan').first().click();
  await expect(page.getByRole('heading', { name: 'What changed' })).toBeVisible();
  await page.goBack();
  await getButton(page, 'Dismiss: Your weight is edging up').click();
  await expect(page.getByText('Your weight is edging up')).toBeHidden();
});
