module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [['./scripts/phone/inlineApiBaseUrl.js', { apiBaseUrl: process.env.API_BASE_URL }]],
};
