/** A search input with a button that clears it. */
import type { ReactNode } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { RoundButton } from './RoundButton';
import { TextField, type TextFieldProps } from './TextField';
import { useHasLargeText } from './breakpoints';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'maxLength' | 'containerStyle'> {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange, ...props }: SearchFieldProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={hasLargeText ? COMMON_STRINGS.search : props.label}
      shape="pill"
      leadingIcon="search-outline"
      enterKeyHint="search"
      autoCapitalize="none"
      value={query}
      onChangeText={onChange}
      trailing={
        query !== '' && (
          <RoundButton
            icon="close-circle"
            label={COMMON_STRINGS.clearSearch}
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
