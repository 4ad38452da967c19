/** Offers the two-minute countdown. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pebble } from '@/components/ui/Pebble';
import { Touchable } from '@/components/ui/Touchable';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import { createThemedStyles } from '@/components/ui/theme';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/tokens';

const STRINGS = FOCUS_STRINGS.trial;

export function TrialCard({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={STRINGS.title} accessibilityHint={STRINGS.message} onPress={onPress}>
      <Card tone="warning" style={styles.card}>
        <HiddenAtLargeText>
          <Pebble gradient="mood5" face="good" width={52} />
        </HiddenAtLargeText>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{STRINGS.title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {STRINGS.message}
          </AppText>
        </View>
        <View style={styles.playIcon}>
          <Icon name="play" color="warning" />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  playIcon: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
