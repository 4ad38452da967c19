/** Signs out after a confirmation that warns about changes which have not reached the server. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember } from '@/components/hooks/use-member';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';

const STRINGS = SETTINGS_STRINGS.signOut;

export function SignOutRow(): ReactNode {
  const pendingChangeCount = useStore(useMember().repository.pendingChangeCount);
  const signOut = useAsyncAction(useAppStores().session.signOut);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPendingChanges = pendingChangeCount > 0;

  function openExport(): void {
    setIsSheetOpen(false);
    router.navigate('/export');
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="log-out-outline" tone="neutral" />}
        title={STRINGS.action}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title={STRINGS.title}
        message={STRINGS.message}
        confirmLabel={hasPendingChanges ? STRINGS.formatDiscard(pendingChangeCount) : STRINGS.confirm}
        cancelLabel={STRINGS.cancel}
        isDestructive={hasPendingChanges}
        isBusy={signOut.isRunning}
        onConfirm={signOut.run}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasPendingChanges && (
          <Notice
            icon="cloud-offline-outline"
            title={STRINGS.formatUnsentTitle(pendingChangeCount)}
            message={STRINGS.unsentMessage}
            action={{ label: SETTINGS_STRINGS.exportCopy, onPress: openExport }}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
