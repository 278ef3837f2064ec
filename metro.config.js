const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Search indexes ship as assets, so that start-up neither loads nor parses them.
config.resolver.assetExts.push('txt');

module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
