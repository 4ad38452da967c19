/** Shown until the first pull has finished. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSessionState } from '@/components/hooks/use-app-stores';
import { HelpBar } from '@/components/navigation/HelpBar';
import { RestoreFailure } from '@/components/recovery/RestoreFailure';
import { SwitchAccountLink } from '@/components/recovery/SwitchAccountLink';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Screen } from '@/components/ui/Screen';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import type { SyncClient } from '@/lib/sync/sync-client';

const STRINGS = RECOVERY_STRINGS.restoring;

function RestoreProgress({ sync }: { sync: SyncClient }): ReactNode {
  const pullProgress = useStore(sync.state, (state) => state.pullProgress);
  return (
    <Screen hasBackdrop header={<HelpBar />}>
      <IllustratedMessage
        title={STRINGS.title}
        message={STRINGS.message}
        illustration={<PebbleStack layerCount={3} width={200} />}
      >
        <ProgressTrack label={STRINGS.progress} progress={pullProgress} />
      </IllustratedMessage>
      <RestoreFailure sync={sync} />
      <SwitchAccountLink />
    </Screen>
  );
}

export default function RestoringScreen(): ReactNode {
  const session = useSessionState();
  return session.status === 'restoring' && <RestoreProgress sync={session.account.sync} />;
}
