/** A `KeyValueStorage` and `SecretStorage` in memory. */
export class MemoryStorage {
  values = new Map<string, string>();
  /** Makes every write fail, as a full disk does. */
  isFull = false;

  async getItem(key) {
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiSet(entries) {
    if (this.isFull) throw new Error('database or disk is full');
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async multiRemove(keys) {
    for (const key of keys) this.values.delete(key);
  }

  getSecret(name) {
    return this.getItem(name);
  }

  setSecret(name, value) {
    return this.multiSet([[name, value]]);
  }

  deleteSecret(name) {
    return this.multiRemove([name]);
  }
}
