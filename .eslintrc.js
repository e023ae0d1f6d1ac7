const reactNativeConfig = require('@react-native/eslint-config')

const typescriptOverride = reactNativeConfig.overrides.find(
    ({ parser }) => parser === '@typescript-eslint/parser',
)

const restrictImports = patterns => ({
    'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**', ...patterns] }],
})

const uiLayers = ['@ripline/screens/*', '@ripline/components/*', '@ripline/hooks/*']

module.exports = {
    root: true,
    extends: '@react-native',
    ignorePatterns: ['/.output', '/android', '/ios', '/server', '*.generated.ts'],
    rules: {
        'no-void': ['error', { allowAsStatement: true }],
        'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
    // Imports point one way: screens -> components and hooks -> store -> services and domain.
    overrides: [
        { files: ['src/**', 'index.js'], rules: restrictImports([]) },
        {
            files: ['src/components/**', 'src/hooks/**'],
            rules: restrictImports(['@ripline/screens/*']),
        },
        { files: ['src/store/**'], rules: restrictImports(uiLayers) },
        { files: ['src/services/**'], rules: restrictImports([...uiLayers, '@ripline/store/*']) },
        {
            files: ['src/domain/**'],
            rules: restrictImports([
                ...uiLayers,
                '@ripline/store/*',
                '@ripline/services/*',
                'react',
            ]),
        },
        { ...typescriptOverride, files: ['*.mts'] },
        { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
        { files: ['scripts/**', 'bench/**', 'test/**'], env: { node: true } },
        { files: ['test/**'], env: { jest: true } },
        // Playwright's `test` and `expect` are imports, and differ from Jest's globals.
        { files: ['e2e/**'], env: { jest: false, 'jest/globals': false } },
    ],
}
