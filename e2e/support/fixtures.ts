import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** A Sunday evening. */
export const PREVIEW_TIME = '2027-01-10T19:30';

/** Opens `path` in the preview with scenario controls such as `{ demo: 'stable' }`. */
export async function openPreview(page, path, controls = {}) {
  await page.goto(`${path}?${new URLSearchParams({ now: PREVIEW_TIME, ...controls })}`);
  await page.getByRole('heading', { name: /\S/ }).first().waitFor({ timeout: 60_000 });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

export const test = baseTest.extend({
  /** Console errors that match are not failures; a test of a refused request sets this. */
  expectedConsoleError: [null, { option: true }],

  page: async ({ page, expectedConsoleError }, runTest) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack));
    await runTest(page);
    expect(errors.filter((text) => !expectedConsoleError?.test(text))).toEqual([]);
  },

  /** Saves a screenshot and checks the screen with axe. `height` shows more of a long screen. */
  capture: async ({ page }, runTest, { project, config }) => {
    await runTest(async (name, { height } = {}) => {
      const viewport = page.viewportSize();
      if (height) await page.setViewportSize({ ...viewport, height });
      // Sheets, charts and lists lay out over several frames.
      await page.waitForTimeout(500);
      await page.screenshot({
        path: `screenshots/${config.metadata.phoneSize}/${name}.${project.name}.png`,
      });
      expect.soft(await listSeriousViolations(page), name).toEqual([]);
      if (height) await page.setViewportSize(viewport);
    });
  },
});
