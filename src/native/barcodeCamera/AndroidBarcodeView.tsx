import { type Barcode, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { BarcodeRead } from '../../domain/kosher/readConfirmation';
import type { BarcodeCameraViewProps } from '../../services/barcodeCamera';
import { CameraPreview } from './CameraPreview';

const SYMBOLOGIES: BarcodeRead['symbology'][] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

function convertBarcode({ format, rawValue }: Barcode): BarcodeRead[] {
  const symbology = SYMBOLOGIES.find(candidate => candidate === format);
  return symbology && rawValue ? [{ value: rawValue, symbology }] : [];
}

export function AndroidBarcodeView({ onRead, ...previewProps }: BarcodeCameraViewProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: SYMBOLOGIES,
    onBarcodeScanned: barcodes => onRead(barcodes.flatMap(convertBarcode)),
    onError: previewProps.onError,
  });
  return <CameraPreview output={output} {...previewProps} />;
}
