import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, TODAY } from '@/__tests__/support/renderApp';
import { unavailableEntitlementService } from '@/lib/core/services/entitlement';

async function relaunchWithoutStore(now: string) {
  const { storage, unmount } = await renderApp({ path: '/me', controls: { premium: 'true' } });
  unmount();
  await renderApp({ path: '/me', demo: null, storage, now, controls: { billing: 'unreachable' } });
}

test.each([
  [{}, 'You’re on the free plan'],
  [{ premium: 'true' }, 'Active until 10 Jan 2028'],
  [{ premium: 'expired' }, 'Ended 10 Dec 2026'],
])('with %j, Me shows "%s"', async (controls, status) => {
  await renderApp({ path: '/me', controls });
  expect(screen.getByText(status)).toBeOnTheScreen();
});

test('a failed check keeps the last known entitlement', async () => {
  await relaunchWithoutStore('2027-06-01T12:00');
  expect(screen.getByText('Active until 10 Jan 2028')).toBeOnTheScreen();
});

test('the last known entitlement still expires when checks fail', async () => {
  await relaunchWithoutStore('2028-01-11T12:00');
  expect(screen.getByText('Ended 10 Jan 2028')).toBeOnTheScreen();
});

test('a feature locks when the subscription expires while it is open', async () => {
  const expiresAt = new Date(`${TODAY}T19:31`).getTime();
  const getEntitlement = async () => ({ premium: true, expiresAt });
  const entitlement = { ...unavailableEntitlementService, getEntitlement };
  await renderApp({ path: '/report', services: { entitlement } });
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeOnTheScreen();
  await advanceTime(120_000);
  expect(screen.queryByRole('button', { name: 'Create PDF' })).toBeNull();
});

test('a check that started before a purchase does not revoke it', async () => {
  let resolveCheck;
  let notifyChange;
  const entitlement = {
    ...unavailableEntitlementService,
    getEntitlement: () => new Promise((resolve) => (resolveCheck = resolve)),
    onChange: (listener) => {
      notifyChange = listener;
      return jest.fn();
    },
  };
  await renderApp({ path: '/me', services: { entitlement } });
  await act(async () => notifyChange({ premium: true }));
  resolveCheck({ premium: false });
  await advanceTime();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});
