/**
 * Finds phrases in a list of words. In a phrase, `(a|b)` is a choice, `[a|b]` an optional choice and `...`
 * a gap of a few words. Words are joined before matching, so "self harm" also finds "selfharm". A match
 * starts and ends at a word boundary. No phrase repeats a part, so the time is linear in the text's length.
 */
import { groupBy } from '@/lib/arrays';

const GAP = '...';
const MAX_GAP_WORD_COUNT = 4;
const INDEX_KEY_LENGTH = 3;

type PhrasePart = string[] | typeof GAP;

interface IndexedPhrase {
  phrase: string;
  prefix: string;
  remainingParts: PhrasePart[];
}

/** Phrases by their first `INDEX_KEY_LENGTH` letters. */
export type PhraseIndex = Map<string, IndexedPhrase[]>;

/** `start` and `end` are offsets into the joined words. */
export interface PhraseMatch {
  phrase: string;
  start: number;
  end: number;
}

function parsePart(source: string): PhrasePart {
  if (source === GAP) return GAP;
  const choices = source.replace(/[()[\] ]/g, '').split('|');
  return source.startsWith('[') ? [...choices, ''] : choices;
}

function expandPrefixes(phrase: string, prefix: string, parts: PhrasePart[]): IndexedPhrase[] {
  if (prefix.length >= INDEX_KEY_LENGTH) return [{ phrase, prefix, remainingParts: parts }];
  const [part, ...remainingParts] = parts;
  if (!part || part === GAP) {
    throw new Error(`phrase="${phrase}" must start with INDEX_KEY_LENGTH=${INDEX_KEY_LENGTH} letters`);
  }
  return part.flatMap((choice) => expandPrefixes(phrase, prefix + choice, remainingParts));
}

export function buildPhraseIndex(phrases: string[]): PhraseIndex {
  const indexedPhrases = phrases.flatMap((phrase) =>
    expandPrefixes(phrase, '', (phrase.match(/\([^)]*\)|\[[^\]]*\]|\S+/g) ?? []).map(parsePart)),
  );
  return groupBy(indexedPhrases, ({ prefix }) => prefix.slice(0, INDEX_KEY_LENGTH));
}

export function findPhraseMatches(index: PhraseIndex, words: string[]): PhraseMatch[] {
  const text = words.join('');
  const nextWordOffsets = new Map<number, number>();
  let wordOffset = 0;
  for (const word of words) {
    nextWordOffsets.set(wordOffset, wordOffset + word.length);
    wordOffset += word.length;
  }

  function skipWords(offset: number | undefined, wordCount: number): number[] {
    if (offset === undefined || wordCount < 0) return [];
    return [offset, ...skipWords(nextWordOffsets.get(offset), wordCount - 1)];
  }

  function matchPart(part: PhrasePart, offset: number): number[] {
    if (part === GAP) return skipWords(offset, MAX_GAP_WORD_COUNT);
    return part.filter((choice) => text.startsWith(choice, offset)).map((choice) => offset + choice.length);
  }

  const matches: PhraseMatch[] = [];
  for (const start of nextWordOffsets.keys()) {
    for (const { phrase, prefix, remainingParts } of index.get(text.slice(start, start + INDEX_KEY_LENGTH)) ??
      []) {
      if (!text.startsWith(prefix, start)) continue;
      let offsets = [start + prefix.length];
      for (const part of remainingParts) offsets = offsets.flatMap((offset) => matchPart(part, offset));
      for (const end of offsets) {
        if (end === text.length || nextWordOffsets.has(end)) matches.push({ phrase, start, end });
      }
    }
  }
  return matches;
}
