/** The five faces. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MoodFace } from '@/components/ui/MoodFace';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowScreen } from '@/components/ui/breakpoints';
import { createThemedStyles } from '@/components/ui/theme';
import { MOOD_SCORE_LABELS, MOOD_STRINGS } from '@/constants/strings/mood';
import { RADIUS, SPACING } from '@/constants/tokens';
import { MOOD_SCORES } from '@/lib/mood/mood-entries';
import type { MoodScore } from '@/lib/records/types';

interface MoodScorePickerProps {
  selectedScore?: MoodScore;
  onSelect(score: MoodScore): void;
}

export function MoodScorePicker({ selectedScore, onSelect }: MoodScorePickerProps): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View role="radiogroup" aria-label={MOOD_STRINGS.form.score} style={styles.row}>
      {MOOD_SCORES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          aria-label={MOOD_SCORE_LABELS[score]}
          aria-checked={score === selectedScore}
          onPress={() => onSelect(score)}
          style={[styles.option, score === selectedScore && styles.selectedOption]}
        >
          <MoodFace score={score} width={isNarrowScreen ? 42 : 50} />
          <AppText
            variant="caption"
            color={score === selectedScore ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={1.2}
          >
            {MOOD_SCORE_LABELS[score]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', margin: -SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.tile,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
