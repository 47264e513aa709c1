export type Symbology = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';

export interface Barcode {
  /** The digits as scanned or typed. */
  digits: string;
  /** 14-digit dataset keys. There are two when eight typed digits are both EAN-8 and UPC-E. */
  keys: string[];
}

const KEY_LENGTH = 14;
const VALID_DIGITS = /^(\d{8}|\d{12,14})$/;
// Spaces, hyphens, dashes, and the direction marks that text pasted from Hebrew apps carries.
const IGNORED_CHARACTERS = /[\s\-\u2010-\u2015\u200e\u200f]/g;

/** Returns the GS1 check digit of `payload`, a code without its last digit. */
export function computeCheckDigit(payload: string): string {
  const total = [...payload]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (total % 10)) % 10);
}

function hasValidCheckDigit(digits: string): boolean {
  return digits.endsWith(computeCheckDigit(digits.slice(0, -1)));
}

function expandUpcEBody(body: string, mode: string): string {
  if (mode <= '2') {
    return `${body.slice(0, 2)}${mode}0000${body.slice(2)}`;
  }
  if (mode === '3' || mode === '4') {
    return `${body.slice(0, Number(mode))}00000${body.slice(Number(mode))}`;
  }
  return `${body}0000${mode}`;
}

/** Returns the 12-digit UPC-A form of the 8-digit UPC-E code `digits`. */
export function expandUpcE(digits: string): string {
  return digits.charAt(0) + expandUpcEBody(digits.slice(1, 6), digits.charAt(6)) + digits.charAt(7);
}

function listInterpretations(digits: string, symbology?: Symbology): string[] {
  if (digits.length !== 8 || symbology === 'ean-8') {
    return [digits];
  }
  const upcACodes = /^[01]/.test(digits) ? [expandUpcE(digits)] : [];
  return symbology === 'upc-e' ? upcACodes : [digits, ...upcACodes];
}

/**
 * Returns null when `text` has a wrong length or check digit. The camera passes `symbology`;
 * a typed code has none.
 */
export function parseBarcode(text: string, symbology?: Symbology): Barcode | null {
  const digits = text.replace(IGNORED_CHARACTERS, '');
  if (!VALID_DIGITS.test(digits)) {
    return null;
  }
  const keys = listInterpretations(digits, symbology)
    .filter(hasValidCheckDigit)
    .map(code => code.padStart(KEY_LENGTH, '0'));
  return keys.length > 0 ? { digits, keys: [...new Set(keys)] } : null;
}

/** Returns `key` at the length that is printed on a package: 8, 12, 13 or 14 digits. */
export function formatBarcodeKey(key: string): string {
  const significantLength = key.replace(/^0+/, '').length;
  const printedLength = [8, 12, 13].find(length => length >= significantLength) ?? KEY_LENGTH;
  return key.slice(-printedLength);
}
