/** One recovery key in groups of four characters. */
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useIsNarrowScreen } from '@/components/ui/breakpoints';
import { SPACING } from '@/constants/tokens';
import type { UserKey } from '@/lib/keys/keyring';
import { listRecoveryKeyGroups } from '@/lib/keys/recovery-key';

/** The narrowest window that fits four groups in a row at 100% text size. */
const MIN_FOUR_COLUMN_WIDTH = 320;

export function RecoveryKeyCard({ userKey }: { userKey: UserKey }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const columnCount = width < MIN_FOUR_COLUMN_WIDTH * fontScale ? 2 : 4;
  return (
    <Card style={styles.card}>
      {listRecoveryKeyGroups(userKey).map((group, index) => (
        // The spaced label makes a screen reader spell the group instead of reading it as a word.
        <AppText
          key={index}
          role="img"
          aria-label={[...group].join(' ')}
          variant={isNarrowScreen ? 'bodyStrong' : 'section'}
          isCentered
          style={[styles.group, { minWidth: `${100 / columnCount}%` }]}
        >
          {group}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: SPACING.xs },
  group: { letterSpacing: 1 },
});
