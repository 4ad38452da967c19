import { countCodePoints, normalizeForSearch, normalizeSingleLine, removeInvalidCharacters } from './text';

it('counts an emoji outside the basic plane as one code point', () => {
  expect(countCodePoints('ok🙂')).toBe(3);
});

it('removes NUL and lone surrogates but keeps a surrogate pair', () => {
  expect(removeInvalidCharacters('a\0b\uD83Dc🙂')).toBe('abc🙂');
});

it('turns pasted line breaks into single spaces', () => {
  expect(normalizeSingleLine('  Reply\r\n to\tschool ')).toBe('Reply to school');
});

it('ignores case, accents and curly apostrophes for search', () => {
  expect(normalizeForSearch('CAFÉ’s')).toBe("cafe's");
});
