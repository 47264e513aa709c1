import { isScannedCode, type ScannedObject, useObjectOutput } from 'react-native-vision-camera';

import type { BarcodeRead } from '../../domain/kosher/readConfirmation';
import type { BarcodeCameraViewProps } from '../../services/barcodeCamera';
import { CameraPreview } from './CameraPreview';

// AVFoundation reports UPC-A as EAN-13 with a leading zero.
const SYMBOLOGIES = ['ean-13', 'ean-8', 'upc-e'] satisfies BarcodeRead['symbology'][];

function convertObject(object: ScannedObject): BarcodeRead[] {
  const symbology = SYMBOLOGIES.find(candidate => candidate === object.type);
  const value = isScannedCode(object) ? object.value : undefined;
  return symbology && value ? [{ value, symbology }] : [];
}

export function IosBarcodeView({ onRead, ...previewProps }: BarcodeCameraViewProps) {
  const output = useObjectOutput({
    types: SYMBOLOGIES,
    onObjectsScanned: objects => onRead(objects.flatMap(convertObject)),
  });
  return <CameraPreview output={output} {...previewProps} />;
}
