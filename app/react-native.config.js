module.exports = {
  dependencies: {
    // It reports its use to Google, which only Android lets us switch off.
    // iOS reads barcodes with the system's own reader instead.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
