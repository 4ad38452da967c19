/** A `KeyValueStorage` and `SecretStorage` in memory. */
export class MemoryStorage {
  values = new Map<string, string>();
  /** Makes every write fail, as a full disk does. */
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full');
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }

  getSecret(name: string): Promise<string | null> {
    return this.getItem(name);
  }

  setSecret(name: string, value: string): Promise<void> {
    return this.multiSet([[name, value]]);
  }

  deleteSecret(name: string): Promise<void> {
    return this.multiRemove([name]);
  }
}
