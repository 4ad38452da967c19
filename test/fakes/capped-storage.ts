/** AsyncStorage with Android's caps. */
import { sumBy } from '@/lib/arrays';

import { MemoryStorage } from './memory-storage';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

export class CappedStorage extends MemoryStorage {
  async multiSet(entries) {
    const totalBytes = sumBy(
      new Map([...this.values, ...entries]),
      ([key, value]) => key.length + value.length,
    );
    if (totalBytes > MAX_TOTAL_BYTES || entries.some(([, value]) => value.length > MAX_VALUE_BYTES)) {
      throw new Error('database or disk is full');
    }
    await super.multiSet(entries);
  }
}
