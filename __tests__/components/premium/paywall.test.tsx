import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { advanceTime, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { unavailableEntitlementService } from '@/lib/core/services/entitlement';

const SUBSCRIBE_YEARLY = 'Subscribe for $34.99 a year';

function renderPaywall(controls = {}) {
  return renderApp({ path: '/paywall', controls });
}

test('the offer lists the four features', async () => {
  await renderPaywall();
  for (const title of [
    'Cravings patterns',
    'PDF report',
    'Photo compare',
    'Full workout library',
  ]) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

test('the renewal terms name the price of the chosen plan', async () => {
  await renderPaywall();
  await pressControl(/Monthly/, 'radio');
  expect(screen.getByText(/Renews automatically at \$4\.99 a month/)).toBeOnTheScreen();
});

test.each([
  ['Terms', /terms/i],
  ['Privacy', /privacy policy/i],
])('%s opens its document', async (label, title) => {
  await renderPaywall();
  await pressControl(label);
  expect(screen.getAllByRole('heading', { name: title })[0]).toBeOnTheScreen();
});

test('Close returns to the screen that opened the paywall', async () => {
  await renderApp({ path: '/me' });
  await pressControl(/Evenkeel Premium/);
  await pressControl('Close');
  expect(screen).toHavePathname('/me');
});

test('a successful purchase activates the chosen plan', async () => {
  await renderPaywall();
  await pressControl(/Monthly/, 'radio');
  await pressControl('Subscribe for $4.99 a month');
  expect(screen.getByText('Active until 10 Feb 2027')).toBeOnTheScreen();
});

test('a cancelled purchase leaves the offer without an error', async () => {
  await renderPaywall({ billing: 'cancel' });
  await pressControl(SUBSCRIBE_YEARLY);
  expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled();
  expect(screen.queryByText('The purchase did not finish')).toBeNull();
});

test('a slow purchase is busy until it finishes', async () => {
  await renderPaywall({ billing: 'slow' });
  await advanceTime(3000);
  await pressControl(SUBSCRIBE_YEARLY);
  expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeBusy();
  await advanceTime(3000);
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});

test('a failed purchase is shown and can be retried', async () => {
  await renderPaywall({ billing: 'fail' });
  await pressControl(SUBSCRIBE_YEARLY);
  expect(screen.getByText('The purchase did not finish')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled();
});

test.each([
  [{ premium: 'restorable' }, 'You have Premium'],
  [{}, 'No active subscription found'],
  [{ premium: 'expired' }, 'No active subscription found'],
  [{ billing: 'fail' }, 'Purchases could not be restored'],
])('Restore with %j shows "%s"', async (controls, text) => {
  await renderPaywall(controls);
  await pressControl('Restore');
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('prices that failed to load can be loaded again', async () => {
  const getProducts = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue([{ id: 'monthly', period: 'month', displayPrice: '5,49 €' }]);
  const entitlement = { ...unavailableEntitlementService, getProducts };
  await renderApp({ path: '/paywall', services: { entitlement } });
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: 'Subscribe for 5,49 € a month' })).toBeOnTheScreen();
});

test('the production service offers nothing and the paywall says so', async () => {
  await renderApp({ path: '/paywall', services: { entitlement: unavailableEntitlementService } });
  expect(screen.getByText('Purchases are not available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

test('at 200% text the actions scroll with the renewal terms', async () => {
  Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale: 2 } });
  await renderPaywall();
  const page = within(screen.UNSAFE_getAllByType(ScrollView).at(-1));
  expect(page.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeOnTheScreen();
});
