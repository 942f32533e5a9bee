const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('wasm');
config.transformer.babelTransformerPath = require.resolve('./scripts/metro-transformer');

module.exports = config;
