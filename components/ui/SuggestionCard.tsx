/** An offer that the user can accept or dismiss. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';

interface SuggestionCardProps {
  title: string;
  message: string;
  acceptLabel: string;
  onAccept(): void;
  onDismiss(): void;
}

export function SuggestionCard({
  title,
  message,
  acceptLabel,
  onAccept,
  onDismiss,
}: SuggestionCardProps): ReactNode {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </View>
      <ButtonRow>
        <Button label={acceptLabel} variant="tonal" isCompact onPress={onAccept} />
        <Button
          label={COMMON_STRINGS.notNow}
          aria-label={COMMON_STRINGS.formatDismissLabel(title)}
          variant="text"
          isCompact
          onPress={onDismiss}
        />
      </ButtonRow>
    </Card>
  );
}
