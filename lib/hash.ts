/** A non-cryptographic string hash, for pseudo-random selections that are the same on every phone. */

/** FNV-1a, with one more mixing round so that strings that differ only at the end spread out. */
export function hashString(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return Math.imul(hash ^ (hash >>> 16), 0x85ebca6b) >>> 0;
}
