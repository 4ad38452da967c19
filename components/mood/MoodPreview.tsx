/** The large face above the picker. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MoodFace } from '@/components/ui/MoodFace';
import { Pebble } from '@/components/ui/Pebble';
import { MOOD_SCORE_LABELS, MOOD_STRINGS } from '@/constants/strings/mood';
import { SPACING } from '@/constants/tokens';
import type { MoodScore } from '@/lib/records/types';

const FACE_WIDTH = 132;

export function MoodPreview({ score }: { score?: MoodScore }): ReactNode {
  return (
    <View style={styles.preview}>
      {score ? (
        <MoodFace score={score} width={FACE_WIDTH} />
      ) : (
        <Pebble gradient="disabled" face="calm" width={FACE_WIDTH} />
      )}
      <AppText variant="heading" isCentered>
        {score ? MOOD_STRINGS.form.formatScore(MOOD_SCORE_LABELS[score]) : MOOD_STRINGS.form.noScore}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.md },
});
