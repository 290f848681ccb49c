import { getButton, openPreview } from './fixtures';

/** Syncs the stable demo, then launches again at `path` with `controls`. */
export async function relaunchAfterSync(page, path, controls = {}) {
  await openPreview(page, '/sync', { demo: 'stable' });
  await page.getByText('Up to date').waitFor();
  await openPreview(page, path, controls);
}

export async function confirmDeletion(page) {
  await getButton(page, 'Delete all data').last().click();
  await getButton(page, 'Delete everything').click();
}
