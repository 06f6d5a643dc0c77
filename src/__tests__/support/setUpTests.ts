import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { setUpTests as setUpReanimatedTests } from 'react-native-reanimated';

import { setPhoneDisplay } from './display';

failOnConsole();
setUpReanimatedTests();
configure({ asyncUtilTimeout: 20_000 });

// The cache persister's throttle timer outlives the last test by up to a second, and would keep Jest's worker alive.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (timer) => clearInterval(timer)
});

beforeEach(() => AsyncStorage.clear());
beforeEach(() => setPhoneDisplay());
