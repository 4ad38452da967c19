/** The hint and the length counter inside a multiline field. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/constants/strings/common';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useHasLargeText } from './breakpoints';

interface FieldFooterProps {
  icon?: IconName;
  hint: string;
  length: number;
  maxLength: number;
}

export function FieldFooter({ icon, hint, length, maxLength }: FieldFooterProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={!hasLargeText && styles.row}>
      {icon && !hasLargeText && <Icon name={icon} size={15} />}
      <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {hint}
      </AppText>
      <AppText variant="caption" color={length >= maxLength ? 'warning' : 'onSurfaceVariant'}>
        {formatNumber(length)}/{formatNumber(maxLength)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  hint: { flexGrow: 1, flexShrink: 1 },
});
