import type { Keychain } from '../../src/services/keychain';

export class FakeKeychain implements Keychain {
  readonly items = new Map<string, string>();
  isReadable = true;
  isWritable = true;

  async getItem(name: string): Promise<string | null> {
    if (!this.isReadable) {
      throw new Error('The keychain is not readable.');
    }
    return this.items.get(name) ?? null;
  }

  async setItem(name: string, secret: string): Promise<void> {
    // As on iOS, the previous item is gone even when the write fails.
    this.items.delete(name);
    if (!this.isWritable) {
      throw new Error('The keychain is not writable.');
    }
    this.items.set(name, secret);
  }

  async removeItem(name: string): Promise<void> {
    this.items.delete(name);
  }
}
