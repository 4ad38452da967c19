/** The large face above the picker. */
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { MoodFace } from '@/components/ui/MoodFace';
import { Pebble } from '@/components/ui/Pebble';
import { useIsNarrowScreen } from '@/components/ui/breakpoints';
import { PEBBLE_GRADIENTS } from '@/constants/artwork';
import { MOOD_SCORE_LABELS, MOOD_STRINGS } from '@/constants/strings/mood';
import { SPACING } from '@/constants/tokens';
import type { MoodScore } from '@/lib/records/types';

const FACE_WIDTHS = { regular: 132, narrow: 100 };
const GLOW_SCALE = 1.44;

function Glow({ score, size }: { score: MoodScore; size: number }): ReactNode {
  const gradientId = useId();
  const [, color] = PEBBLE_GRADIENTS[`mood${score}`];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-1 -1 2 2" style={styles.glow}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.4} stopColor={color} stopOpacity={0.42} />
          <Stop offset={0.72} stopColor={color} stopOpacity={0.13} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function MoodPreview({ score }: { score?: MoodScore }): ReactNode {
  const faceWidth = useIsNarrowScreen() ? FACE_WIDTHS.narrow : FACE_WIDTHS.regular;
  return (
    <View style={styles.preview}>
      <View style={styles.face}>
        {score && <Glow score={score} size={faceWidth * GLOW_SCALE} />}
        <View>
          {score ? (
            <MoodFace score={score} width={faceWidth} />
          ) : (
            <Pebble gradient="disabled" face="calm" width={faceWidth} />
          )}
        </View>
      </View>
      <AppText variant="heading" isCentered>
        {score ? MOOD_STRINGS.form.formatScore(MOOD_SCORE_LABELS[score]) : MOOD_STRINGS.form.noScore}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.md },
  face: { alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute', pointerEvents: 'none' },
});
