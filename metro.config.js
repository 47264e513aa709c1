const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_BASE_URL, so a new value must invalidate the transform cache.
  cacheVersion: `api-base-url:${process.env.API_BASE_URL ?? ''}`,
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        // An inline require runs at each use of an import: 320 times per block in the cipher.
        inlineRequires: { blockList: { [require.resolve('@noble/ciphers/chacha.js')]: true } },
      },
    }),
  },
});

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
