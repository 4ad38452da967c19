/** A small pill that labels something and is not a control. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_ROLES, useTheme } from './theme';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'primary' }: TagProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = TONE_ROLES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={15} color={content} />}
      <AppText variant="captionStrong" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
