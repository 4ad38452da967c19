/** A card of rows that each open an article. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { LEARN_STRINGS } from '@/constants/strings/learn';
import { type Article, getReadingMinutes } from '@/lib/learn/articles';

import { CATEGORY_APPEARANCE } from './category-appearance';

interface ArticleListProps {
  articles: readonly Article[];
  /** Shows each summary in place of the reading time. */
  showsSummaries?: boolean;
  /** Opens an article in place of the current screen, so that Back does not retrace every article read. */
  replacesScreen?: boolean;
}

export function ArticleList({ articles, showsSummaries, replacesScreen }: ArticleListProps): ReactNode {
  function openArticle({ id }: Article): void {
    if (replacesScreen) router.replace(`/learn/${id}`);
    else router.navigate(`/learn/${id}`);
  }

  return (
    <ListCard>
      {articles.map((article) => (
        <ListRow
          key={article.id}
          leading={
            <IconTile
              icon={article.icon as IconName}
              tone={CATEGORY_APPEARANCE[article.category].tone}
              size={44}
            />
          }
          title={article.title}
          subtitle={
            showsSummaries ? article.summary : LEARN_STRINGS.formatReadingTime(getReadingMinutes(article))
          }
          onPress={() => openArticle(article)}
        />
      ))}
    </ListCard>
  );
}
