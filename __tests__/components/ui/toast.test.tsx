import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createDailyMeasurements } from '@/__tests__/support/records';
import { advanceTime, pressControl, renderApp } from '@/__tests__/support/renderApp';

async function deleteWeight({ isScreenReaderEnabled }) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
  await renderApp({ path: '/track', records: { measurements: createDailyMeasurements([70.4]) } });
  await pressControl(/70.4 kg/);
  await pressControl('Delete');
}

test('Undo expires without a screen reader', async () => {
  await deleteWeight({ isScreenReaderEnabled: false });
  await advanceTime(8000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('Undo does not expire with a screen reader', async () => {
  await deleteWeight({ isScreenReaderEnabled: true });
  await advanceTime(60_000);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('a screen reader user can dismiss Undo', async () => {
  await deleteWeight({ isScreenReaderEnabled: true });
  await pressControl('Dismiss: Deleted');
  expect(screen.queryByText('Undo')).toBeNull();
});
