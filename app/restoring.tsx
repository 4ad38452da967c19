/** Shown until the first pull has finished. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSessionState } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { HelpBar } from '@/components/navigation/HelpBar';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Notice } from '@/components/ui/Notice';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Screen } from '@/components/ui/Screen';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import type { SyncClient } from '@/lib/sync/sync-client';

const STRINGS = RECOVERY_STRINGS.restoring;

function RestoreProgress({ sync }: { sync: SyncClient }): ReactNode {
  const { status, pullProgress } = useStore(sync.state);
  const retry = useAsyncAction(sync.syncRecords);
  const footer = (status === 'offline' || status === 'error') && (
    <>
      <Notice
        icon="cloud-offline-outline"
        title={COMMON_STRINGS.unreachableTitle}
        message={STRINGS.interrupted}
      />
      <Button label={COMMON_STRINGS.tryAgain} isBusy={retry.isRunning} onPress={retry.run} />
    </>
  );
  return (
    <Screen hasBackdrop header={<HelpBar />} footer={footer}>
      <IllustratedMessage
        title={STRINGS.title}
        message={STRINGS.message}
        illustration={<PebbleStack layerCount={3} width={200} />}
      >
        <ProgressTrack label={STRINGS.progress} progress={pullProgress} />
      </IllustratedMessage>
    </Screen>
  );
}

export default function RestoringScreen(): ReactNode {
  const session = useSessionState();
  return session.status === 'restoring' && <RestoreProgress sync={session.account.sync} />;
}
