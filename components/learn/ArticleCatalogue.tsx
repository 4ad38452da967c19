/** Every article, grouped by category under the category filter. */
import { Fragment, type ReactNode, useState } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextLink } from '@/components/ui/TextLink';
import { LEARN_STRINGS } from '@/constants/strings/learn';
import { type ArticleCategory, listArticles, listCategories } from '@/lib/learn/articles';

import { ArticleList } from './ArticleList';
import { CategoryFilter } from './CategoryFilter';

export function ArticleCatalogue({ isSupporter }: { isSupporter: boolean }): ReactNode {
  const [selectedCategory, setSelectedCategory] = useState<ArticleCategory | null>(null);
  const categories = listCategories(isSupporter);
  return (
    <>
      <CategoryFilter
        categories={categories}
        selectedCategory={selectedCategory}
        onChange={setSelectedCategory}
      />
      {(selectedCategory ? [selectedCategory] : categories).map((category) => (
        <Fragment key={category}>
          <SectionHeader
            title={LEARN_STRINGS.categories[category]}
            trailing={
              selectedCategory && (
                <TextLink label={LEARN_STRINGS.showAll} onPress={() => setSelectedCategory(null)} />
              )
            }
          />
          <ArticleList articles={listArticles(category)} showsSummaries={selectedCategory !== null} />
        </Fragment>
      ))}
    </>
  );
}
