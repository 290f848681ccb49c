import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressControl, renderApp } from '@/__tests__/support/renderApp';
import { CrashBoundary } from '@/components/root/CrashBoundary';
import { seedStorage } from '@/dev/demo/seed';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';

test('a failed load shows neither onboarding nor writes, and a retry opens the records', async () => {
  const storage = createMemoryStorage();
  await seedStorage(storage, { now: () => Date.parse('2027-01-10T12:00') }, { demo: 'stable' });
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('read error'));
  jest.spyOn(storage, 'setItem');
  await renderApp({ demo: null, storage });
  expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();
  expect(storage.setItem).not.toHaveBeenCalled();
  await pressControl('Try again');
  expect(screen.getByText('Green · in range')).toBeOnTheScreen();
});

test('Today says when some records cannot be read', async () => {
  await renderApp({
    storage: createMemoryStorage(new Map([['evenkeel/records/measurements/01', '{']])),
  });
  expect(screen.getByText('Some records cannot be shown')).toBeOnTheScreen();
});

test('a render error is reported, and a retry renders again', async () => {
  jest.useFakeTimers();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const crashReporter = { reportError: jest.fn() };
  let shouldThrow = true;
  function UnstableView() {
    if (shouldThrow) throw new Error('render failure');
    return <Text>Recovered</Text>;
  }
  render(
    <CrashBoundary crashReporter={crashReporter}>
      <UnstableView />
    </CrashBoundary>,
  );
  expect(crashReporter.reportError).toHaveBeenCalledWith('render', expect.any(Error));
  shouldThrow = false;
  await pressControl('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
