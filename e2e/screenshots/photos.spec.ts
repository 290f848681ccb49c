import { expect, getButton, test } from '../support/fixtures';
import { getTiles, openPhotoRoute, openSamplePhotos, setVisibility } from '../support/photos';

for (const biometrics of ['pending', 'cancelled', 'failed', 'notSetUp']) {
  test(`photo lock, ${biometrics}`, async ({ page, capture }) => {
    await openPhotoRoute(page, '/photos', { demo: 'empty', biometrics });
    await capture(`photos-lock-${biometrics}`);
  });
}

test('photo grid, viewer and editor', async ({ page, capture }) => {
  await openSamplePhotos(page, { biometrics: 'success,cancelled,success' });
  await getTiles(page).nth(1).click();
  await capture('photos-viewer');
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Three months off. The old jeans fit.');
  await capture('photos-edit');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await capture('photos-edit-locked');
  await getButton(page, 'Unlock').last().click();
  await getButton(page, 'Save').click();
  await capture('photos-viewer-note');
  await getButton(page, 'Delete photo').click();
  await capture('photos-delete');
  await getButton(page, 'Cancel').click();
  await page.goBack();
  await capture('photos-grid');
});

test('photo compare', async ({ page, capture }) => {
  await openSamplePhotos(page, { premium: 'true', demo: 'regaining', libraryPhotos: '3' });
  await getButton(page, 'Compare').click();
  await capture('photos-compare');
  await page.getByRole('radio', { name: /^After/ }).click();
  await getButton(page, 'Slider').click();
  await capture('photos-compare-slider');
});

test('photo camera, and compare without Premium', async ({ page, capture }) => {
  await openSamplePhotos(page);
  await getButton(page, 'Compare').click();
  await capture('photos-compare-free');
  await page.goBack();
  await getButton(page, 'Take photo').click();
  await page.getByRole('radio', { name: '10 seconds' }).click();
  await capture('photos-camera');
  await getButton(page, 'Take photo').last().click();
  await capture('photos-camera-countdown');
  await expect(getButton(page, 'Save photo')).toBeVisible();
  await capture('photos-camera-review');
});

for (const camera of ['denied', 'unavailable']) {
  test(`photo camera, ${camera}`, async ({ page, capture }) => {
    await openPhotoRoute(page, '/photos/camera', { demo: 'empty', camera });
    await capture(`photos-camera-${camera}`);
  });
}

test('photos not yet downloaded', async ({ page, capture }) => {
  await openSamplePhotos(page, { photoFiles: 'missing', libraryPhotos: '2' });
  await capture('photos-grid-missing');
  await getTiles(page).first().click();
  await capture('photos-viewer-missing');
});

test('photo deleted elsewhere', async ({ page, capture }) => {
  await openPhotoRoute(page, '/photos/view', { demo: 'empty', id: 'deleted' });
  await capture('photos-viewer-deleted');
});

test('photo compare with too few photos', async ({ page, capture }) => {
  await openPhotoRoute(page, '/photos/compare', { demo: 'empty', premium: 'true' });
  await capture('photos-compare-empty');
});

test.describe('failures', () => {
  test.use({ expectedConsoleError: /photos\.(import|load|capture)/ });

  test('unreadable photo and failed capture', async ({ page, capture }) => {
    await openSamplePhotos(page, { photoFiles: 'unreadable', libraryPhotos: '2', camera: 'error' });
    await capture('photos-grid-unreadable');
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Take photo').last().click();
    await page.getByText(/could not be taken/).waitFor();
    await capture('photos-camera-failed');
  });

  test('photo first use and failed import', async ({ page, capture }) => {
    await openPhotoRoute(page, '/photos', { demo: 'empty', photoFiles: 'full' });
    await capture('photos-empty');
    await getButton(page, 'From library').click();
    await capture('photos-import-failed');
  });
});
