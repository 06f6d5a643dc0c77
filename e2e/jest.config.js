const appConfig = require('../jest.config');

module.exports = {
    ...appConfig,
    rootDir: '..',
    roots: ['<rootDir>/e2e'],
    setupFilesAfterEnv: [...appConfig.setupFilesAfterEnv, '<rootDir>/e2e/support/setUpServer.ts'],
    globalSetup: '<rootDir>/e2e/support/globalSetup.ts'
};
