import { execFileSync } from 'node:child_process';

import { logWeight } from '../support/dailyLoop';
import { expect, getButton, openPreview, test } from '../support/fixtures';
import { chooseFile, openFromMe, readSharedText } from '../support/transfer';

const MARGIN = { top: '0.5in', right: '0.5in', bottom: '0.5in', left: '0.5in' };
/** Slightly enlarged, to allow for WKWebView's wider font and print scale. */
const SCALE = 1.07;

/** Prints the shared report with Chromium and returns the text of each page. */
async function printReport(page, format = 'Letter') {
  const html = await readSharedText(page, 'Create PDF');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ format, margin: MARGIN, scale: SCALE });
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf }).toString();
  return text.split('\f').slice(0, -1);
}

test('acceptance 11: the 90-day PDF has the chart, every summary and the disclaimer', async ({
  page,
}) => {
  await openFromMe(page, 'report', { demo: 'stable', premium: 'true' });
  const [firstPage, secondPage] = await printReport(page);
  expect(firstPage).toMatch(/90 days.*Weight chart.*Yellow.*Green.*Days in each zone.*\d+ days/s);
  expect(secondPage).toMatch(/Food noise.*Boredom, \d+ times.*Check-in averages.*hours a night/s);
  expect(secondPage).toContain('not medical advice');
});

for (const format of ['A4', 'Letter']) {
  test(`180 days fill two ${format} pages, each with the disclaimer`, async ({ page }) => {
    await openFromMe(page, 'report', { demo: 'regaining', premium: 'true' });
    await page.getByRole('radio', { name: '180 days' }).click();
    const footer = expect.stringContaining('not medical advice');
    expect(await printReport(page, format)).toEqual([footer, footer]);
  });
}

test('an empty range prints one page that says what is missing', async ({ page }) => {
  await openFromMe(page, 'report', { demo: 'empty', premium: 'true' });
  expect(await printReport(page)).toEqual([expect.stringContaining('No weights logged')]);
});

test('one entry prints as an estimate without a rate', async ({ page }) => {
  await openPreview(page, '/', { demo: 'empty', premium: 'true' });
  await logWeight(page, '71');
  await openFromMe(page, 'report');
  const [firstPage] = await printReport(page);
  expect(firstPage).toMatch(/71\.0 kg.*Estimate from 10 Jan 2027\s+Too few entries/s);
});

test('buying Premium from the report unlocks the PDF', async ({ page }) => {
  await openFromMe(page, 'report', { demo: 'stable' });
  await getButton(page, 'See Premium').click();
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Create PDF')).toBeVisible();
});

test('an export imports on a new phone and appears in Track', async ({ page }) => {
  await openFromMe(page, 'export', { demo: 'oneMonth' });
  const text = await readSharedText(page, 'Export everything');
  await openFromMe(page, 'import', { demo: 'empty' });
  await chooseFile(page, 'Evenkeel records.csv', text);
  await getButton(page, 'Import 46 measurements').click();
  await getButton(page, 'See my history').click();
  await expect(page.getByRole('button', { name: /Yesterday/ })).toBeVisible();
});
