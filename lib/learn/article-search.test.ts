import { searchArticles } from './article-search';

function searchIds(query) {
  return searchArticles(query).map(({ id }) => id);
}

describe('searchArticles', () => {
  it('ranks a match in the title first', () => {
    expect(searchIds('sleep')[0]).toBe('sleep-movement-and-food');
  });

  it('finds the start of a word in the body, in any letter case', () => {
    expect(searchIds('HYPERFOC')).toEqual(['strengths']);
  });

  it.each([
    ['meds', 'medicine-safety'],
    ['procrastination', 'one-small-step'],
    ['angry', 'big-feelings'],
    ['kids', 'parents-and-carers'],
    ['burnout', 'self-compassion'],
  ])('finds the keyword "%s"', (query, expectedId) => {
    expect(searchIds(query)).toContain(expectedId);
  });

  it('requires every word, in any order', () => {
    expect(searchIds(' doubling  body ')).toEqual(['working-beside-someone']);
  });

  it('matches a straight apostrophe to a curly one', () => {
    expect(searchIds("doesn't undo")).toEqual(['habits-and-days-off']);
  });

  it('treats pattern characters as text', () => {
    expect(searchIds('[a*')).toEqual([]);
  });
});
