/** The header of a tab. Each one has the Help button. */
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';

import { HelpButton } from './HelpButton';

/** Below this width, the longest greeting does not fit beside two buttons at title size. */
const MIN_WIDTH_FOR_TITLE_SIZE = 385;

interface TabHeaderProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant={width < MIN_WIDTH_FOR_TITLE_SIZE ? 'heading' : 'title'}>
          {title}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </View>
      <HelpButton />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: 6,
  },
  text: { flex: 1 },
});
