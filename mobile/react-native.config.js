module.exports = {
  dependencies: {
    // Its ML Kit pod can't be built for the simulator on Apple silicon, and iOS reads QR codes by itself.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
