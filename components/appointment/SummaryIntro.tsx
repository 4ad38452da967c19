/** Says what the summary is, beside a drawing of its page. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PebbleShape } from '@/components/ui/Pebble';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import { useTheme } from '@/components/ui/theme';
import { APPOINTMENT_STRINGS } from '@/constants/strings/appointment';

export function SummaryIntro(): ReactNode {
  const { colors } = useTheme();
  return (
    <Card tone="primary" style={styles.card}>
      <HiddenAtLargeText>
        <Svg aria-hidden width={80} height={92} viewBox="0 0 80 92">
          <G transform="rotate(-5 34 42)" fill="none" strokeLinecap="round">
            <Rect x={4} y={4} width={60} height={78} rx={8} fill={colors.surface} />
            <Path d="M14 16h26" stroke={colors.primary} strokeWidth={5} />
            <Path d="M13 42q7-18 14-6t14-2t14-3" stroke={colors.highlight} strokeWidth={2.5} />
            <Path d="M14 54h40M14 62h32M14 70h20" stroke={colors.border} strokeWidth={4} />
          </G>
          <PebbleShape gradient="mood5" face="good" transform="translate(39 58) scale(0.41)" />
        </Svg>
      </HiddenAtLargeText>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onPrimaryContainer">
          {APPOINTMENT_STRINGS.introTitle}
        </AppText>
        <AppText variant="caption" color="onPrimaryContainer">
          {APPOINTMENT_STRINGS.intro}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
