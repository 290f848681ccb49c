import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/lib/core/services/services';

import { AppProviders } from './AppProviders';

// The root layout hides the splash screen once fonts and records have loaded.
void preventAutoHideAsync();

const routes = require.context('../../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
