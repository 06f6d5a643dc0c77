import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { parseApiBaseUrl } from './src/platform/apiBaseUrl';
import { createDeviceDependencies } from './src/platform/deviceDependencies';

const dependencies = createDeviceDependencies(parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { dependencies }));
