import {useCallback} from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {CodeReader} from './barcode';

const TYPES: ScannedObjectType[] = ['code-128', 'qr', 'data-matrix'];

/** The system's own reader. The one that Android needs reports its use to Google, and iOS cannot stop that. */
export const useCodeOutput = ({onCodes}: CodeReader) =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: useCallback(
      (objects: ScannedObject[]) =>
        onCodes(objects.filter(isScannedCode).map(({value}) => value)),
      [onCodes],
    ),
  });
