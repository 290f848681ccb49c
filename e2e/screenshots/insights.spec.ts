import { openPreview, test } from '../support/fixtures';

const premium = { premium: 'true' };

const SCREENS = [
  ['alert-possible', '/', { demo: 'upLately' }],
  ['alert-confirmed', '/', { demo: 'regaining' }],
  ['alert-two-metrics', '/', { demo: 'fastRegain' }],
  ['alert-settling', '/', { demo: 'settling' }],
  ['plan', '/plan', { demo: 'fastRegain' }, 1700],
  ['plan-no-history', '/plan', { demo: 'empty' }],
  ['plan-below-range', '/plan', { demo: 'belowRange' }, 1700],
  ['cravings', '/cravings', { demo: 'stable', ...premium }],
  ['cravings-no-data', '/cravings', { demo: 'empty', ...premium }],
  ['cravings-too-few-logs', '/cravings', { demo: 'fewLogs' }],
  ['cravings-locked', '/cravings', { demo: 'stable' }],
  ['weekly-insights', '/weekly-insights', { demo: 'stable' }],
  ['weekly-insights-empty', '/weekly-insights', { demo: 'empty' }],
  ['weekly-insights-not-enough-data', '/weekly-insights', { demo: 'weekly' }],
  ['tips', '/tips', { demo: 'stable' }, 1700],
  ['method', '/method', { demo: 'stable' }, 1900],
];

for (const [name, path, controls, height] of SCREENS) {
  test(name, async ({ page, capture }) => {
    await openPreview(page, path, controls);
    await capture(name, { height });
  });
}

test('cravings with a counter-move open', async ({ page, capture }) => {
  await openPreview(page, '/cravings', { demo: 'stable', ...premium });
  await page.getByRole('button', { name: /^Boredom/ }).click();
  await capture('cravings-counter-move', { height: 1700 });
});

test('insights on Habits', async ({ page, capture }) => {
  await openPreview(page, '/habits', { demo: 'stable' });
  await page
    .getByRole('heading', { name: 'Insights', exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await capture('habits-insights');
});
