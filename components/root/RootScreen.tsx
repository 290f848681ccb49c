import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';

import { CommunityRoot } from '@/components/community/CommunityRoot';
import { HabitEffects } from '@/components/habits/HabitEffects';
import { ConsentUpdateScreen } from '@/components/onboarding/ConsentUpdateScreen';
import { OnboardingFlow } from '@/components/onboarding/OnboardingFlow';
import { useLeftoverCleanup } from '@/components/photos/useLeftoverCleanup';
import { useEntitlementRefresh } from '@/components/premium/entitlementState';
import { RestoreGate } from '@/components/sync/RestoreGate';
import { SyncProvider } from '@/components/sync/SyncProvider';
import { ToastProvider } from '@/components/ui/toast';
import { CONSENT_VERSION } from '@/lib/core/model/consent';
import { useServices } from '@/lib/core/services/context';
import { useIsOnboarded, useProfile, useRecordStore, useStoreState } from '@/lib/core/store/hooks';
import { bundledFonts } from '@/lib/theme/fonts';

import { FailureScreen } from './FailureScreen';
import { RootStack } from './RootStack';

function OnboardedApp() {
  useEntitlementRefresh();
  if (useProfile().consentVersion < CONSENT_VERSION) return <ConsentUpdateScreen />;
  return (
    <>
      <RootStack />
      <HabitEffects />
    </>
  );
}

/** No route renders before the records have loaded and the user has given consent. */
export function RootScreen() {
  const { crashReporter } = useServices();
  const store = useRecordStore();
  const status = useStoreState((state) => state.status);
  const isOnboarded = useIsOnboarded();
  const [areFontsLoaded, fontError] = useFonts(bundledFonts);
  const isReady = status === 'ready' && (areFontsLoaded || fontError !== null);

  const loadRecords = useCallback(() => {
    store.load().catch((error: unknown) => crashReporter.reportError('storage.load', error));
  }, [store, crashReporter]);

  useEffect(loadRecords, [loadRecords]);
  useLeftoverCleanup();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (status === 'failed') return <FailureScreen kind="load" onRetry={loadRecords} />;
  if (!isReady) return null;
  return (
    <ToastProvider>
      <StatusBar style="auto" />
      <CommunityRoot>
        <SyncProvider>
          {isOnboarded ? (
            <OnboardedApp />
          ) : (
            <RestoreGate>
              <OnboardingFlow />
            </RestoreGate>
          )}
        </SyncProvider>
      </CommunityRoot>
    </ToastProvider>
  );
}
