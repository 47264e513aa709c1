module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as namespace`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['./scripts/phone/inlineApiBaseUrl.js', { apiBaseUrl: process.env.API_BASE_URL }],
  ],
};
