import { acceptTerms, logWeight, tapIntensity } from '../support/dailyLoop';
import { expect, getButton, openPreview, test } from '../support/fixtures';

test('a new user onboards, logs weights and food noise, and finds them after a reload', async ({
  page,
}) => {
  await openPreview(page, '/');
  await acceptTerms(page);
  await page.getByRole('radio', { name: /Recently stopped/ }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Semaglutide' }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Goal weight' }).fill('70');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start').click();

  await logWeight(page, '71,0', '9 Jan 2027');
  await expect(page.getByText('Green · in range')).toBeVisible();
  await logWeight(page, '72.5');
  await getButton(page, 'Food noise').click();
  await tapIntensity(page, 6);
  await page.getByRole('radio', { name: 'Habit' }).click();
  await page.getByRole('checkbox', { name: 'Boredom' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Play a visual puzzle for 3 minutes')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Yellow · above')).toBeVisible();
  await expect(page.getByText('1 log today, 6 of 10')).toBeVisible();
  await page.getByRole('tab', { name: 'Track' }).click();
  await expect(page.getByRole('button', { name: /Yesterday.*71.0 kg/ })).toBeVisible();
});

test('food noise takes four taps from Today', async ({ page }) => {
  await openPreview(page, '/', { demo: 'empty' });
  await getButton(page, 'Food noise').click();
  await tapIntensity(page, 4);
  await page.getByRole('radio', { name: 'Emotional' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('1 log today, 4 of 10')).toBeVisible();
});

test('touching the chart reads out the nearest reading', async ({ page }) => {
  await openPreview(page, '/track', { demo: 'stable' });
  const chart = page.getByRole('img', { name: /Weight chart/ });
  await chart.click({ position: { x: 12, y: 100 } });
  await expect(chart).toContainText(/12 Oct 2026 · \d+\.\d kg · average/);
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openPreview(page, '/', { demo: 'stable' });
  await getButton(page, 'Check-in').click();
  const title = page.getByRole('heading', { name: 'Check-in' });
  await title.click();
  const { x, y } = await title.boundingBox();
  await page.mouse.move(x + 160, y - 14);
  await page.mouse.down();
  await page.mouse.move(x + 160, y + 500, { steps: 12 });
  await page.mouse.up();
  await expect(title).toBeHidden();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('the cautions and the terms are in view before consent', async ({ page }) => {
    await openPreview(page, '/');
    await expect(page.getByText(/eating disorder/)).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Terms of use')).toBeInViewport();
  });

  test('a failed save scrolls to the first invalid field', async ({ page }) => {
    await openPreview(page, '/food-noise', { demo: 'empty' });
    await page.getByRole('checkbox', { name: '+ Your own' }).click();
    await page.mouse.wheel(0, 900);
    await expect(page.getByRole('slider')).not.toBeInViewport();
    await getButton(page, 'Save').click();
    await expect(page.getByRole('slider')).toBeInViewport();
  });
});

test('another metric opens at its chart', async ({ page }) => {
  await openPreview(page, '/track', { demo: 'oneYear' });
  const chart = page.getByRole('img', { name: /chart/ });
  await chart.hover();
  await page.mouse.wheel(0, 900);
  await expect(chart).not.toBeInViewport();
  await page.getByRole('radio', { name: 'Waist' }).click();
  await expect(chart).toBeInViewport();
});

test('scrolling Track reaches the oldest entry', async ({ page }) => {
  await openPreview(page, '/track', { demo: 'stable' });
  await page.getByRole('button', { name: /^Today/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Sun 13 Sep 2026')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
});

test('a list shorter than one page stays usable', async ({ page }) => {
  await openPreview(page, '/track', { demo: 'pounds' });
  await page.getByRole('radio', { name: 'Waist' }).click();
  await page.getByRole('img', { name: /Waist chart/ }).click();
  await page.getByRole('radio', { name: 'Body fat' }).click();
  await expect(page.getByRole('img', { name: /Body fat chart/ })).toBeVisible();
});
