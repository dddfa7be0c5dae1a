import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A constant, since a new list would set the camera up again.
const TYPES: ScannedObjectType[] = ['qr', 'data-matrix'];

/** A camera output that gives the texts of the codes in view. iOS reads them itself; Android has its own file. */
export function useCodeOutput(onTexts: (texts: string[]) => void, _onError: () => void): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned: (objects) => onTexts(objects.filter(isScannedCode).map(({ value }) => value ?? '')),
  });
}
