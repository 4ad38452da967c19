/** Picks an export file, and previews it or says why it cannot be used. */
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember } from '@/components/hooks/use-member';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { IMPORT_STRINGS } from '@/constants/strings/export';
import { ImportFileError } from '@/lib/export/export-file';
import { type ImportPreview, pickImportFile } from '@/store/export-actions';

import { ImportPreviewSheet } from './ImportPreviewSheet';

function describeError(error: Error): string {
  if (!(error instanceof ImportFileError)) return IMPORT_STRINGS.errors.unreadable;
  const message = IMPORT_STRINGS.errors[error.code];
  return error.path ? `${message} ${IMPORT_STRINGS.formatLocation(error.path)}` : message;
}

export function ImportSection(): ReactNode {
  const member = useMember();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const picking = useAsyncAction(async () => {
    const pickedPreview = await pickImportFile(member);
    if (pickedPreview?.records.length === 0) member.toasts.showToast({ message: IMPORT_STRINGS.nothingNew });
    else setPreview(pickedPreview);
  });

  return (
    <>
      <SectionHeader title={IMPORT_STRINGS.title} />
      {picking.error && (
        <Notice
          icon="document-outline"
          title={IMPORT_STRINGS.errorTitle}
          message={describeError(picking.error)}
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon="folder-open-outline" />}
          title={IMPORT_STRINGS.choose}
          subtitle={IMPORT_STRINGS.chooseHint}
          trailing={picking.isRunning ? <ActivityIndicator aria-label={COMMON_STRINGS.loading} /> : undefined}
          onPress={picking.run}
        />
      </ListCard>
      {preview && <ImportPreviewSheet preview={preview} onHidden={() => setPreview(null)} />}
    </>
  );
}
