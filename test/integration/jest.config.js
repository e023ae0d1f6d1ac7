/** Tests against the real Go server. They run in Node, without React Native's mocks. */
module.exports = {
    rootDir: '../..',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testEnvironment: 'node',
    testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    testTimeout: 300_000,
    globalSetup: '<rootDir>/test/integration/globalSetup.ts',
    setupFiles: ['<rootDir>/test/integration/setup.js'],
    transformIgnorePatterns: ['node_modules/(?!uuid)'],
}
