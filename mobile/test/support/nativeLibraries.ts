// Libraries that are replaced whole: by the mock that they ship, or because their JavaScript is C++ bindings.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-vision-camera', () => ({
  useCameraPermission: jest.fn(() => ({
    status: 'authorized',
    hasPermission: true,
    canRequestPermission: false,
    requestPermission: async () => true,
  })),
  useCameraDevice: jest.fn(() => ({ id: 'back', position: 'back' })),
  useObjectOutput: jest.fn(() => ({})),
  isScannedCode: (object) => 'value' in object,
  Camera: 'Camera',
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  if (require('react-native').Platform.OS === 'ios')
    throw new Error('The barcode scanner is not linked on iOS');
  return { CodeScanner: 'CodeScanner', useBarcodeScannerOutput: jest.fn(() => ({})) };
});
