import { buildCertification, buildProduct } from '../../../test/factories/kosher';
import { getOverallStatus, hasStatusChanged } from './product';

const CERTIFIED = buildCertification();
const NOT_KOSHER = buildCertification({ authority: 'consistory', status: 'not_kosher' });

describe('getOverallStatus', () => {
  test('an absent product is not listed', () => {
    expect(getOverallStatus([])).toBe('not_listed');
  });

  test.each([
    ['certified', [CERTIFIED]],
    ['not_kosher', [NOT_KOSHER]],
    ['disputed', [CERTIFIED, NOT_KOSHER]],
  ])('returns %s', (expectedStatus, certifications) => {
    expect(getOverallStatus([buildProduct({ certifications })])).toBe(expectedStatus);
  });
});

describe('hasStatusChanged', () => {
  test.each([
    ['status', buildCertification({ status: 'not_kosher' })],
    ['category', buildCertification({ category: 'pareve' })],
    ['note', buildCertification({ note: 'France only' })],
  ])('detects another %s', (_field, certification) => {
    const current = buildProduct({ certifications: [certification] });

    expect(hasStatusChanged([buildProduct()], [current])).toBe(true);
  });

  test('detects a removal', () => {
    expect(hasStatusChanged([buildProduct()], [])).toBe(true);
  });

  test('ignores a new name', () => {
    expect(hasStatusChanged([buildProduct()], [buildProduct({ name: 'Biscuits' })])).toBe(false);
  });
});
