import { getButton, test } from '../support/fixtures';
import { chooseFile, openFromMe } from '../support/transfer';

/** Returns a scale's export of `dayCount` days that end on 31 December 2026. */
function generateCsv(dayCount) {
  const rows = Array.from({ length: dayCount }, (_, daysAgo) => {
    const date = new Date(Date.UTC(2026, 11, 31 - daysAgo)).toISOString().slice(0, 10);
    const weightKg = 70.5 + Math.min(daysAgo, 400) ** 2 / 9000 + 0.4 * Math.sin(daysAgo * 2.3);
    return `${date},${weightKg.toFixed(1)},${daysAgo % 7 ? '--' : (weightKg / 2.7).toFixed(1)}`;
  });
  return ['Date,Weight (kg),Body fat (%)', ...rows].join('\n');
}

const PAYWALL_STATES = {
  offer: {},
  active: { premium: 'true' },
  unavailable: { billing: 'unavailable' },
  unreachable: { billing: 'unreachable' },
};

for (const [state, controls] of Object.entries(PAYWALL_STATES)) {
  test(`paywall, ${state}`, async ({ page, capture }) => {
    await openFromMe(page, 'paywall', { demo: 'empty', ...controls });
    await capture(`paywall-${state}`);
  });
}

test('paywall, slow store', async ({ page, capture }) => {
  await openFromMe(page, 'paywall', { demo: 'empty', billing: 'slow' });
  await capture('paywall-loading');
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await capture('paywall-purchasing');
});

test('paywall, nothing to restore', async ({ page, capture }) => {
  await openFromMe(page, 'paywall', { demo: 'empty' });
  await getButton(page, 'Restore').click();
  await capture('paywall-nothing-to-restore');
});

test('paywall, failed purchase', async ({ page, capture }) => {
  await openFromMe(page, 'paywall', { demo: 'empty', billing: 'fail' });
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await capture('paywall-failed');
});

test('report, failed', async ({ page, capture }) => {
  await openFromMe(page, 'report', { demo: 'empty', premium: 'true', share: 'fail' });
  await getButton(page, 'Create PDF').click();
  await capture('report-empty-failed');
});

test('import, failed save', async ({ page, capture }) => {
  await openFromMe(page, 'import', { demo: 'empty', storageFailure: 'write' });
  await chooseFile(page, 'weight.csv', 'Date,Weight (kg)\n2026-12-01,71\n2026-12-01,55');
  await page.getByRole('button', { name: /^Import/ }).click();
  await capture('import-failed');
});

test('report, free', async ({ page, capture }) => {
  await openFromMe(page, 'report', { demo: 'regaining' });
  await capture('report-free', { height: 1250 });
});

test('report, premium', async ({ page, capture }) => {
  await openFromMe(page, 'report', { demo: 'pounds', premium: 'true' });
  await capture('report-premium');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await capture('report-custom', { height: 1500 });
});

for (const demo of ['stable', 'empty']) {
  test(`export, ${demo}`, async ({ page, capture }) => {
    await openFromMe(page, 'export', { demo });
    await capture(`export-${demo}`);
  });
}

test('import', async ({ page, capture }) => {
  const text = `${generateCsv(300)}\n2026-02-30,81,\n2026-01-02,812,`;
  await openFromMe(page, 'import', { demo: 'empty' });
  await capture('import-start');
  await chooseFile(page, 'weight.csv', text);
  await capture('import-preview', { height: 1100 });
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await getButton(page, 'Undo import').waitFor();
  await capture('import-done');
  await page.reload();
  await getButton(page, 'Undo').waitFor();
  await capture('import-history');
  await chooseFile(page, 'weight.csv', generateCsv(300));
  await capture('import-nothing-new');
  await chooseFile(page, 'Withings export.zip', 'PK');
  await capture('import-rejected');
});

test('import questions', async ({ page, capture }) => {
  await openFromMe(page, 'import', { demo: 'empty' });
  await chooseFile(page, 'scale.csv', 'Date,User,Weight\n02/03/2026,Ana,172.4\n02/03/2026,Ben,190');
  await capture('import-question-person');
  await getButton(page, 'Ana').click();
  await capture('import-question-unit');
  await page.getByRole('button', { name: /Pounds/ }).click();
  await capture('import-question-date');
});

test('import progress', async ({ page, capture }) => {
  await openFromMe(page, 'import', { demo: 'empty' });
  await chooseFile(page, 'weight.csv', generateCsv(300));
  // Each step of the import starts on an animation frame.
  await page.getByRole('button', { name: /^Import \d/ }).waitFor();
  await page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await page.getByRole('button', { name: /^Import \d/ }).dispatchEvent('click');
  await capture('import-saving');
});

test('import reading', async ({ page, capture }) => {
  await openFromMe(page, 'import', { demo: 'empty' });
  await page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await chooseFile(page, 'weight.csv', generateCsv(3));
  await capture('import-reading');
});
