import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/__tests__/support/renderApp';

test('a double tap on Close leaves the page below open', async () => {
  const app = await renderApp({ path: '/triggers' });
  await pressControl('Add a trigger');
  const closeButton = screen.getByRole('button', { name: 'Close' });
  await act(async () => {
    fireEvent.press(closeButton);
    fireEvent.press(closeButton);
  });
  expect(app.getPathname()).toBe('/triggers');
});

test('a write that finishes after Close leaves the page below open', async () => {
  const app = await renderApp({ path: '/check-in-history', demo: 'stable' });
  await pressControl(/Yesterday · /);
  jest
    .spyOn(app.storage, 'setItem')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await pressControl('Save');
  await pressControl('Close');
  await advanceTime(1000);
  expect(app.getPathname()).toBe('/check-in-history');
});
