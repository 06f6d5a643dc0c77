import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDeviceDependencies } from '../src/platform/deviceDependencies';
import { createPreviewApp } from './preview/createPreviewApp';

// The dev server runs on the same host as Metro. `npm run dev` sets the port.
function getApiBaseUrl(metroHost: string): string {
    return `http://${new URL(`http://${metroHost}`).hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

if (Platform.OS === 'web') {
    registerRootComponent(createPreviewApp(getApiBaseUrl(window.location.host)));
} else {
    const dependencies = createDeviceDependencies(getApiBaseUrl(Constants.expoConfig?.hostUri ?? 'localhost'));
    registerRootComponent(() => createElement(App, { dependencies }));
}
