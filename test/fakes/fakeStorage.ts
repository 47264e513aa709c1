import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  isWritable = true;

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertWritable();
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertWritable();
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async clear(): Promise<void> {
    this.assertWritable();
    this.entries.clear();
  }

  private assertWritable(): void {
    if (!this.isWritable) {
      throw new Error('The storage is not writable.');
    }
  }
}

export function createFakeOpenStorage(): (name: string) => FakeKeyValueStorage {
  const storagesByName = new Map<string, FakeKeyValueStorage>();
  return name => {
    const storage = storagesByName.get(name) ?? new FakeKeyValueStorage();
    storagesByName.set(name, storage);
    return storage;
  };
}
