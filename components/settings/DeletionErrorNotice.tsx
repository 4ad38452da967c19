/** Says why an account deletion stopped, and what was left untouched. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { hasErrorCode } from '@/lib/api/api-error';

const STRINGS = SETTINGS_STRINGS.deletion;

export function DeletionErrorNotice({ error }: { error: Error }): ReactNode {
  if (hasErrorCode(error, 'sign_in_expired')) {
    return (
      <Notice
        icon="log-in-outline"
        title={STRINGS.signInTitle}
        message={STRINGS.signInMessage}
        action={{
          label: RECOVERY_STRINGS.signInAgain.action,
          onPress: () => router.navigate('/sign-in-again'),
        }}
      />
    );
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      title={COMMON_STRINGS.unreachableTitle}
      message={STRINGS.unreachableMessage}
    />
  );
}
