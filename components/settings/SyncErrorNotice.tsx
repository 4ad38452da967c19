/** Says why sync has stopped, and offers the step that resumes it. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember } from '@/components/hooks/use-member';
import { Notice } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';

import { useSyncSummary } from './use-sync-summary';

const STRINGS = SETTINGS_STRINGS.sync;

export function SyncErrorNotice(): ReactNode {
  const { summary } = useSyncSummary();
  const retry = useAsyncAction(useMember().sync.syncRecords);

  if (summary === 'signInExpired') {
    const { title, message, action } = RECOVERY_STRINGS.signInAgain;
    return (
      <Notice
        icon="log-in-outline"
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.navigate('/sign-in-again') }}
      />
    );
  }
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
