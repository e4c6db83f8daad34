import {createElement, useState} from 'react';
import {Platform, View} from 'react-native';

/** The phone's camera and its user. Both libraries below are Nitro objects with no mock of their own. */
export const camera = {
  reset() {
    Object.assign(camera, {device: {id: 'back'}, isAllowed: true});
  },
};

export const visionCamera = {
  Camera: props => createElement(View, {testID: 'camera', ...props}),
  useCameraDevice: () => camera.device,
  useCameraPermission() {
    const [hasPermission, setHasPermission] = useState(false);
    const requestPermission = async () => {
      setHasPermission(camera.isAllowed);
      return camera.isAllowed;
    };
    return {hasPermission, requestPermission};
  },
  isScannedCode: object => 'value' in object,
  useObjectOutput({onObjectsScanned}) {
    if (Platform.OS !== 'ios') {
      throw new Error('Only iOS has an object output.');
    }
    return {see: texts => onObjectsScanned(texts.map(value => ({value})))};
  },
};

export function barcodeScanner() {
  if (Platform.OS === 'ios') {
    throw new Error('The barcode scanner is not linked on iOS.');
  }
  return {
    useBarcodeScannerOutput: ({onBarcodeScanned}) => ({
      see: texts => onBarcodeScanned(texts.map(rawValue => ({rawValue}))),
    }),
  };
}
