/** Opens the Consultation Desk. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { COMMON_STRINGS } from '@/constants/strings/common';

export function HelpButton({ onPress = () => router.navigate('/help') }: { onPress?(): void }): ReactNode {
  return (
    <Chip
      label={COMMON_STRINGS.help}
      accessibilityHint={COMMON_STRINGS.helpHint}
      icon="help-buoy"
      tone="support"
      onPress={onPress}
    />
  );
}
