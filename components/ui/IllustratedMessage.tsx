/** An illustration over a title and a sentence, for empty, waiting and error states. */
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { PebbleStack } from './PebbleStack';
import { useHasLargeText } from './breakpoints';

interface IllustratedMessageProps extends PropsWithChildren {
  title: string;
  message: string;
  illustration?: ReactNode;
}

export function IllustratedMessage({
  title,
  message,
  illustration,
  children,
}: IllustratedMessageProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, hasLargeText && styles.fullWidth]}>
      {illustration ?? <PebbleStack layerCount={0} face="calm" width={190} />}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  fullWidth: { paddingHorizontal: 0 },
  text: { alignSelf: 'stretch', gap: 6 },
});
