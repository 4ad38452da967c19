/** Today's article, and the link to Learn. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextLink } from '@/components/ui/TextLink';
import { LEARN_STRINGS } from '@/constants/strings/learn';
import { getDailyArticle } from '@/lib/learn/articles';

import { ArticleList } from './ArticleList';

export function ArticleSuggestion(): ReactNode {
  const appDate = useAppDate();
  return (
    <>
      <SectionHeader
        title={LEARN_STRINGS.title}
        trailing={<TextLink label={LEARN_STRINGS.allArticles} onPress={() => router.navigate('/learn')} />}
      />
      <ArticleList articles={[getDailyArticle(appDate)]} />
    </>
  );
}
