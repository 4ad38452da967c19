import { buildPhraseIndex, findPhraseMatches } from './phrase-matcher';

describe('findPhraseMatches', () => {
  it.each([
    ['(red|light blue) kite', 'a light blue kite', 1],
    ['red [paper] kite', 'red kite and red paper kite', 2],
    ['red ... kite', 'red one two three four kite', 1],
    ['red ... kite', 'red one two three four five kite', 0],
    ['red kite', 'redkite', 1],
    ['red kite', 'tired kite', 0],
    ['red kite', 'red kites', 0],
  ])('matches "%s" in "%s" %i times', (phrase, text, expectedCount) => {
    expect(findPhraseMatches(buildPhraseIndex([phrase]), text.split(' '))).toHaveLength(expectedCount);
  });

  it('refuses a phrase that is too short to index', () => {
    expect(() => buildPhraseIndex(['a ... kite'])).toThrow('phrase="a ... kite"');
  });
});
