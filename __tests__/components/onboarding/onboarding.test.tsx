import { screen } from '@testing-library/react-native';

import {
  pressControl,
  readCollections,
  renderApp,
  setSwitch,
  TODAY,
  typeText,
} from '@/__tests__/support/renderApp';
import { generateHistory } from '@/dev/demo/history';
import { DEMO_SCENARIOS } from '@/dev/demo/scenarios';

async function openPhaseStep(options = {}) {
  const app = await renderApp({ demo: null, ...options });
  await setSwitch('I am 18 or older', true);
  await setSwitch(/I understand/, true);
  await pressControl('Continue');
  return app;
}

async function openMedicationStep(options) {
  const app = await openPhaseStep(options);
  await pressControl(/Recently stopped/, 'radio');
  await pressControl('Continue');
  return app;
}

async function openZonesStep(goalText, options) {
  const app = await openMedicationStep(options);
  await pressControl('Continue');
  await typeText('Goal weight', goalText);
  await pressControl('Continue');
  return app;
}

test('Continue is disabled while age is unconfirmed', async () => {
  await renderApp({ demo: null });
  await setSwitch(/I understand/, true);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('Continue is disabled while the disclaimer is unacknowledged', async () => {
  await renderApp({ demo: null });
  await setSwitch('I am 18 or older', true);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the privacy policy opens without a network', async () => {
  await renderApp({ demo: null, controls: { offline: 'true' } });
  await pressControl('Privacy policy');
  expect(screen.getByText('On our server')).toBeOnTheScreen();
});

test('a deep link does not skip onboarding', async () => {
  await renderApp({ demo: null, path: '/weigh-in' });
  expect(screen.getByText('I am 18 or older')).toBeOnTheScreen();
});

test('a phase is required, and choosing one clears the message', async () => {
  await openPhaseStep();
  await pressControl('Continue');
  expect(screen.getByText('Choose the phase that is closest.')).toBeOnTheScreen();
  await pressControl(/Tapering/, 'radio');
  expect(screen.queryByText('Choose the phase that is closest.')).toBeNull();
});

test('the last dose cannot precede the first', async () => {
  await openMedicationStep();
  await pressControl('Semaglutide', 'radio');
  await pressControl('Add date');
  await pressControl('Add date');
  await typeText('Last dose', '1 Jan 2026');
  await pressControl('Continue');
  expect(screen.getByText('The last dose cannot be before the first.')).toBeOnTheScreen();
});

test('maintaining presumes no medication status, since it includes microdosing', async () => {
  await openPhaseStep();
  await pressControl(/^Maintaining/, 'radio');
  await pressControl('Continue');
  await pressControl('Tirzepatide', 'radio');
  expect(screen.getByRole('radio', { name: 'Taking it now' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Not any more' })).not.toBeChecked();
});

test('the goal step opens without an error', async () => {
  await openMedicationStep();
  await pressControl('Continue');
  expect(screen.queryByText('Enter a number.')).toBeNull();
});

test('the zone preview follows the tolerance', async () => {
  await openZonesStep('70');
  await pressControl('Increase Green tolerance');
  expect(screen.getByText('68.3 to 71.8 kg')).toBeOnTheScreen();
});

test('finishing stores the answers in metric units and opens Today', async () => {
  const { storage } = await openZonesStep('150', { services: { localeUnit: 'lb' } });
  await pressControl('Start');
  expect(screen.getByText('Log your first weight to see your zone')).toBeOnTheScreen();
  expect(await readCollections(storage)).toMatchObject({
    profiles: [{ unit: 'lb', medication: null, isTakingMedication: null }],
    goals: [{ date: TODAY, weightKg: 150 * 0.45359237, greenPct: 2, yellowPct: 4 }],
    phases: [{ date: TODAY, phase: 'stopped' }],
  });
});

test('an older consent version asks for consent again', async () => {
  const [profile] = generateHistory(DEMO_SCENARIOS.empty, TODAY).profiles;
  await renderApp({ records: { profiles: [{ ...profile, consentVersion: 0 }] } });
  await pressControl('Accept and continue');
  expect(screen.getByText('Log your first weight to see your zone')).toBeOnTheScreen();
});

test.each([
  ['176', 1],
  ['80', 0],
])(
  'beside a starting weight of 118 kg, a goal of %s gets %i unit questions',
  async (text, count) => {
    await openMedicationStep();
    await pressControl('Continue');
    await typeText('Goal weight', text);
    await typeText('Weight before treatment', '118');
    expect(screen.queryAllByText(/Is it in the right unit/)).toHaveLength(count);
  },
);
