const appConfig = require('../jest.config');

module.exports = {
    ...appConfig,
    rootDir: '..',
    roots: ['<rootDir>/e2e'],
    globalSetup: '<rootDir>/e2e/support/globalSetup.ts'
};
