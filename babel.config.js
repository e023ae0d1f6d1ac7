// gifted-charts imports linear-gradient, which calls requireNativeComponent when it loads.
// Lazy imports defer that call, which a browser lacks, until a gradient view renders.
const previewOverride = {
    test: './node_modules/react-native-linear-gradient',
    presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
}

module.exports = api => ({
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['module-resolver', { cwd: __dirname, alias: { '@ripline': './src' } }],
        'react-native-worklets/plugin',
    ],
    overrides: api.caller(caller => caller?.platform === 'web') ? [previewOverride] : [],
})
