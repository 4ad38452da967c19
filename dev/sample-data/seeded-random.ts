/** Repeatable random values for sample data, benchmarks and fault schedules. */
import { hashString } from '@/lib/hash';

export interface SeededRandom {
  /** From 0 inclusive to 1 exclusive. */
  getFraction(): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Cycles through `items`, so that consecutive results differ. */
  pickNextItem<Item>(items: readonly Item[]): Item;
  generateUuid(): string;
}

export function createSeededRandom(seed: number | string): SeededRandom {
  const nextIndexes = new Map<readonly unknown[], number>();
  let callCount = 0;
  const getUint32 = (): number => hashString(`${(callCount += 1)}/${seed}`);
  const getFraction = (): number => getUint32() / 2 ** 32;
  return {
    getFraction,
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(getFraction() * items.length)] as Item,
    pickNextItem<Item>(items: readonly Item[]) {
      const index = nextIndexes.get(items) ?? 0;
      nextIndexes.set(items, (index + 1) % items.length);
      return items[index] as Item;
    },
    generateUuid: () =>
      Array.from({ length: 4 }, () => getUint32().toString(16).padStart(8, '0'))
        .join('')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
  };
}
