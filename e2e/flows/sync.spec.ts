import { logWeight } from '../support/dailyLoop';
import { expect, getButton, openPreview, test } from '../support/fixtures';
import { completeFirstSync, confirmDeletion, openFromMe, repeatOnboarding } from '../support/sync';

test('a fresh install continues with the data in iCloud', async ({ page }) => {
  await openPreview(page, '/', { icloud: 'hasData' });
  await getButton(page, 'Continue with my data').click();
  await expect(page.getByText('7-day average')).toBeVisible();
});

test.describe('without a connection', () => {
  // The browser logs each request that it refuses.
  test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

  test('a weight logged offline is uploaded when the connection returns', async ({ page }) => {
    await completeFirstSync(page);
    await openPreview(page, '/');
    await page.context().setOffline(true);
    await logWeight(page, '70.4');
    await page.getByRole('tab', { name: 'Me' }).click();
    await page.getByText('iCloud sync').click();
    await expect(page.getByText(/^\d+ changes?$/)).toBeVisible();
    await page.context().setOffline(false);
    await expect(page.getByText('Nothing', { exact: true })).toBeVisible();
  });
});

test('after deleting all data, a new onboarding ends on an empty Today', async ({ page }) => {
  await completeFirstSync(page);
  await openFromMe(page, 'Delete all data');
  await confirmDeletion(page);
  await getButton(page, 'Done').click();
  await repeatOnboarding(page);
  await expect(page.getByText('Log your first weight to see your zone')).toBeVisible();
});
