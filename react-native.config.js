// GoogleMLKit has no arm64 iOS Simulator slice; iOS scans barcodes with useObjectOutput instead.
module.exports = {
  dependencies: {'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}}},
};
