/** A horizontal progress bar. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/tokens';

import { createThemedStyles } from './theme';

interface ProgressTrackProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressTrack({ label, progress }: ProgressTrackProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  fill: { height: 12, minWidth: 12, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
