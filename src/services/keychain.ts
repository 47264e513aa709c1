/** Secrets that stay on this device and out of its backups. */
export interface Keychain {
  /** Resolves to null when the item is absent. Rejects when the keychain cannot be read. */
  getItem(name: string): Promise<string | null>;
  /** Not atomic: a failed write can leave the item absent. */
  setItem(name: string, secret: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}
