import type { Certification, KosherProduct } from '../../src/domain/kosher/product';
import { createProductQuery, type ScanRecord } from '../../src/domain/kosher/scan';

export const BISCUITS_BARCODE = '2000000000015';

export function buildCertification(fields: Partial<Certification> = {}): Certification {
  return { authority: 'ou', status: 'certified', category: 'dairy', note: null, ...fields };
}

export function buildProduct(fields: Partial<KosherProduct> = {}): KosherProduct {
  const id = fields.id ?? `0${BISCUITS_BARCODE}`;
  return {
    id,
    barcode: id.startsWith('n') ? null : id,
    name: 'Oat & honey biscuits',
    brand: 'Sample Bakery',
    category: 'dairy',
    certifications: [buildCertification()],
    updatedAt: '2027-02-01',
    ...fields,
  };
}

export function buildScan(product = buildProduct(), fields: Partial<ScanRecord> = {}): ScanRecord {
  return {
    ...createProductQuery(product),
    id: `scan-${product.id}`,
    products: [product],
    scannedAt: '2027-02-02T10:00:00.000Z',
    ...fields,
  };
}
