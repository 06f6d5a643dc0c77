import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { setUpTests as setUpReanimatedTests } from 'react-native-reanimated';

import { setPhoneDisplay } from './display';
import { cancelQueryTimers } from './queryTimers';

failOnConsole();
setUpReanimatedTests();
configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
    cancelQueryTimers();
    await AsyncStorage.clear();
    setPhoneDisplay();
});
afterAll(cancelQueryTimers);
