const path = require('node:path')

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { escapeRegExp } = require('lodash')

// These directories hold no JavaScript input, and their files change while Metro runs.
const unwatchedDirectories = ['.output', 'android', 'ios', 'server']

const defaultConfig = getDefaultConfig(__dirname)

module.exports = mergeConfig(defaultConfig, {
    resolver: {
        blockList: unwatchedDirectories
            .map(name => new RegExp(`^${escapeRegExp(path.join(__dirname, name))}([\\\\/]|$)`))
            .concat(defaultConfig.resolver.blockList),
    },
})
