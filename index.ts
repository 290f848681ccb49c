import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/components/root/AppRoot';
import { createDeviceServices } from '@/lib/core/services/deviceServices';

const services = createDeviceServices(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);

registerRootComponent(() => createElement(AppRoot, { services }));
