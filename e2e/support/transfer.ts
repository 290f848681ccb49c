import { getButton, openPreview } from './fixtures';

const ROW_NAMES = {
  paywall: /Evenkeel Premium/,
  report: /Report for your doctor/,
  import: /Import measurements/,
  export: /Export all records/,
};

export async function openFromMe(page, screenName, controls = {}) {
  await openPreview(page, '/me', controls);
  await page.getByRole('button', { name: ROW_NAMES[screenName] }).click();
}

export async function chooseFile(page, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a CSV|another) file/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

/** Presses a button that opens the share sheet, and returns the text that the preview downloads. */
export async function readSharedText(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const chunks = await (await (await download).createReadStream()).toArray();
  return Buffer.concat(chunks).toString();
}
