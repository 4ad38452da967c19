/** One recovery key in groups of four characters. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import type { UserKey } from '@/lib/keys/keyring';
import { listRecoveryKeyGroups } from '@/lib/keys/recovery-key';

export function RecoveryKeyCard({ userKey }: { userKey: UserKey }): ReactNode {
  return (
    <Card style={styles.card}>
      {listRecoveryKeyGroups(userKey).map((group, index) => (
        // The spaced label makes a screen reader spell the group instead of reading it as a word.
        <AppText
          key={index}
          role="img"
          aria-label={[...group].join(' ')}
          variant="section"
          isCentered
          style={styles.group}
        >
          {group}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: SPACING.xs },
  group: { minWidth: '25%', letterSpacing: 1 },
});
