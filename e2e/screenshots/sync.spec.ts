import { getButton, openPreview, test } from '../support/fixtures';
import { completeFirstSync, confirmDeletion, openFromMe, repeatOnboarding } from '../support/sync';

test('sync states', async ({ page, capture }) => {
  test.slow();
  await completeFirstSync(page);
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
    full: 'iCloud is full',
    busy: 'iCloud is busy',
    newerVersion: 'Update Evenkeel',
  };
  for (const [icloud, title] of Object.entries(titlesByScenario)) {
    await openFromMe(page, 'iCloud sync', { icloud });
    await page.getByRole('heading', { name: title }).waitFor();
    await capture(`sync-${icloud}`);
  }
  await openFromMe(page, 'iCloud sync', { icloud: '', offline: 'true' });
  await capture('sync-offline');
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click();
  await capture('sync-off');
});

test('a build without sync', async ({ page, capture }) => {
  await page.goto('/sync?demo=empty&icloud=unsupported');
  await page.getByText('Your data stays on this phone').waitFor();
  await capture('sync-unsupported');
});

test('first sync', async ({ page, capture }) => {
  await openFromMe(page, 'iCloud sync', { demo: 'stable', icloudLatency: '3000' });
  await page.getByText(/^200 of/).waitFor();
  await capture('sync-uploading');
});

test('existing iCloud data after onboarding', async ({ page, capture }) => {
  await openFromMe(page, 'iCloud sync', { demo: 'empty', icloud: 'hasData' });
  await capture('sync-existingData');
  await getButton(page, 'Combine and sync').click();
  await capture('sync-existingData-confirmation');
});

test('banners', async ({ page, capture }) => {
  await completeFirstSync(page);
  await openPreview(page, '/', { icloud: 'signedOut' });
  await getButton(page, 'See details').scrollIntoViewIfNeeded();
  await capture('sync-banner-signedOut');
  await openPreview(page, '/', { icloud: 'deletedElsewhere' });
  await getButton(page, 'Choose what to do').waitFor();
  await capture('sync-banner-question');
  await openPreview(page, '/', { icloud: 'full' });
  await getButton(page, 'See details').waitFor();
  await capture('sync-banner-error');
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

test('photo download', async ({ page, capture }) => {
  await openPreview(page, '/', { icloud: 'hasPhotos', icloudLatency: '1500' });
  await getButton(page, 'Continue with my data').click();
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByText('iCloud sync').click();
  await page
    .getByText(/^[3-9] of 12 photos downloaded/)
    .last()
    .waitFor();
  await capture('sync-downloadingPhotos');
});

test('deletion in progress', async ({ page, capture }) => {
  await openFromMe(page, 'Delete all data', { demo: 'empty', photoFiles: 'stalled' });
  await confirmDeletion(page);
  await page.getByText('Deleting your data').waitFor();
  await capture('deletion-running');
});

test('deletion of iCloud data that the phone has not synced', async ({ page, capture }) => {
  await openFromMe(page, 'Delete all data', { demo: 'empty', icloud: 'hasData' });
  await page.getByText(/although this phone has not synced it/).waitFor();
  await capture('deletion-unsynced');
});

for (const [name, icloud] of [
  ['deletion-identityPending', 'signedOut'],
  ['deletion-bothPending', ''],
]) {
  test(name, async ({ page, capture }) => {
    await openPreview(page, '/', { demo: 'empty', icloud });
    await page.evaluate(() => {
      const identity = { handle: 'QuietHeron42', token: 'secret' };
      localStorage.setItem(
        'community.credentials',
        JSON.stringify({ identity, pendingDeletionTokens: [] }),
      );
    });
    await openFromMe(page, 'Delete all data', { offline: 'true' });
    await confirmDeletion(page);
    await page.getByText(/community identity (is|are) deleted as soon as/).waitFor();
    await capture(name);
  });
}

test('deletion', async ({ page, capture }) => {
  await completeFirstSync(page);
  await openFromMe(page, 'Delete all data');
  await capture('deletion');
  await confirmDeletion(page);
  await page.getByText('Your data is deleted').waitFor();
  await capture('deletion-done');
});

test('deletion offline', async ({ page, capture }) => {
  await completeFirstSync(page);
  await openFromMe(page, 'Delete all data', { offline: 'true' });
  await capture('deletion-offline');
  await confirmDeletion(page);
  await capture('deletion-cloudPending');
  await getButton(page, 'Done').click();
  await repeatOnboarding(page);
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByText('iCloud sync').click();
  await page.getByText('Data you deleted earlier').waitFor();
  await capture('sync-pendingDeletion', { height: 900 });
});

test('deletion failure', async ({ page, capture }) => {
  await completeFirstSync(page);
  await openFromMe(page, 'Delete all data', { storageFailure: 'write' });
  await confirmDeletion(page);
  await capture('deletion-failed');
});
