/** Reports a recovery action that a network or storage error stopped. */
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';

const STRINGS = RECOVERY_STRINGS.enter;

export function RecoveryInterruptedNotice(): ReactNode {
  return (
    <Notice
      icon="cloud-offline-outline"
      title={STRINGS.interruptedTitle}
      message={STRINGS.interruptedMessage}
    />
  );
}
