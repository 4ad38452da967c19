/** The articles that match a search. A search in crisis language also gets the crisis card. */
import type { ReactNode } from 'react';

import { CrisisCard } from '@/components/help/CrisisCard';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { LEARN_STRINGS } from '@/constants/strings/learn';
import { containsCrisisLanguage } from '@/lib/journal/crisis-detection';
import { searchArticles } from '@/lib/learn/article-search';

import { ArticleList } from './ArticleList';

export function SearchResults({ query }: { query: string }): ReactNode {
  const articles = searchArticles(query);
  const isCrisisQuery = containsCrisisLanguage(query);
  if (articles.length === 0)
    return isCrisisQuery ? <CrisisCard /> : <IllustratedMessage {...LEARN_STRINGS.noResults} />;
  return (
    <>
      {isCrisisQuery && <CrisisCard />}
      <SectionHeader title={LEARN_STRINGS.formatArticleCount(articles.length)} />
      <ArticleList articles={articles} showsSummaries />
    </>
  );
}
