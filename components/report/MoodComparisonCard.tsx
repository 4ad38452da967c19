/** The average mood of several groups of days, as bars with their sample sizes. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { PEBBLE_GRADIENTS } from '@/constants/artwork';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { RADIUS, SPACING } from '@/constants/tokens';
import { formatAverageScore, MOOD_SCORES, roundToScore } from '@/lib/mood/mood-entries';
import { MIN_GROUP_DAY_COUNT, type MoodComparison, type MoodGroup } from '@/lib/report/patterns';

import { PatternCard } from './PatternCard';

const STRINGS = REPORT_STRINGS.patterns;
/** Keeps "Housework/Childcare" on one line of a narrow screen. */
const MAX_LABEL_FONT_SCALE = 1.8;

interface MoodComparisonCardProps<Key extends string> {
  comparison: MoodComparison<Key>;
  text: {
    title: string;
    labels: Record<Key, string>;
    formatHighest(key: Key): string;
    formatRequirement(dayCount: number): string;
  };
}

function describeComparison<Key extends string>({
  comparison: { finding },
  text,
}: MoodComparisonCardProps<Key>): string {
  if (!finding) return text.formatRequirement(MIN_GROUP_DAY_COUNT);
  const sentence = finding.highestKey ? text.formatHighest(finding.highestKey) : STRINGS.noDifference;
  return STRINGS.formatFinding(sentence, finding.dayCount);
}

function MoodBar({
  label,
  group: { averageScore, dayCount },
}: {
  label: string;
  group: MoodGroup<string>;
}): ReactNode {
  const styles = useStyles();
  const value = averageScore === null ? STRINGS.notEnough : formatAverageScore(averageScore);
  const sampleSize = REPORT_STRINGS.formatDays(dayCount);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${sampleSize}: ${averageScore === null ? value : STRINGS.formatSpokenAverage(value)}`}
      style={styles.group}
    >
      <View style={styles.labels}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.label}>
          <AppText variant="caption">{label}</AppText> · {sampleSize}
        </AppText>
        {averageScore === null ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {value}
          </AppText>
        ) : (
          <AppText variant="bodyStrong">{value}</AppText>
        )}
      </View>
      <View style={styles.track}>
        {averageScore !== null && (
          <View
            style={[
              styles.track,
              {
                width: `${(100 * averageScore) / MOOD_SCORES.length}%`,
                backgroundColor: PEBBLE_GRADIENTS[`mood${roundToScore(averageScore)}`][1],
              },
            ]}
          />
        )}
      </View>
    </View>
  );
}

export function MoodComparisonCard<Key extends string>({
  comparison,
  text,
}: MoodComparisonCardProps<Key>): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_LABEL_FONT_SCALE}>
      <PatternCard title={text.title} sentence={describeComparison({ comparison, text })}>
        {comparison.groups.map((group) => (
          <MoodBar key={group.key} label={text.labels[group.key]} group={group} />
        ))}
      </PatternCard>
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  track: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
}));
