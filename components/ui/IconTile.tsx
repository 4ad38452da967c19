/** An icon on a tinted rounded square. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, TONE_ROLES, useTheme } from './theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = TONE_ROLES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[container] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
