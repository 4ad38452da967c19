/** Rows on one card, with dividers between them. */
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';

import { Card } from './Card';
import { createThemedStyles, getCardShadow } from './theme';

const SHADOW_EXTENT = SPACING.lg;

export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListCardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a `ListCard`, for a virtualised list. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <View
        style={[styles.shadowClip, isFirst && { top: -SHADOW_EXTENT }, isLast && { bottom: -SHADOW_EXTENT }]}
      >
        <View
          style={[styles.shadow, isFirst && { top: SHADOW_EXTENT }, isLast && { bottom: SHADOW_EXTENT }]}
        />
      </View>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 2, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  segment: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  // The shadow's shape overshoots the row and is clipped to it, so the rows' shadows join into one.
  shadowClip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SHADOW_EXTENT,
    right: -SHADOW_EXTENT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  shadow: {
    position: 'absolute',
    top: -SPACING.xxl,
    bottom: -SPACING.xxl,
    left: SHADOW_EXTENT,
    right: SHADOW_EXTENT,
    borderRadius: RADIUS.card,
    boxShadow: getCardShadow(colors),
  },
  firstSegment: { paddingTop: 2, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: {
    paddingBottom: 2,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
