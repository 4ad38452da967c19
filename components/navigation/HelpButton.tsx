/** Opens the Consultation Desk. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useIsNarrowScreen } from '@/components/ui/breakpoints';
import { COMMON_STRINGS } from '@/constants/strings/common';

export function HelpButton({ onPress = () => router.navigate('/help') }: { onPress?(): void }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Chip
      label={COMMON_STRINGS.help}
      accessibilityHint={COMMON_STRINGS.helpHint}
      icon={isNarrowScreen ? undefined : 'help-buoy'}
      tone="support"
      onPress={onPress}
    />
  );
}
