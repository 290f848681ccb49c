import { screen } from '@testing-library/react-native';

import { createRamp, createReadings } from '../../lib/core/insights/insightFixtures';
import { pressControl, renderApp } from '../../support/renderApp';

const POSSIBLE_TITLE = 'Your weight is up lately';
const CONFIRMED_TITLE = 'Your weight is edging up';

/** Six entries over 21 days that rise 0.5 kg a week. */
const risingWeights = createReadings(createRamp(70.2, (0.5 / 7) * 4, 6), 4);

test('acceptance 3: six entries rising 0.5 kg a week show one banner', async () => {
  await renderApp({ records: { measurements: risingWeights } });
  expect(screen.getAllByText(/^Your weight is/)).toHaveLength(1);
});

test('acceptance 3: a dismissed banner stays away for 7 days and then returns', async () => {
  const { storage, unmount } = await renderApp({ demo: 'regaining' });
  await pressControl(`Dismiss: ${CONFIRMED_TITLE}`);
  expect(screen.queryByText(/^Your weight/)).toBeNull();
  unmount();

  const seventhDay = await renderApp({ demo: null, storage, now: '2027-01-17T19:30' });
  expect(screen.queryByText(/^Your weight/)).toBeNull();
  seventhDay.unmount();

  await renderApp({ demo: null, storage, now: '2027-01-18T08:00' });
  expect(screen.getByText(CONFIRMED_TITLE)).toBeOnTheScreen();
});

test('a possible alert can be dismissed', async () => {
  await renderApp({ records: { measurements: risingWeights } });
  await pressControl(`Dismiss: ${POSSIBLE_TITLE}`);
  expect(screen.queryByText(POSSIBLE_TITLE)).toBeNull();
});

test('a failed dismissal keeps the banner and says so', async () => {
  const { storage } = await renderApp({ demo: 'upLately' });
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await pressControl(`Dismiss: ${POSSIBLE_TITLE}`);
  expect(screen.getByText(POSSIBLE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('a confirmed banner gives the rate and period', async () => {
  await renderApp({ records: { measurements: createReadings([70, 71, 72, 73, 74], 7) } });
  expect(screen.getByText(/^About 1\.0 kg a week for \d weeks\./)).toBeOnTheScreen();
});

test('a confirmed banner uses pounds and the wording for someone on medication', async () => {
  const measurements = createReadings(createRamp(72, 0.3, 28));
  await renderApp({ demo: 'pounds', records: { measurements } });
  expect(screen.getByText(/lb a week .* during treatment too/)).toBeOnTheScreen();
});

test('a confirmed banner opens the plan', async () => {
  await renderApp({ records: { measurements: createReadings([68, 68.8, 69.6, 70.4, 71.2], 7) } });
  await pressControl('See this week’s plan');
  expect(screen.getByRole('heading', { name: 'What to try' })).toBeOnTheScreen();
});

test('a confirmed alert in the yellow zone shows one link to the plan', async () => {
  await renderApp({ demo: 'regaining' });
  expect(screen.getAllByText('See this week’s plan')).toHaveLength(1);
});

test('after a dismissal, the yellow zone links to the plan', async () => {
  await renderApp({ demo: 'regaining' });
  await pressControl(`Dismiss: ${CONFIRMED_TITLE}`);
  expect(screen.getByText('See this week’s plan')).toBeOnTheScreen();
});

test('a rising waist has its own banner', async () => {
  await renderApp({ demo: 'fastRegain' });
  expect(screen.getByText('Your waist is edging up')).toBeOnTheScreen();
});

test('a rise that has eased shrinks to a settling row', async () => {
  await renderApp({ demo: 'settling' });
  expect(screen.getByText('Your weight trend may be settling.')).toBeOnTheScreen();
  expect(screen.queryByText(CONFIRMED_TITLE)).toBeNull();
});
