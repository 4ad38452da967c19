/** Learn. `?audience=supporter` puts the articles for supporters first. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ArticleCatalogue } from '@/components/learn/ArticleCatalogue';
import { SearchResults } from '@/components/learn/SearchResults';
import { HelpButton } from '@/components/navigation/HelpButton';
import { TopBar } from '@/components/navigation/TopBar';
import { DisclaimerFooter } from '@/components/ui/DisclaimerFooter';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { LEARN_STRINGS as STRINGS } from '@/constants/strings/learn';

const MAX_QUERY_LENGTH = 100;

export default function LearnScreen(): ReactNode {
  const { audience } = useLocalSearchParams<{ audience?: string }>();
  const [query, setQuery] = useState('');
  return (
    <Screen header={<TopBar title={STRINGS.title} trailing={<HelpButton />} />}>
      <SearchField label={STRINGS.search} maxLength={MAX_QUERY_LENGTH} query={query} onChange={setQuery} />
      {query.trim() === '' ? (
        <ArticleCatalogue isSupporter={audience === 'supporter'} />
      ) : (
        <SearchResults query={query} />
      )}
      <DisclaimerFooter />
    </Screen>
  );
}
