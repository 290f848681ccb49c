import { getButton } from './fixtures';

export async function acceptTerms(page) {
  await page.getByRole('switch', { name: 'I am 18 or older' }).click();
  await page.getByRole('switch', { name: /I understand/ }).click();
  await getButton(page, 'Continue').click();
}

export async function tapIntensity(page, value) {
  const slider = page.getByRole('slider', { name: 'Intensity' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 15 + ((width - 30) * value) / 10, y: height / 2 } });
}

export async function logWeight(page, text, dateText) {
  await getButton(page, 'Weigh in').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill(text);
  if (dateText) await page.getByRole('textbox', { name: 'Date' }).fill(dateText);
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'detached' });
}
