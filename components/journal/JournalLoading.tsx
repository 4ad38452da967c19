/** A journal screen while its records are being decrypted. */
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';
import { COMMON_STRINGS } from '@/constants/strings/common';

export function JournalLoading({ header }: { header: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Screen header={header}>
      <ActivityIndicator
        accessible
        accessibilityLabel={COMMON_STRINGS.loading}
        color={colors.primary}
        style={styles.indicator}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
