const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const path = require('node:path')

const repositoryRoot = path.resolve(__dirname, '..')
const config = getDefaultConfig(__dirname)
// On two cores the default is one worker.
config.maxWorkers = Math.max(2, config.maxWorkers)
config.watchFolders = [repositoryRoot]
config.resolver.assetExts.push('tflite', 'wasm')

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  inlineRem: 16,
})
