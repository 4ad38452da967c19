/** A badge's pebble: in colour with its symbol once earned, grey with a lock before. */
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Pebble } from '@/components/ui/Pebble';
import { useTheme } from '@/components/ui/theme';
import { ARTWORK_COLORS, type PebbleGradient } from '@/constants/artwork';
import type { BadgeCode } from '@/lib/badges/badges';

const ARTWORK: Record<BadgeCode | 'locked', { gradient: PebbleGradient; icon: IconName }> = {
  first_mood: { gradient: 'mood5', icon: 'happy-outline' },
  streak_7: { gradient: 'accent', icon: 'flame-outline' },
  focus_10: { gradient: 'mood3', icon: 'timer-outline' },
  streak_30: { gradient: 'mood1', icon: 'trophy-outline' },
  tasks_50: { gradient: 'mood4', icon: 'checkmark-done' },
  locked: { gradient: 'disabled', icon: 'lock-closed' },
};

interface BadgeIconProps {
  code: BadgeCode;
  isLocked?: boolean;
  width: number;
}

export function BadgeIcon({ code, isLocked, width }: BadgeIconProps): ReactNode {
  const { colorScheme } = useTheme();
  const { gradient, icon } = ARTWORK[isLocked ? 'locked' : code];
  return (
    <View aria-hidden style={isLocked && colorScheme === 'dark' && styles.dimmed}>
      <Pebble gradient={gradient} width={width} />
      <View style={[StyleSheet.absoluteFill, styles.symbol, isLocked && styles.dimmed]}>
        <Ionicons name={icon} size={width * (isLocked ? 0.32 : 0.4)} color={ARTWORK_COLORS.face} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center', paddingTop: 2 },
  dimmed: { opacity: 0.5 },
});
