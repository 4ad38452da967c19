import { listDatesEndingOn } from '@/lib/app-date';

import {
  ARTICLES,
  countWords,
  getBodyText,
  getDailyArticle,
  getNextArticle,
  listArticles,
  listCategories,
} from './articles';

describe('the catalogue', () => {
  it('has 24 articles with unique ids', () => {
    expect(new Set(ARTICLES.map(({ id }) => id)).size).toBe(24);
  });

  it('lists every article under one of the four categories', () => {
    expect(listCategories(false).flatMap(listArticles)).toEqual(ARTICLES);
  });

  it('shows the crisis card in every article that mentions suicide', () => {
    const sensitiveArticles = ARTICLES.filter((article) => /suicid/i.test(getBodyText(article)));

    expect(sensitiveArticles).toEqual(ARTICLES.filter(({ crisisCardPosition }) => crisisCardPosition));
  });
});

describe.each(ARTICLES)('the article $id', (article) => {
  it('has 250 to 450 words', () => {
    expect(countWords(article)).toBeGreaterThanOrEqual(250);
    expect(countWords(article)).toBeLessThanOrEqual(450);
  });

  it('has a one-line summary, a tip and a source', () => {
    expect(article).toMatchObject({
      summary: expect.stringMatching(/^.{20,80}$/),
      tip: expect.stringMatching(/\w/),
      sources: expect.arrayContaining([expect.any(String)]),
    });
  });

  it('uses no blaming word', () => {
    expect(JSON.stringify(article)).not.toMatch(/\b(fail\w*|missed|overdue|broken|lazy|should)\b/i);
  });
});

describe('getDailyArticle', () => {
  it('does not repeat within 13 days', () => {
    expect(new Set(listDatesEndingOn('2027-04-03', 13).map(getDailyArticle)).size).toBe(13);
  });
});

describe('getNextArticle', () => {
  it('wraps from the last article to the first', () => {
    expect(getNextArticle(ARTICLES.at(-1))).toBe(ARTICLES[0]);
  });
});
