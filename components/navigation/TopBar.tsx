/** The header of a screen outside the tabs. */
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SPACING } from '@/constants/tokens';

import { useGoBack } from './use-go-back';

interface TopBarProps extends PropsWithChildren {
  title?: string;
  /** A form closes; any other screen goes back. */
  leading?: 'back' | 'close';
  trailing?: ReactNode;
}

export function TopBar({ title, leading = 'back', trailing, children }: TopBarProps): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <RoundButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        label={COMMON_STRINGS[leading]}
        onPress={goBack}
      />
      <View style={styles.center}>
        {title ? (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        ) : (
          children
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: 6,
  },
  center: { flex: 1 },
});
