/** Decides on the phone whether text shows the crisis card, from the bundled phrase list. */
import CRISIS_PHRASES from '@/content/crisis-phrases.json';
import { memoizeByReference } from '@/lib/memoize';
import { normalizeForSearch } from '@/lib/text';

import { buildPhraseIndex, findPhraseMatches, type PhraseIndex } from './phrase-matcher';

const MIN_DISTRESS_SIGN_COUNT = 2;
const WORD_GROUPS = new Map(Object.entries(CRISIS_PHRASES.wordGroups));
const SPELLINGS = new Map(Object.entries(CRISIS_PHRASES.spellings));
const IGNORED_WORDS = new Set(CRISIS_PHRASES.ignoredWords.split('|'));
const LETTERS_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  '!': 'i',
  '@': 'a',
  $: 's',
};
/** Symbols between letters, or a digit that ends a word. A final "!" is punctuation. */
const DISGUISED_LETTERS_PATTERN = /[a-z](?:[0134!@$]{1,3}(?=[a-z])|[0134]\b)/g;

function expandWordGroups(phrase: string): string {
  return phrase.replace(/\{(\w+)\}/g, (_, name: string) => {
    const choices = WORD_GROUPS.get(name);
    if (!choices) throw new Error(`Unknown word group name="${name}" in phrase="${phrase}"`);
    return choices.replace(/ /g, '');
  });
}

/** An index is built on first use, which keeps it off the launch path. */
const getPhraseIndex = memoizeByReference((phrases: string[]): PhraseIndex =>
  buildPhraseIndex(phrases.map(expandWordGroups)),
);
const ALL_PHRASES = Object.values(CRISIS_PHRASES.phrases).flat();

/** Reads "k1ll" as "kill", "dieee" as "die" and "don’t" as "do not". */
function splitIntoWords(text: string): string[] {
  const normalizedText = normalizeForSearch(text)
    .replace(/'/g, '')
    .replace(DISGUISED_LETTERS_PATTERN, (match) =>
      match.replace(/./g, (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol),
    )
    .replace(/([a-z])\1{2,}/g, '$1');
  return (normalizedText.match(/[a-z]+|\d+/g) ?? [])
    .filter((word) => !IGNORED_WORDS.has(word))
    .flatMap((word) => SPELLINGS.get(word)?.split(' ') ?? word);
}

/** A phrase does not count if it ends inside an exception, as "cut myself" does in "cut myself some slack". */
function containsCrisisPhrase(words: string[]): boolean {
  const matches = findPhraseMatches(getPhraseIndex(ALL_PHRASES), words);
  if (matches.length === 0) return false;
  const exceptions = findPhraseMatches(getPhraseIndex(CRISIS_PHRASES.exceptions), words);
  return matches.some((match) => !exceptions.some(({ start, end }) => start < match.end && match.end <= end));
}

function countDistressSigns(words: string[]): number {
  const matches = findPhraseMatches(getPhraseIndex(CRISIS_PHRASES.distressSigns), words);
  return new Set(matches.map(({ phrase }) => phrase)).size;
}

export function containsCrisisLanguage(text: string): boolean {
  const words = splitIntoWords(text);
  return (
    words.length > 0 && (containsCrisisPhrase(words) || countDistressSigns(words) >= MIN_DISTRESS_SIGN_COUNT)
  );
}
