/** Explains a sign-in request that was refused for now, or that never arrived. */
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { hasErrorCode } from '@/lib/api/api-error';

const STRINGS = ONBOARDING_STRINGS.errors;

interface SignInErrorNoticeProps {
  error: Error;
  inputName: Parameters<typeof STRINGS.formatUnreachable>[0];
}

export function SignInErrorNotice({ error, inputName }: SignInErrorNoticeProps): ReactNode {
  if (hasErrorCode(error, 'sign_in_locked', 'rate_limited')) {
    const minutes = Math.max(1, Math.ceil(error.retryAfterSeconds / 60));
    return <Notice icon="time-outline" title={STRINGS.waitTitle} message={STRINGS.formatWait(minutes)} />;
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      title={COMMON_STRINGS.unreachableTitle}
      message={STRINGS.formatUnreachable(inputName)}
    />
  );
}
