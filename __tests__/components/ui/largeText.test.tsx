import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { renderApp } from '@/__tests__/support/renderApp';

test('at 200% text the consent switches scroll with the page', async () => {
  Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale: 2 } });
  await renderApp({ demo: null });
  expect(within(screen.UNSAFE_getByType(ScrollView)).getAllByRole('switch')).toHaveLength(2);
});
