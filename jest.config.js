const untranspiledPackages = [
    'react-native',
    '@react-native',
    '@react-navigation',
    '@shopify/flash-list',
    'gifted-charts-core',
    'immer',
    'react-redux',
    'uuid',
]

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/integration/'],
    setupFiles: ['<rootDir>/test/setup.js'],
    // A file's first test also loads and transforms the app, which takes long with a cold cache.
    testTimeout: 120_000,
    transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer' },
    transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
    moduleNameMapper: {
        // Metro resolves this entry to its source; the CommonJS build has no compiled worklets.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
            'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
}
