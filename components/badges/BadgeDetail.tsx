/** When a badge was earned, or its goal and progress. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Tag } from '@/components/ui/Tag';
import { BADGE_STRINGS, BADGE_TEXT } from '@/constants/strings/badges';
import { SPACING } from '@/constants/tokens';
import { getAppDate } from '@/lib/app-date';
import type { BadgeStatus } from '@/lib/badges/badges';

import { BadgeIcon } from './BadgeIcon';

export function BadgeDetail({ code, unlockedAt, progress, target }: BadgeStatus): ReactNode {
  const { formatDateWithYear } = useDateFormatter();
  return (
    <View style={styles.detail}>
      <BadgeIcon code={code} isLocked={!unlockedAt} width={124} />
      <AppText variant="reading" isCentered>
        {unlockedAt ? BADGE_TEXT[code].achievement : BADGE_TEXT[code].goal}
      </AppText>
      {unlockedAt ? (
        <Tag
          label={BADGE_STRINGS.formatEarnedOn(formatDateWithYear(getAppDate(new Date(unlockedAt))))}
          icon="checkmark-circle"
          tone="success"
        />
      ) : (
        <>
          <ProgressTrack label={BADGE_STRINGS.progress} progress={progress / target} />
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {BADGE_STRINGS.formatProgressSoFar(progress, target)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
});
