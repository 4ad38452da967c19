/** The member's address, and whether their changes have reached the server. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pebble } from '@/components/ui/Pebble';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import type { ColorRole } from '@/constants/palettes';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import type { SyncSummary } from '@/lib/settings/sync-summary';

import { useSyncSummary } from './use-sync-summary';

const SUMMARY_ICONS: Record<SyncSummary, { name: IconName; color: ColorRole }> = {
  saved: { name: 'cloud-done-outline', color: 'success' },
  sending: { name: 'cloud-upload-outline', color: 'primary' },
  waiting: { name: 'cloud-offline-outline', color: 'onSurfaceVariant' },
  rejected: { name: 'phone-portrait-outline', color: 'warning' },
  error: { name: 'phone-portrait-outline', color: 'warning' },
  signInExpired: { name: 'phone-portrait-outline', color: 'warning' },
};

export function AccountCard(): ReactNode {
  const email = useStore(useMember().profile.state, (profile) => profile.email);
  const { summary, pendingChangeCount } = useSyncSummary();
  return (
    <Card accessible style={styles.card}>
      <HiddenAtLargeText>
        <Pebble gradient="mood5" face="good" width={54} />
      </HiddenAtLargeText>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{email}</AppText>
        <View style={styles.status}>
          <HiddenAtLargeText>
            <Icon {...SUMMARY_ICONS[summary]} size={17} />
          </HiddenAtLargeText>
          <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
            {SETTINGS_STRINGS.sync.formatSummary[summary](pendingChangeCount)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  status: { flexDirection: 'row', gap: 5 },
});
