/** Says why an account deletion stopped, and what was left untouched. */
import type { ReactNode } from 'react';

import { SignInExpiredNotice } from '@/components/recovery/SignInExpiredNotice';
import { Notice } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { hasErrorCode } from '@/lib/api/api-error';

const STRINGS = SETTINGS_STRINGS.deletion;

export function DeletionErrorNotice({ error }: { error: Error }): ReactNode {
  if (hasErrorCode(error, 'sign_in_expired')) {
    return <SignInExpiredNotice title={STRINGS.signInTitle} message={STRINGS.signInMessage} />;
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      title={COMMON_STRINGS.unreachableTitle}
      message={STRINGS.unreachableMessage}
    />
  );
}
