/** Every badge with its progress. Tapping one opens its detail. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { BADGE_STRINGS, BADGE_TEXT } from '@/constants/strings/badges';
import { SPACING } from '@/constants/tokens';
import { BADGE_CODES, type BadgeCode, type BadgeStatus, getBadgeStatus } from '@/lib/badges/badges';

import { BadgeDetail } from './BadgeDetail';
import { BadgeIcon } from './BadgeIcon';

/** Below this window width at 100% text size, a title does not fit a third of the card. */
const MIN_THREE_COLUMN_WIDTH = 340;

function BadgeCell({ status, onPress }: { status: BadgeStatus; onPress(): void }): ReactNode {
  const { code, unlockedAt, progress, target } = status;
  const { width, fontScale } = useWindowDimensions();
  const caption = unlockedAt ? BADGE_STRINGS.earned : BADGE_STRINGS.formatProgress(progress, target);
  return (
    <Touchable
      aria-label={`${BADGE_TEXT[code].title}, ${caption}`}
      onPress={onPress}
      style={[styles.cell, { width: width < MIN_THREE_COLUMN_WIDTH * fontScale ? '50%' : '33.3%' }]}
    >
      <BadgeIcon code={code} isLocked={!unlockedAt} width={66} />
      <AppText variant="captionStrong" isCentered style={styles.title}>
        {BADGE_TEXT[code].title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {caption}
      </AppText>
    </Touchable>
  );
}

export function BadgeGrid(): ReactNode {
  const collections = useRecords((state) => state);
  const today = useAppDate();
  // The code outlives `isOpen`, so the sheet keeps its content while it slides out.
  const [detail, setDetail] = useState<{ code: BadgeCode; isOpen: boolean }>({
    code: BADGE_CODES[0],
    isOpen: false,
  });
  const statuses = BADGE_CODES.map((code) => getBadgeStatus(collections, code, today));
  const earnedCount = statuses.filter(({ unlockedAt }) => unlockedAt).length;

  return (
    <>
      <SectionHeader
        title={BADGE_STRINGS.title}
        trailing={
          <AppText variant="label" color="primary">
            {BADGE_STRINGS.formatProgress(earnedCount, statuses.length)}
          </AppText>
        }
      />
      <Card style={styles.grid}>
        {statuses.map((status) => (
          <BadgeCell
            key={status.code}
            status={status}
            onPress={() => setDetail({ code: status.code, isOpen: true })}
          />
        ))}
      </Card>
      <Sheet
        isOpen={detail.isOpen}
        title={BADGE_TEXT[detail.code].title}
        onClose={() => setDetail({ ...detail, isOpen: false })}
      >
        <BadgeDetail {...getBadgeStatus(collections, detail.code, today)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    paddingHorizontal: SPACING.xs,
  },
  cell: { alignItems: 'center' },
  title: { marginTop: SPACING.xs },
});
