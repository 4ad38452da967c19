/** A search input with a button that clears it. */
import type { ReactNode } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { RoundButton } from './RoundButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'maxLength' | 'containerStyle'> {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange, ...props }: SearchFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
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
