import { type Barcode, parseBarcode, type Symbology } from './barcode';

export interface BarcodeRead {
  value: string;
  symbology: Symbology;
}

/**
 * Returns a function that takes the reads of each camera frame and returns a barcode once two
 * successive frames with a valid read agree on it. One blurred frame can yield a wrong code
 * whose check digit is valid.
 */
export function createReadConfirmation(): (reads: BarcodeRead[]) => Barcode | null {
  let previousKeys: string[] = [];

  return reads => {
    const barcodes = reads.flatMap(read => parseBarcode(read.value, read.symbology) ?? []);
    if (barcodes.length === 0) {
      return null;
    }
    const confirmed = barcodes.find(({ keys }) => keys.some(key => previousKeys.includes(key)));
    previousKeys = confirmed ? [] : barcodes.flatMap(({ keys }) => keys);
    return confirmed ?? null;
  };
}
