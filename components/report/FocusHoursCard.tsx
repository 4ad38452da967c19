/** Completed focus sessions by starting hour, with the peak hours highlighted. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { SPACING } from '@/constants/tokens';
import { type FocusHours, MIN_GROUP_DAY_COUNT } from '@/lib/report/patterns';

import { PatternCard } from './PatternCard';

const STRINGS = REPORT_STRINGS.patterns.focusHours;
const MIN_BAR_HEIGHT = 4;
const BAR_HEIGHT_RANGE = 76;

export function FocusHoursCard({ bars, sessionCount, dayCount, peak }: FocusHours): ReactNode {
  const styles = useStyles();
  const { formatTimeOfDay } = useDateFormatter();
  const formatHour = (hour: number): string => formatTimeOfDay(`${String(hour).padStart(2, '0')}:00`);
  const maxSessionCount = Math.max(MIN_GROUP_DAY_COUNT, ...bars.map((bar) => bar.sessionCount));
  const labelledIndexes = [0, Math.floor(bars.length / 2), bars.length - 1];
  const spokenBars = bars
    .filter((bar) => bar.sessionCount > 0)
    .map((bar) => STRINGS.formatBar(formatHour(bar.hour), bar.sessionCount));
  const sentence = peak
    ? REPORT_STRINGS.patterns.formatFinding(
        STRINGS.formatPeak(formatHour(peak.startHour), formatHour(peak.endHour)),
        dayCount,
      )
    : STRINGS.formatRequirement(MIN_GROUP_DAY_COUNT);

  return (
    <PatternCard title={STRINGS.title} sentence={sentence}>
      {sessionCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={[STRINGS.formatSample(sessionCount, dayCount), ...spokenBars].join('. ')}
        >
          <View style={styles.bars}>
            {bars.map((bar) => (
              <View
                key={bar.hour}
                style={[
                  styles.bar,
                  bar.isPeak && styles.peakBar,
                  { height: MIN_BAR_HEIGHT + (BAR_HEIGHT_RANGE * bar.sessionCount) / maxSessionCount },
                ]}
              />
            ))}
          </View>
          <View style={styles.axis}>
            {bars
              .filter((_, index) => labelledIndexes.includes(index))
              .map(({ hour }) => (
                <AppText key={hour} variant="small" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
                  {formatHour(hour)}
                </AppText>
              ))}
          </View>
        </View>
      )}
      {!peak && sessionCount > 0 && (
        <AppText aria-hidden variant="caption" color="onSurfaceVariant">
          {STRINGS.formatSample(sessionCount, dayCount)}
        </AppText>
      )}
    </PatternCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  bar: { flex: 1, borderRadius: 6, backgroundColor: colors.primary, opacity: 0.25 },
  peakBar: { opacity: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
}));
