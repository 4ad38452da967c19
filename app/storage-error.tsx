/** Shown when stored data cannot be read. Nothing is written until the user chooses. */
import type { ReactNode } from 'react';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { HelpBar } from '@/components/navigation/HelpBar';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';

const STRINGS = RECOVERY_STRINGS.storageError;

export default function StorageErrorScreen(): ReactNode {
  const { session } = useAppStores();
  const retry = useAsyncAction(session.loadSession);
  const restore = useAsyncAction(session.restoreFromServer);
  const footer = (
    <>
      <Button
        label={COMMON_STRINGS.tryAgain}
        isBusy={retry.isRunning}
        disabled={restore.isRunning}
        onPress={retry.run}
      />
      <Button
        label={STRINGS.restore}
        variant="tonal"
        isBusy={restore.isRunning}
        disabled={retry.isRunning}
        onPress={restore.run}
      />
    </>
  );
  return (
    <Screen hasBackdrop header={<HelpBar />} footer={footer}>
      <IllustratedMessage title={STRINGS.title} message={STRINGS.message} />
      {restore.error && (
        <Notice
          icon="alert-circle-outline"
          title={STRINGS.restoreErrorTitle}
          message={STRINGS.restoreErrorMessage}
        />
      )}
    </Screen>
  );
}
