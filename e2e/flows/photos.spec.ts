import { expect, getButton, openPreview, test } from '../support/fixtures';
import { getTiles, openSamplePhotos, setVisibility } from '../support/photos';

test('a photo taken with the camera is there after a relaunch', async ({ page }) => {
  await openPreview(page, '/track', { demo: 'stable' });
  await page.getByRole('button', { name: /photos/i }).click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Take photo').last().click();
  await getButton(page, 'Save photo').click();
  await expect(getTiles(page)).toHaveCount(1);
  await page.reload();
  await expect(getTiles(page).locator('img')).toHaveCount(1);
});

test('leaving the app removes every photo from the page', async ({ page }) => {
  await openSamplePhotos(page, { biometrics: 'success,cancelled' });
  await getTiles(page).first().click();
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expect(page.getByTestId('photo-image')).toHaveCount(0);
});

test('the viewer pages to the photo that its title names', async ({ page }) => {
  await openSamplePhotos(page);
  await getTiles(page).first().click();
  await getButton(page, 'Earlier photo').click();
  await expect(page.getByRole('heading', { name: '12 Dec 2026' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo from 12 Dec 2026' })).toBeInViewport();
});

test('dragging moves the compare divider', async ({ page }) => {
  await openSamplePhotos(page, { premium: 'true' });
  await getButton(page, 'Compare').click();
  await getButton(page, 'Slider').click();
  const slider = page.getByRole('slider');
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', '80');
});
