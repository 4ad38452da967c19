/** Today's completed actions and the total points, which lead to the report. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Hills } from '@/components/ui/Hills';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/breakpoints';
import { createThemedStyles, getCardShadow } from '@/components/ui/theme';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/tokens';
import { isLowMood, listMoodEntriesOnDates } from '@/lib/mood/mood-entries';
import { computeTotalPoints, countActionsOnDate } from '@/lib/progress/points';

import { DailyProgressIllustration } from './DailyProgressIllustration';

export function DailyProgress(): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const today = useAppDate();
  const completedActionCount = useRecords((collections) => countActionsOnDate(collections, today));
  const lowMoodCount = useRecords(
    ({ moodEntry }) =>
      listMoodEntriesOnDates(moodEntry, [today]).filter(({ content }) => content && isLowMood(content.score))
        .length,
  );
  const pointsLabel = TODAY_STRINGS.formatPoints(useRecords(computeTotalPoints));

  return (
    <View style={[styles.scene, !hasLargeText && styles.row]}>
      <Hills />
      <View style={[styles.summary, !hasLargeText && styles.summaryInRow]}>
        <AppText variant="heading">{TODAY_STRINGS.formatActionCount(completedActionCount)}</AppText>
        <Touchable
          aria-label={pointsLabel}
          accessibilityHint={TODAY_STRINGS.reportHint}
          onPress={() => router.navigate('/report')}
          style={styles.pointsTarget}
        >
          <View style={styles.points}>
            <Icon name="sparkles" size={16} color="highlight" />
            <AppText variant="captionStrong" color="onPrimaryContainer" style={styles.pointsLabel}>
              {pointsLabel}
            </AppText>
            <Icon name="chevron-forward" size={14} color="onPrimaryContainer" />
          </View>
        </Touchable>
      </View>
      <DailyProgressIllustration
        completedActionCount={completedActionCount}
        celebratedActionCount={completedActionCount - lowMoodCount}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scene: {
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  row: { flexDirection: 'row' },
  summary: { maxWidth: '100%', alignItems: 'center', gap: SPACING.xs },
  summaryInRow: { flex: 1, alignItems: 'flex-start' },
  pointsTarget: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: getCardShadow(colors),
  },
  pointsLabel: { flexShrink: 1 },
}));
