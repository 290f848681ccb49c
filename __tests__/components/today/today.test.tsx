import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createDailyMeasurements } from '@/__tests__/support/records';
import {
  advanceTime,
  pressControl,
  readCollections,
  renderApp,
  TODAY,
  typeText,
} from '@/__tests__/support/renderApp';
import { generateHistory } from '@/dev/demo/history';
import { DEMO_SCENARIOS } from '@/dev/demo/scenarios';

const DAY_MS = 86_400_000;

async function logWeight(text) {
  await pressControl('Weigh in');
  await typeText('Weight', text);
  await pressControl('Save');
}

function renderWithWeights(values) {
  return renderApp({ records: { measurements: createDailyMeasurements(values) } });
}

test('71.0 is green, and 72.5 the next day is yellow', async () => {
  await renderApp();
  await logWeight('71.0');
  expect(screen.getByText('Green · in range')).toBeOnTheScreen();
  await advanceTime(DAY_MS);
  await logWeight('72.5');
  expect(screen.getByText('Yellow · above')).toBeOnTheScreen();
});

test('an estimate from an earlier day shows its date', async () => {
  await renderWithWeights([70, null, null]);
  expect(screen.getByText('Estimate, from Fri 8 Jan')).toBeOnTheScreen();
});

test('a zone from a weight of weeks ago says so', async () => {
  await renderWithWeights([70, ...Array(39).fill(null)]);
  expect(screen.getByText(/You last weighed in 5 weeks ago/)).toBeOnTheScreen();
});

test('the loss since the start is shown', async () => {
  await renderWithWeights([70]);
  expect(screen.getByText('19.0 kg below where you started.')).toBeOnTheScreen();
});

test('a weight below the range is named and not praised', async () => {
  await renderWithWeights([67.5]);
  expect(screen.getByText(/below your range/)).toBeOnTheScreen();
  expect(screen.queryByText(/below where you started/)).toBeNull();
});

test('a weight far from the goal raises a question that opens the goal', async () => {
  const app = await renderWithWeights([154]);
  await pressControl('Check my goal');
  expect(app.getPathname()).toBe('/goal');
});

test('the question about the goal can be dismissed', async () => {
  await renderWithWeights([154]);
  await pressControl(/^Dismiss: Is 70.0 kg the goal/);
  expect(screen.queryByText('Check my goal')).toBeNull();
});

test('a yellow zone links to the plan', async () => {
  const app = await renderWithWeights([72]);
  await pressControl('See this week’s plan');
  expect(app.getPathname()).toBe('/plan');
});

test('the starting phase leads with the change, not a red zone', async () => {
  await renderApp({ demo: 'starting' });
  expect(screen.getByText('Since you started')).toBeOnTheScreen();
  expect(screen.queryByText(/^Red/)).toBeNull();
});

test('without a starting weight, a restart counts from the weight at the restart', async () => {
  const [profile] = generateHistory(DEMO_SCENARIOS.empty, TODAY).profiles;
  const weights = [70, ...Array(10).fill(null), 78, ...Array(10).fill(null), 76];
  await renderApp({
    records: {
      profiles: [{ ...profile, startingWeightKg: null }],
      phases: [{ id: 'phase-2', date: '2026-12-30', phase: 'starting' }],
      measurements: createDailyMeasurements(weights),
    },
  });
  expect(screen.getByText(/^−2\.0/)).toBeOnTheScreen();
});

test('holding at a level weight adds a goal and keeps the old one', async () => {
  const { storage } = await renderApp({ demo: 'plateau' });
  await pressControl('Hold at this weight');
  await pressControl('Change goal');
  expect(screen.getByText('Green · in range')).toBeOnTheScreen();
  expect((await readCollections(storage)).goals).toMatchObject([{ weightKg: 70 }, { date: TODAY }]);
});

test('an alert that the weight is rising hides the hold offer', async () => {
  const rise = Array.from({ length: 21 }, (_, index) => 72 + index * 0.04);
  await renderWithWeights([...Array(7).fill(72.7), ...rise]);
  expect(screen.getByText(/^Your weight is (up lately|edging up)/)).toBeOnTheScreen();
  expect(screen.queryByText('Level for four weeks')).toBeNull();
});

test('the week number names the phase that it counts', async () => {
  await renderApp({ demo: 'stable' });
  expect(screen.getByText(/Stopped, week 9$/)).toBeOnTheScreen();
});

test('the date changes at midnight', async () => {
  await renderApp({ now: `${TODAY}T23:59` });
  await advanceTime(61_000);
  expect(screen.getByText(/^Mon 11 Jan/)).toBeOnTheScreen();
});

test('the date changes on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  await renderApp();
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  expect(screen.getByText(/^Tue 12 Jan/)).toBeOnTheScreen();
});
