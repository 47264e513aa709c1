import fc from 'fast-check';

import { computeCheckDigit, expandUpcE, formatBarcodeKey, parseBarcode } from './barcode';

const SEEDED = { seed: 1 };
const validCodes = fc
  .stringMatching(/^\d{11,13}$/)
  .map(payload => payload + computeCheckDigit(payload));

describe('parseBarcode', () => {
  test.each([
    ['2000000000015', '02000000000015'],
    ['050000463916', '00050000463916'],
    ['0050000463916', '00050000463916'],
    [' 0 50000-46391 6 ', '00050000463916'],
    ['20000004', '00000020000004'],
    ['00985234', '00009800000524'],
  ])('converts %j to the key %s', (text, expectedKey) => {
    expect(parseBarcode(text)?.keys).toEqual([expectedKey]);
  });

  test.each(['', '2000000000016', '50000463916', '002000000000015', '200000000001a5'])(
    'rejects %j',
    text => {
      expect(parseBarcode(text)).toBeNull();
    },
  );

  test('returns both keys for typed digits that are valid as EAN-8 and UPC-E', () => {
    expect(parseBarcode('01234565')?.keys).toEqual(['00000001234565', '00012345000065']);
  });

  test('chooses between EAN-8 and UPC-E by the symbology', () => {
    expect(parseBarcode('01234565', 'ean-8')?.keys).toEqual(['00000001234565']);
    expect(parseBarcode('01234565', 'upc-e')?.keys).toEqual(['00012345000065']);
  });

  test('pads every valid code to its 14-digit key', () => {
    fc.assert(
      fc.property(validCodes, code => {
        expect(parseBarcode(code)?.keys).toEqual([code.padStart(14, '0')]);
      }),
      SEEDED,
    );
  });

  test('rejects every code with one wrong digit', () => {
    fc.assert(
      fc.property(validCodes, fc.nat(), fc.integer({ min: 1, max: 9 }), (code, offset, step) => {
        const index = offset % code.length;
        const wrongDigit = (Number(code[index]) + step) % 10;
        expect(parseBarcode(code.slice(0, index) + wrongDigit + code.slice(index + 1))).toBeNull();
      }),
      SEEDED,
    );
  });
});

test.each([
  ['01234505', '012000003455'],
  ['01234523', '012200003453'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('expandUpcE expands %s to %s', (upcE, expectedUpcA) => {
  expect(expandUpcE(upcE)).toBe(expectedUpcA);
});

test.each(['20000004', '050000463916', '2000000000015', '12000000000012'])(
  'formatBarcodeKey restores the printed code %s',
  code => {
    expect(formatBarcodeKey(code.padStart(14, '0'))).toBe(code);
  },
);
