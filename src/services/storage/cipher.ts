import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';

/** Format 1 is this prefix and the hex of a random 24-byte nonce, the ciphertext and the tag. */
const FORMAT_PREFIX = 'v1:';
const KEY_BYTE_COUNT = 32;
/** Hex doubles the size, and Android cannot read back a row of 2 MB. */
export const MAX_PLAINTEXT_BYTE_COUNT = 900_000;

const createCipher = managedNonce(xchacha20poly1305);

export function generateDataKey(): Uint8Array {
  return randomBytes(KEY_BYTE_COUNT);
}

/** `storageKey` is the associated data, so a ciphertext copied to another key does not decrypt. */
export function encryptText(dataKey: Uint8Array, storageKey: string, text: string): string {
  const plaintext = utf8ToBytes(text);
  if (plaintext.length > MAX_PLAINTEXT_BYTE_COUNT) {
    throw new RangeError(
      `"${storageKey}" has ${plaintext.length} bytes; the limit is ${MAX_PLAINTEXT_BYTE_COUNT}.`,
    );
  }
  return (
    FORMAT_PREFIX + bytesToHex(createCipher(dataKey, utf8ToBytes(storageKey)).encrypt(plaintext))
  );
}

/** Returns null when `encrypted` is corrupt, or belongs to another data key or storage key. */
export function decryptText(
  dataKey: Uint8Array,
  storageKey: string,
  encrypted: string,
): string | null {
  try {
    const ciphertext = hexToBytes(encrypted.slice(FORMAT_PREFIX.length));
    return bytesToUtf8(createCipher(dataKey, utf8ToBytes(storageKey)).decrypt(ciphertext));
  } catch {
    return null;
  }
}
