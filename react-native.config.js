module.exports = {
  dependencies: {
    // Each platform signs in with its own account only.
    '@invertase/react-native-apple-authentication': {platforms: {android: null}},
    '@react-native-google-signin/google-signin': {platforms: {ios: null}},
    // GoogleMLKit has no arm64 iOS Simulator slice; iOS scans barcodes with useObjectOutput instead.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
