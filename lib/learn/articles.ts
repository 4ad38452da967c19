/** The bundled articles and their order. */
import characteristics from '@/content/articles/characteristics.json';
import coping from '@/content/articles/coping.json';
import support from '@/content/articles/support.json';
import supporters from '@/content/articles/supporters.json';
import { countDaysBetween, type IsoDate } from '@/lib/app-date';
import { memoizeByReference } from '@/lib/memoize';

const WORDS_PER_MINUTE = 200;
const ROTATION_START_DATE = '1970-01-01';

export type ArticleCategory = 'characteristics' | 'coping' | 'support' | 'supporters';

export interface ArticleSection {
  heading: string;
  paragraphs: string[];
  /** Shown after the paragraphs. */
  listItems?: string[];
}

export interface Article {
  id: string;
  category: ArticleCategory;
  /** An Ionicons name. */
  icon: string;
  title: string;
  summary: string;
  /** Search terms that the title and summary lack. */
  keywords?: string[];
  /** Set on an article that mentions suicide or self-harm. */
  crisisCardPosition?: 'start' | 'end';
  sections: ArticleSection[];
  tip: string;
  sources: string[];
}

export const ARTICLES = [...characteristics, ...coping, ...support, ...supporters] as readonly Article[];

/** The other categories are for particular situations, such as a crisis, and are not offered unasked. */
const DAILY_ARTICLES = ARTICLES.filter(
  ({ category }) => category === 'characteristics' || category === 'coping',
);

export function listCategories(isSupporter: boolean): ArticleCategory[] {
  const memberCategories = ['characteristics', 'coping', 'support'] as const;
  return isSupporter ? ['supporters', ...memberCategories] : [...memberCategories, 'supporters'];
}

export function listArticles(category: ArticleCategory): Article[] {
  return ARTICLES.filter((article) => article.category === category);
}

export function findArticle(id: string): Article | undefined {
  return ARTICLES.find((article) => article.id === id);
}

export function getNextArticle(article: Article): Article {
  return ARTICLES[(ARTICLES.indexOf(article) + 1) % ARTICLES.length] as Article;
}

export function getDailyArticle(date: IsoDate): Article {
  return DAILY_ARTICLES[
    Math.abs(countDaysBetween(ROTATION_START_DATE, date)) % DAILY_ARTICLES.length
  ] as Article;
}

export function getBodyText({ sections, tip }: Article): string {
  const sectionTexts = sections.flatMap(({ heading, paragraphs, listItems = [] }) => [
    heading,
    ...paragraphs,
    ...listItems,
  ]);
  return [...sectionTexts, tip].join('\n');
}

export const countWords = memoizeByReference((article: Article) => getBodyText(article).split(/\s+/).length);

export function getReadingMinutes(article: Article): number {
  return Math.ceil(countWords(article) / WORDS_PER_MINUTE);
}
