module.exports = {
  assets: ['./assets/fonts'],
  dependencies: {
    // iOS reads barcodes with AVFoundation. This package's ML Kit pod has no arm64 simulator slice.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
