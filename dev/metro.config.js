const path = require('node:path')

const { mergeConfig } = require('@react-native/metro-config')

const phoneConfig = require('../metro.config')

/** Bundles the browser preview. `react-native` to `react-native-web` is the only alias. */
module.exports = mergeConfig(phoneConfig, {
    projectRoot: path.resolve(__dirname, '..'),
    resolver: {
        assetExts: [...phoneConfig.resolver.assetExts, 'css'],
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                { ...context, preferNativePlatform: false },
                moduleName === 'react-native' ? 'react-native-web' : moduleName,
                platform,
            ),
    },
    server: { rewriteRequestUrl: url => url.replace(/^\/(\?.*)?$/, '/assets/dev/index.html') },
    transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
})
