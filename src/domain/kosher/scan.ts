import { type Barcode, formatBarcodeKey } from './barcode';
import type { KosherProduct } from './product';

/** What the user asked about: a barcode, or a product from the search. */
export interface ProductQuery {
  /** The digits as scanned or typed; null for a product that is listed by name only. */
  barcode: string | null;
  productIds: string[];
}

export interface ScanRecord extends ProductQuery {
  id: string;
  /** The result at the time of the scan. It is empty when no authority listed the product. */
  products: KosherProduct[];
  /** ISO instant. */
  scannedAt: string;
}

export function createBarcodeQuery({ digits, keys }: Barcode): ProductQuery {
  return { barcode: digits, productIds: keys };
}

export function createProductQuery({ id, barcode }: KosherProduct): ProductQuery {
  return { barcode: barcode && formatBarcodeKey(barcode), productIds: [id] };
}
