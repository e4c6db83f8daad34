import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {CodeReader} from './barcode';

const FORMATS: TargetBarcodeFormat[] = ['code-128', 'qr-code', 'data-matrix'];

export const useCodeOutput = ({onCodes, onError}: CodeReader) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: barcodes =>
      onCodes(barcodes.map(({rawValue}) => rawValue)),
    onError,
  });
