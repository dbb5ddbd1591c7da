const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push('tflite')
// The CommonJS build of @hookform/resolvers would add second copies of valibot and react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main']
// Expo's own module transform emits a getter for every export, which Babel's does not.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
})

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 })
