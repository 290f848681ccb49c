import { screen } from '@testing-library/react-native';

import { createGoal } from '@/__tests__/support/records';
import {
  pressControl,
  readCollections,
  renderApp,
  setSwitch,
  TODAY,
  typeText,
} from '@/__tests__/support/renderApp';

test('a phase change keeps the earlier phases', async () => {
  const { storage } = await renderApp({ path: '/phase', demo: 'stable' });
  await pressControl(/Just starting/, 'radio');
  await pressControl('Save');
  expect((await readCollections(storage)).phases).toMatchObject([
    { phase: 'tapering' },
    { phase: 'stopped' },
    { phase: 'starting', date: TODAY },
  ]);
});

test.each([
  ['stopping', 'starting', /Recently stopped/, { isTakingMedication: false }],
  ['restarting', 'stable', /Just starting/, { isTakingMedication: true, treatmentEndDate: null }],
  ['maintaining', 'starting', /^Maintaining/, { isTakingMedication: true }],
])('the medication status after %s', async (_name, demo, phaseName, expected) => {
  const { storage } = await renderApp({ path: '/phase', demo });
  await pressControl(phaseName, 'radio');
  await pressControl('Save');
  expect((await readCollections(storage)).profiles).toMatchObject([expected]);
});

test('changing only the start date corrects the current phase', async () => {
  const { storage } = await renderApp({ path: '/phase' });
  await typeText('Since', '1 Dec 2026');
  await pressControl('Save');
  expect((await readCollections(storage)).phases).toMatchObject([
    { phase: 'stopped', date: '2026-12-01' },
  ]);
});

test('a phase cannot start before the previous one', async () => {
  await renderApp({ path: '/phase', demo: 'stable' });
  await typeText('Since', '1 Jan 2020');
  await pressControl('Save');
  expect(screen.getByText(/when your previous phase began/)).toBeOnTheScreen();
});

test('a new goal is dated and listed beside the old one', async () => {
  await renderApp({ path: '/me', demo: 'stable' });
  await pressControl(/Goal and zones/);
  await typeText('Goal weight', '72');
  await pressControl('Save');
  await pressControl(/Goal and phase history/);
  expect(screen.getAllByText(/^Goal 7\d\.0 kg$/).map(({ props }) => props.children)).toEqual([
    'Goal 72.0 kg',
    'Goal 70.0 kg',
  ]);
});

test('a tolerance change keeps the goal weight and the waist baseline', async () => {
  const { storage } = await renderApp({ path: '/goal', demo: 'pounds' });
  await pressControl('Increase Yellow tolerance');
  await pressControl('Save');
  const [{ weightKg, waistBaselineDate }, newGoal] = (await readCollections(storage)).goals;
  expect(newGoal).toMatchObject({ weightKg, waistBaselineDate, yellowPct: 4.5 });
});

test('choosing no medication clears the treatment dates', async () => {
  const { storage } = await renderApp({ path: '/medication' });
  await pressControl('None', 'radio');
  await pressControl('Save');
  expect((await readCollections(storage)).profiles).toMatchObject([
    { medication: 'none', treatmentStartDate: null },
  ]);
});

test('pausing weight tracking hides the zone and the weigh-in, and keeps food noise', async () => {
  await renderApp({ path: '/me', demo: 'regaining' });
  await setSwitch('Pause weight tracking', true);
  await pressControl(/^Today/);
  expect(screen.queryByText(/^Yellow|^Weigh in$/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Food noise' })).toBeOnTheScreen();
});

test('reverting a phase change on the same day resumes the previous phase', async () => {
  const { storage } = await renderApp({ path: '/me', demo: 'stable' });
  const { phases } = await readCollections(storage);
  for (const name of [/Just starting/, /Recently stopped/]) {
    await pressControl(/^Phase/);
    await pressControl(name, 'radio');
    await pressControl('Save');
  }
  expect((await readCollections(storage)).phases).toEqual(phases);
});

test('reverting a goal change on the same day keeps the waist baseline', async () => {
  const { storage } = await renderApp({ path: '/me', demo: 'stable' });
  for (const text of ['77', '70']) {
    await pressControl(/Goal and zones/);
    await typeText('Goal weight', text);
    await pressControl('Save');
  }
  const [oldGoal, newGoal] = (await readCollections(storage)).goals;
  expect(newGoal.waistBaselineDate).toBe(oldGoal.waistBaselineDate);
});

test('a switch has the label property that iOS reads', async () => {
  await renderApp({ path: '/me' });
  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Pause weight tracking');
});

test('a goal far from the latest weight gets a question about its unit', async () => {
  await renderApp({ path: '/goal', demo: 'stable' });
  await typeText('Goal weight', '154');
  expect(screen.getByText(/Is it in the right unit/)).toBeOnTheScreen();
});

test('an earlier goal can be deleted', async () => {
  const goals = [createGoal('2027-01-08', 154)];
  const { storage } = await renderApp({ path: '/plan-history', records: { goals } });
  await pressControl('Delete Goal 154.0 kg');
  expect((await readCollections(storage)).goals).toMatchObject([{ weightKg: 70 }]);
});

test('the current goal cannot be deleted', async () => {
  await renderApp({ path: '/plan-history' });
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});
