import { acceptTerms } from './dailyLoop';
import { getButton, openPreview } from './fixtures';

/** Launches the preview with `controls` and opens the row `rowTitle` of Me. */
export async function openFromMe(page, rowTitle, controls = {}) {
  await openPreview(page, '/me', controls);
  await page.getByText(rowTitle).click();
}

/** Syncs the stable demo, which links the phone for the launches that follow. */
export async function completeFirstSync(page) {
  await openFromMe(page, 'iCloud sync', { demo: 'stable' });
  await page.getByRole('heading', { name: 'Up to date' }).waitFor();
}

export async function confirmDeletion(page) {
  await getButton(page, 'Delete all data').last().click();
  await getButton(page, 'Delete everything').click();
}

export async function repeatOnboarding(page) {
  await acceptTerms(page);
  await page.getByRole('radio', { name: /Recently stopped/ }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Goal weight' }).fill('70');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start').click();
}
