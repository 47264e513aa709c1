/** In the order of the result card. */
export const AUTHORITIES = ['ou', 'consistory', 'rabbinic_list'] as const;

export type Authority = (typeof AUTHORITIES)[number];
export type ProductCategory = 'meat' | 'dairy' | 'pareve';
export type CertificationStatus = 'certified' | 'not_kosher';
export type AuthorityStatus = CertificationStatus | 'not_listed';
export type OverallStatus = AuthorityStatus | 'disputed';

export interface Certification {
  authority: Authority;
  status: CertificationStatus;
  category: ProductCategory | null;
  note: string | null;
}

export interface KosherProduct {
  /** Equals `barcode` when the product has one. */
  id: string;
  barcode: string | null;
  name: string;
  brand: string;
  /** Null when the authorities give none or disagree. */
  category: ProductCategory | null;
  certifications: Certification[];
  updatedAt: string;
}

export function findCertification(
  product: KosherProduct,
  authority: Authority,
): Certification | undefined {
  return product.certifications.find(certification => certification.authority === authority);
}

export function hasCategoryDisagreement(product: KosherProduct): boolean {
  return new Set(product.certifications.flatMap(({ category }) => category ?? [])).size > 1;
}

/** Summarizes `products` in one status. Only an explicit entry yields `not_kosher`. */
export function getOverallStatus(products: KosherProduct[]): OverallStatus {
  const [status, ...otherStatuses] = new Set(
    products.flatMap(product => product.certifications.map(certification => certification.status)),
  );
  return otherStatuses.length > 0 ? 'disputed' : (status ?? 'not_listed');
}

function listStatements(products: KosherProduct[]): string[] {
  return products
    .flatMap(({ id, certifications }) =>
      certifications.map(({ authority, status, category, note }) =>
        JSON.stringify([id, authority, status, category, note]),
      ),
    )
    .sort();
}

/** Whether any authority's status, category or note differs. A renamed product is unchanged. */
export function hasStatusChanged(saved: KosherProduct[], current: KosherProduct[]): boolean {
  return listStatements(saved).join() !== listStatements(current).join();
}
