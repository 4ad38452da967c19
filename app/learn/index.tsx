/** Learn. `?audience=supporter` puts the articles for supporters first. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ArticleCatalogue } from '@/components/learn/ArticleCatalogue';
import { SearchResults } from '@/components/learn/SearchResults';
import { HelpButton } from '@/components/navigation/HelpButton';
import { TopBar } from '@/components/navigation/TopBar';
import { DisclaimerFooter } from '@/components/ui/DisclaimerFooter';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { LEARN_STRINGS as STRINGS } from '@/constants/strings/learn';

const MAX_QUERY_LENGTH = 100;

export default function LearnScreen(): ReactNode {
  const { audience } = useLocalSearchParams<{ audience?: string }>();
  const [query, setQuery] = useState('');
  return (
    <Screen header={<TopBar title={STRINGS.title} trailing={<HelpButton />} />}>
      <TextField
        label={STRINGS.search}
        isLabelHidden
        placeholder={STRINGS.search}
        shape="pill"
        leadingIcon="search-outline"
        returnKeyType="search"
        autoCapitalize="none"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
        trailing={
          query !== '' && (
            <RoundButton
              icon="close-circle"
              label={STRINGS.clearSearch}
              variant="plain"
              onPress={() => setQuery('')}
            />
          )
        }
      />
      {query.trim() === '' ? (
        <ArticleCatalogue isSupporter={audience === 'supporter'} />
      ) : (
        <SearchResults query={query} />
      )}
      <DisclaimerFooter />
    </Screen>
  );
}
