/** Text around the Learn articles. The articles themselves are in `content/articles/`. */
import { formatCount } from './common';

export const LEARN_STRINGS = {
  title: 'Learn',
  search: 'Search articles',
  showAll: 'Show all',
  allArticles: 'All articles',
  tip: 'One thing to try',
  sources: 'Sources',
  sourcesNote: 'Written with AI from summaries of these sources. Not reviewed by a clinician.',
  readNext: 'Read next',
  categories: {
    characteristics: 'Characteristics',
    coping: 'Coping',
    support: 'Support resources',
    supporters: 'For people around you',
  },
  noResults: {
    title: 'No articles match that',
    message: 'Try one simple word, like “sleep” or “work”.',
  },
  notFound: {
    title: 'We can’t find that article',
    message: 'The link may be out of date. There’s plenty more to read in Learn.',
  },
  formatReadingTime: (minuteCount: number) => `${minuteCount} min read`,
  formatArticleCount: (articleCount: number) => formatCount(articleCount, 'article'),
} as const;
