import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/root/AppRoot';

import { DialogHost } from './standIns/dialogs';

// Each platform loads only its own module, since native libraries throw on import in a browser.
const servicesPromise =
  Platform.OS === 'web'
    ? import('./previewServices').then((module) => module.createPreviewServices())
    : import('./phoneServices').then((module) => module.createPhoneServices());

function DevApp() {
  return <AppRoot services={use(servicesPromise)} />;
}

function DevRoot() {
  return (
    <Suspense>
      <DevApp />
      <DialogHost />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
