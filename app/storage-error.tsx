/** Shown when the phone's storage cannot be read or written. Nothing changes until the user chooses. */
import { type ReactNode, useState } from 'react';

import { useAppStores, useSessionState } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { HelpBar } from '@/components/navigation/HelpBar';
import { SwitchAccountLink } from '@/components/recovery/SwitchAccountLink';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';

const STRINGS = RECOVERY_STRINGS.storageError;

export default function StorageErrorScreen(): ReactNode {
  const { session } = useAppStores();
  const sessionState = useSessionState();
  // An attempt that succeeds leaves this screen, so one that ends here has failed.
  const [hasAttempted, setHasAttempted] = useState(false);
  const retry = useAsyncAction(() => session.retryFailedAction().finally(() => setHasAttempted(true)));
  const restore = useAsyncAction(() => session.restoreFromServer().finally(() => setHasAttempted(true)));
  if (sessionState.status !== 'storageError') return null;

  const isBusy = retry.isRunning || restore.isRunning;
  const isReadError = sessionState.operation === 'read';
  const { title, message } = isReadError ? STRINGS : RECOVERY_STRINGS.storageFull;
  return (
    <Screen hasBackdrop header={<HelpBar />}>
      <IllustratedMessage title={title} message={message} />
      {hasAttempted && !isBusy && (
        <Notice
          icon="alert-circle-outline"
          title={STRINGS.retryErrorTitle}
          message={STRINGS.retryErrorMessage}
        />
      )}
      <Button
        label={COMMON_STRINGS.tryAgain}
        isBusy={retry.isRunning}
        disabled={isBusy}
        onPress={retry.run}
      />
      {isReadError && (
        <Button
          label={STRINGS.restore}
          variant="tonal"
          isBusy={restore.isRunning}
          disabled={isBusy}
          onPress={restore.run}
        />
      )}
      <SwitchAccountLink />
    </Screen>
  );
}
