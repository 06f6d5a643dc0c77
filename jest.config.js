// Keeps Node's fetch. Expo otherwise installs expo/fetch, whose native module is a mock that sends nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Name prefixes of the packages that publish ES modules, Flow or JSX, which Jest cannot load untransformed. */
const transformedPackagePrefixes = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    'gifted-charts-core',
    'uuid',
    'fontkit',
    'brotli',
    'dfa',
    'unicode-'
];

module.exports = {
    preset: 'jest-expo',
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/src/__tests__/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setUpTests.ts'],
    transformIgnorePatterns: [
        `/node_modules/(?!${transformedPackagePrefixes.join('|')})`,
        '/node_modules/react-native-worklets/plugin/',
        '/node_modules/@react-native/babel-preset/'
    ],
    // With an empty cache, the first test of a file also transforms the modules that React Native requires lazily.
    testTimeout: 180_000
};
