/** The JSON export and the four CSV exports. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember } from '@/components/hooks/use-member';
import { LockedEntriesNotice } from '@/components/recovery/LockedEntriesNotice';
import { useIsKeyMissing } from '@/components/recovery/use-key-status';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { EXPORT_STRINGS } from '@/constants/strings/export';
import { SPACING } from '@/constants/tokens';
import { shareCsvExport, shareJsonExport } from '@/store/export-actions';

const CSV_ROWS = [
  { tableName: 'moods', icon: 'happy-outline', tone: 'warning' },
  { tableName: 'habit-checks', icon: 'leaf-outline', tone: 'success' },
  { tableName: 'tasks', icon: 'checkmark-circle-outline', tone: 'primary' },
  { tableName: 'focus-sessions', icon: 'timer-outline', tone: 'support' },
] as const;

export function ExportSection(): ReactNode {
  const member = useMember();
  const isKeyMissing = useIsKeyMissing();
  const sharing = useAsyncAction((shareExport: () => Promise<void>) =>
    shareExport().catch(() => member.toasts.showToast({ message: EXPORT_STRINGS.error })),
  );
  return (
    <>
      {isKeyMissing && <LockedEntriesNotice title={EXPORT_STRINGS.lockedTitle} />}
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile icon="download-outline" tone="success" size={48} />}
          title={EXPORT_STRINGS.everything}
          subtitle={EXPORT_STRINGS.everythingMessage}
        />
        <Button
          label={EXPORT_STRINGS.exportEverything}
          icon="share-outline"
          isBusy={sharing.isRunning}
          onPress={() => sharing.run(() => shareJsonExport(member))}
        />
      </Card>
      <SectionHeader title={EXPORT_STRINGS.spreadsheets} />
      <ListCard>
        {CSV_ROWS.map(({ tableName, icon, tone }) => (
          <ListRow
            key={tableName}
            leading={<IconTile icon={icon} tone={tone} />}
            title={EXPORT_STRINGS.tables[tableName]}
            value={EXPORT_STRINGS.csv}
            trailing={<Icon name="share-outline" color="primary" />}
            onPress={() => sharing.run(() => shareCsvExport(member, tableName))}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 6, gap: SPACING.xs } });
