/** Full-text search over the bundled articles. */
import { sumBy } from '@/lib/arrays';
import { memoizeByReference } from '@/lib/memoize';
import { normalizeForSearch } from '@/lib/text';

import { type Article, ARTICLES, getBodyText } from './articles';

const TITLE_WEIGHT = 10;

function splitWords(text: string): string[] {
  return normalizeForSearch(text)
    .split(/[\s.,:;!?"“”()-]+/)
    .filter(Boolean);
}

const getSearchIndex = memoizeByReference((article: Article) => ({
  titleWords: [article.title, article.summary, ...(article.keywords ?? [])].flatMap(splitWords),
  bodyWords: splitWords(getBodyText(article)),
}));

function scoreTerm(article: Article, term: string): number {
  const { titleWords, bodyWords } = getSearchIndex(article);
  const countMatches = (words: string[]): number => words.filter((word) => word.startsWith(term)).length;
  return TITLE_WEIGHT * countMatches(titleWords) + countMatches(bodyWords);
}

/** Returns the articles in which every word of `query` starts some word, best match first. */
export function searchArticles(query: string): Article[] {
  const terms = splitWords(query);
  return ARTICLES.filter((article) => terms.every((term) => scoreTerm(article, term) > 0))
    .map((article) => ({ article, score: sumBy(terms, (term) => scoreTerm(article, term)) }))
    .sort((left, right) => right.score - left.score)
    .map(({ article }) => article);
}
