import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A constant, since a new list would set the camera up again.
const FORMATS: TargetBarcodeFormat[] = ['qr-code', 'data-matrix'];

export function useCodeOutput(onTexts: (texts: string[]) => void, onError: () => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: (codes) => onTexts(codes.map(({ rawValue }) => rawValue ?? '')),
    onError,
  });
}
