/** Says why sync has stopped, and offers the step that resumes it. */
import type { ReactNode } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember } from '@/components/hooks/use-member';
import { SignInExpiredNotice } from '@/components/recovery/SignInExpiredNotice';
import { Notice } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';

import { useSyncSummary } from './use-sync-summary';

const STRINGS = SETTINGS_STRINGS.sync;

export function SyncErrorNotice(): ReactNode {
  const { summary } = useSyncSummary();
  const retry = useAsyncAction(useMember().sync.syncRecords);

  if (summary === 'signInExpired') return <SignInExpiredNotice />;
  if (summary !== 'error') return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      title={STRINGS.errorTitle}
      message={STRINGS.errorMessage}
      action={{ label: retry.isRunning ? STRINGS.retrying : COMMON_STRINGS.tryAgain, onPress: retry.run }}
    />
  );
}
