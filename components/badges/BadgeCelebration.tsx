/** The small card that announces a new badge. Touches pass through it. */
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { BADGE_STRINGS, BADGE_TEXT } from '@/constants/strings/badges';
import { DURATION_MS, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import type { BadgeCode } from '@/lib/badges/badges';

import { BadgeIcon } from './BadgeIcon';

/** The height of `TabHeader`, the tallest header, whose text grows up to `MAX_FONT_SCALE.bar`. */
const HEADER_HEIGHT = 74;

function CelebrationCard({ code }: { code: BadgeCode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const top = insets.top + HEADER_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE.bar);
  const title = BADGE_STRINGS.formatCelebration(BADGE_TEXT[code].title);
  useAnnouncement(title);

  return (
    <Animated.View
      entering={FadeInUp.duration(DURATION_MS.celebration)}
      exiting={FadeOut.duration(DURATION_MS.card)}
      style={[styles.card, { top }]}
    >
      <BadgeIcon code={code} width={52} />
      <View accessible role="status" style={styles.text}>
        <AppText variant="bodyStrong" color="onInverseSurface" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          {title}
        </AppText>
        <AppText variant="caption" color="onInverseSurface" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          {BADGE_TEXT[code].achievement}
        </AppText>
      </View>
    </Animated.View>
  );
}

export function BadgeCelebration(): ReactNode {
  const { celebratedCode } = useStore(useMember().badges.state);
  return celebratedCode && <CelebrationCard code={celebratedCode} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
}));
