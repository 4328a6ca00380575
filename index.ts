import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativePlatform } from '@/platform/createNativePlatform';
import { defineBackgroundSync } from '@/services/background/backgroundSync';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built');
}
const platform = createNativePlatform(apiUrl);

// The system runs the background task without mounting a component, so it is defined at module scope.
defineBackgroundSync(platform);
registerRootComponent(() => createElement(App, { platform }));
