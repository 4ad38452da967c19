/** Says why the first pull has stopped, and offers a retry or a new sign-in. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import type { SyncClient } from '@/lib/sync/sync-client';

const STRINGS = RECOVERY_STRINGS.restoring;

export function RestoreFailure({ sync }: { sync: SyncClient }): ReactNode {
  const { session } = useAppStores();
  const status = useStore(sync.state, (state) => state.status);
  const retry = useAsyncAction(sync.syncRecords);

  if (status === 'idle' || status === 'syncing') return null;
  if (status === 'signInExpired') {
    const { title, message, action } = RECOVERY_STRINGS.signInAgain;
    return (
      <>
        <Notice icon="log-in-outline" title={title} message={message} />
        <Button label={action} onPress={session.leaveAccount} />
      </>
    );
  }
  return (
    <>
      {status === 'offline' ? (
        <Notice
          icon="cloud-offline-outline"
          title={COMMON_STRINGS.unreachableTitle}
          message={STRINGS.interrupted}
        />
      ) : (
        <Notice icon="alert-circle-outline" title={STRINGS.errorTitle} message={STRINGS.errorMessage} />
      )}
      <Button label={COMMON_STRINGS.tryAgain} isBusy={retry.isRunning} onPress={retry.run} />
    </>
  );
}
