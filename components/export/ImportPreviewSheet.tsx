/** Shows what a file would add, then the progress of the import. */
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Sheet } from '@/components/ui/Sheet';
import { COMMON_STRINGS, formatNumber } from '@/constants/strings/common';
import { IMPORT_STRINGS } from '@/constants/strings/export';
import { SPACING } from '@/constants/tokens';
import { formatIsoDate } from '@/lib/app-date';
import { groupBy } from '@/lib/arrays';
import { type ImportPreview, importRecords } from '@/store/export-actions';

export function ImportPreviewSheet({
  preview,
  onHidden,
}: {
  preview: ImportPreview;
  onHidden(): void;
}): ReactNode {
  const member = useMember();
  const { formatDateWithYear } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(true);
  const [progress, setProgress] = useState(0);
  const recordsByType = useMemo(() => [...groupBy(preview.records, ({ type }) => type)], [preview]);

  const importing = useAsyncAction(async () => {
    await importRecords(member, preview, setProgress);
    member.toasts.showToast({ message: IMPORT_STRINGS.imported, tone: 'success' });
    setIsOpen(false);
  });

  return (
    <Sheet
      isOpen={isOpen}
      title={importing.isRunning ? IMPORT_STRINGS.importing : IMPORT_STRINGS.previewTitle}
      onClose={() => !importing.isRunning && setIsOpen(false)}
      onHidden={onHidden}
    >
      <AppText color="onSurfaceVariant">
        {IMPORT_STRINGS.formatSource(
          preview.fileName,
          formatDateWithYear(formatIsoDate(new Date(preview.exportedAt))),
        )}
      </AppText>
      <Card style={styles.counts}>
        {recordsByType.map(([type, records]) => (
          <View key={type} accessible style={styles.row}>
            <AppText style={styles.typeName}>{IMPORT_STRINGS.recordTypes[type]}</AppText>
            <AppText variant="bodyStrong">{formatNumber(records.length)}</AppText>
          </View>
        ))}
      </Card>
      <AppText variant="caption" color="onSurfaceVariant">
        {IMPORT_STRINGS.formatReplacements(preview.replacementCount)}
      </AppText>
      {importing.error && (
        <Notice
          icon="alert-circle-outline"
          title={IMPORT_STRINGS.interruptedTitle}
          message={IMPORT_STRINGS.interruptedMessage}
        />
      )}
      {importing.isRunning && <ProgressTrack label={IMPORT_STRINGS.importing} progress={progress} />}
      <Button
        label={importing.error ? COMMON_STRINGS.tryAgain : IMPORT_STRINGS.confirm}
        isBusy={importing.isRunning}
        onPress={importing.run}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  typeName: { flex: 1 },
});
