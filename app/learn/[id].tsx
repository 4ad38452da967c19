/** One Learn article. */
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ArticleContent } from '@/components/learn/ArticleContent';
import { ArticleList } from '@/components/learn/ArticleList';
import { HelpButton } from '@/components/navigation/HelpButton';
import { TopBar } from '@/components/navigation/TopBar';
import { Button } from '@/components/ui/Button';
import { DisclaimerFooter } from '@/components/ui/DisclaimerFooter';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextLink } from '@/components/ui/TextLink';
import { LEARN_STRINGS as STRINGS } from '@/constants/strings/learn';
import { findArticle, getNextArticle } from '@/lib/learn/articles';

export default function ArticleScreen(): ReactNode {
  const article = findArticle(useLocalSearchParams<{ id: string }>().id);
  const header = <TopBar trailing={<HelpButton />} />;
  const listLinkProps = { label: STRINGS.allArticles, onPress: () => router.dismissTo('/learn') };

  if (!article) {
    return (
      <Screen header={header} footer={<Button {...listLinkProps} />}>
        <IllustratedMessage {...STRINGS.notFound} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ArticleContent article={article} />
      <SectionHeader title={STRINGS.readNext} trailing={<TextLink {...listLinkProps} />} />
      <ArticleList articles={[getNextArticle(article)]} replacesScreen />
      <DisclaimerFooter />
    </Screen>
  );
}
