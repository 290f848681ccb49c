import { getButton, openPreview, test } from '../support/fixtures';
import { confirmDeletion, relaunchAfterSync } from '../support/sync';

test('sync states', async ({ page, capture }) => {
  test.slow();
  await relaunchAfterSync(page, '/me');
  await page.getByText('iCloud sync').click();
  await capture('sync-upToDate');
  const titlesByScenario = {
    signedOut: 'Sync off',
    restricted: 'Sync off',
    unavailable: 'iCloud is not ready',
    otherAccount: 'Different iCloud account',
    deletedElsewhere: 'Deleted on another device',
    removed: 'No longer in iCloud',
    misconfigured: 'Sync is not working',
    failing: 'Sync did not finish',
    unsupported: 'Your data stays on this phone',
    full: 'iCloud is full',
    busy: 'iCloud is busy',
    newerVersion: 'Update Evenkeel',
  };
  for (const [icloud, title] of Object.entries(titlesByScenario)) {
    await openPreview(page, '/sync', { icloud });
    await page.getByRole('heading', { name: title }).waitFor();
    await capture(`sync-${icloud}`);
  }
  await openPreview(page, '/sync', { icloud: '', offline: 'true' });
  await capture('sync-offline');
  await page.getByRole('switch').click();
  await capture('sync-off');
});

test('first sync', async ({ page, capture }) => {
  await openPreview(page, '/sync', { demo: 'stable', icloudLatency: '1500' });
  await page.getByText(/^200 of/).waitFor();
  await capture('sync-uploading');
});

test('existing iCloud data after onboarding', async ({ page, capture }) => {
  await openPreview(page, '/sync', { demo: 'empty', icloud: 'hasData' });
  await capture('sync-existingData');
  await getButton(page, 'Combine and sync').click();
  await capture('sync-existingData-confirmation');
});

test('banners', async ({ page, capture }) => {
  await relaunchAfterSync(page, '/', { icloud: 'signedOut' });
  await getButton(page, 'See details').scrollIntoViewIfNeeded();
  await capture('sync-banner-signedOut');
  await openPreview(page, '/', { icloud: 'deletedElsewhere' });
  await getButton(page, 'Choose what to do').scrollIntoViewIfNeeded();
  await capture('sync-banner-question');
  await openPreview(page, '/', { icloud: '', icloudLatency: '1500' });
  await page.getByText(/records uploaded$/).scrollIntoViewIfNeeded();
  await capture('sync-banner-progress');
});

test('restore', async ({ page, capture }) => {
  await openPreview(page, '/', { icloud: 'hasData', icloudLatency: '4000' });
  await getButton(page, 'Continue with my data').waitFor();
  await capture('restore-offer');
  await getButton(page, 'Continue with my data').click();
  await page.getByText('200 records downloaded so far').waitFor();
  await capture('restore-progress');
  await page.context().setOffline(true);
  await getButton(page, 'Try again').waitFor();
  await capture('restore-offline');
});

test('deletion', async ({ page, capture }) => {
  await relaunchAfterSync(page, '/me');
  await page.getByText('Delete all data').click();
  await capture('deletion');
  await confirmDeletion(page);
  await page.getByText('Your data is deleted').waitFor();
  await capture('deletion-done');
});

test('deletion offline', async ({ page, capture }) => {
  await relaunchAfterSync(page, '/delete-data', { offline: 'true' });
  await capture('deletion-offline');
  await confirmDeletion(page);
  await capture('deletion-waiting');
});

test('deletion failure', async ({ page, capture }) => {
  await relaunchAfterSync(page, '/delete-data', { storageFailure: 'write' });
  await confirmDeletion(page);
  await capture('deletion-failed');
});
