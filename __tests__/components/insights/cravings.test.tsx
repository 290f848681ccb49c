import { screen } from '@testing-library/react-native';

import { createDaily, createLog } from '../../lib/core/insights/insightFixtures';
import { renderApp, pressControl } from '../../support/renderApp';

const UNLOCK_TITLE = 'Log 7 times to unlock patterns';
const premium = { premium: 'true' };

function renderCravings(foodNoiseLogs, controls = premium) {
  return renderApp({ path: '/cravings', records: { foodNoiseLogs }, controls });
}

function createLogs(count: number, fields = {}) {
  return createDaily(count - 1, 0, (daysAgo) => createLog(daysAgo, fields));
}

test('acceptance 5: five logs ask for 7', async () => {
  await renderCravings(createLogs(5));
  expect(screen.getByText(UNLOCK_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('5 of 7 logs in the last 28 days')).toBeOnTheScreen();
});

test('acceptance 5: seven logs show the heat grid', async () => {
  await renderCravings(createLogs(7));
  expect(screen.queryByText(UNLOCK_TITLE)).toBeNull();
  expect(screen.getByLabelText('Monday: 5 of 10 from noon to 3 pm')).toBeOnTheScreen();
});

test('logs older than 28 days do not unlock the insight', async () => {
  await renderCravings([createLog(40), createLog(28), ...createLogs(5)]);
  expect(screen.getByText(UNLOCK_TITLE)).toBeOnTheScreen();
});

test('a free user sees the progress', async () => {
  await renderCravings(createLogs(5), {});
  expect(screen.getByText('5 of 7 logs in the last 28 days')).toBeOnTheScreen();
});

test('a free user with enough logs sees a locked preview without the findings', async () => {
  await renderCravings(createLogs(7), {});
  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  expect(screen.queryByText(/noon to 3 pm/)).toBeNull();
  expect(screen.queryByLabelText(/of 10/)).toBeNull();
});

test('the peak is stated in words', async () => {
  const logs = createDaily(13, 0, (daysAgo) =>
    createLog(daysAgo, { hour: 22, intensity: daysAgo % 7 === 2 ? 9 : 5 }),
  );
  await renderCravings(logs);
  expect(screen.getByText('Fridays after 9 pm')).toBeOnTheScreen();
});

test('without a peak, no reminder before the peak is offered', async () => {
  await renderCravings(createLogs(7, { intensity: 0 }));
  expect(screen.getByText('No peak: every log was quiet')).toBeOnTheScreen();
  expect(screen.queryByText('Remind me before my peak')).toBeNull();
});

describe('a top trigger', () => {
  const logs = createDaily(9, 0, (daysAgo) =>
    createLog(daysAgo, { triggerIds: ['boredom'], didHelpByTriggerId: { boredom: daysAgo < 8 } }),
  );

  test('shows how often its counter-move helped', async () => {
    await renderCravings(logs);
    expect(screen.getByText(/Helped 8 of 10 times/)).toBeOnTheScreen();
  });

  test('expands to its counter-move with the source', async () => {
    await renderCravings(logs);
    await pressControl(/Boredom · 10 times/);
    expect(screen.getByRole('link', { name: /Skorka-Brown/ })).toBeOnTheScreen();
  });
});

test('the sleep comparison is worded as an association', async () => {
  await renderApp({ path: '/cravings', demo: 'stable', controls: premium });
  expect(screen.getByText('Food noise tended to be louder after short nights.')).toBeOnTheScreen();
  expect(screen.getByText(/This is an association/)).toBeOnTheScreen();
});
