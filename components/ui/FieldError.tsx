/** The message under an input that needs another look. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { HiddenAtLargeText } from './breakpoints';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <HiddenAtLargeText>
        <Icon name="information-circle" size={18} color="warning" />
      </HiddenAtLargeText>
      <AppText variant="caption" color="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, message: { flex: 1 } });
