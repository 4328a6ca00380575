import '@expo/metro-runtime';
import './preview/fonts.css';
import './preview/fontScale';
import './preview/frame';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { getAppServices } from '@/services/createAppServices';
import { defineBackgroundSync } from '@/services/background/backgroundSync';

import { API_PORT } from './developmentPorts';
import { createPreviewPlatform } from './preview/createPreviewPlatform';

const platform = createPreviewPlatform(window.foredueApiUrl ?? `http://${location.hostname}:${API_PORT}`);
window.configureForeduePlatform?.(platform);
window.foreduePlatform = platform;
window.foredueServices = getAppServices(platform);

defineBackgroundSync(platform);
registerRootComponent(() => <App platform={platform} />);
