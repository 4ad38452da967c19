/** The header of a screen that has no back button, so that Help stays one tap away. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { HelpButton } from './HelpButton';

export function HelpBar(): ReactNode {
  return (
    <View style={styles.bar}>
      <HelpButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end', paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
