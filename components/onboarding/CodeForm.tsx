/** Takes the emailed code, for a first sign-in and for signing in again. */
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { PageIntro } from '@/components/ui/PageIntro';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import { SIGN_IN_CODE_LENGTH } from '@/lib/onboarding/sign-in-input';
import type { SignInResult } from '@/store/onboarding-store';

import { CodeInput } from './CodeInput';
import { SignInErrorNotice } from './SignInErrorNotice';

const STRINGS = ONBOARDING_STRINGS.code;

export function CodeForm({ onVerified }: { onVerified(result: SignInResult): void }): ReactNode {
  const { onboarding, toasts } = useAppStores();
  const email = useStore(onboarding.state, (state) => state.email.trim());
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  const verification = useAsyncAction(async (fullCode: string) =>
    onVerified(await onboarding.verifyCode(fullCode)),
  );
  const resend = useAsyncAction(async () => {
    verification.clearError();
    await onboarding.requestCode();
    setCode('');
    toasts.showToast({ message: STRINGS.resent, tone: 'success' });
  });

  function submitCode(enteredCode: string): void {
    resend.clearError();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) void verification.run(enteredCode);
    else setIsIncomplete(true);
  }

  function changeCode(enteredCode: string): void {
    if (enteredCode === code) return;
    setCode(enteredCode);
    setIsIncomplete(false);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) submitCode(enteredCode);
  }

  const error = verification.error ?? resend.error;
  const isWrongCode = hasErrorCode(error, 'invalid_code');
  return (
    <>
      <PageIntro icon="mail-open-outline" title={STRINGS.title}>
        {STRINGS.sentTo}
        <AppText variant="bodyStrong">{email}</AppText>
        {STRINGS.lifetime}
      </PageIntro>
      <CodeInput code={code} onChange={changeCode} />
      {(isIncomplete || isWrongCode) && (
        <FieldError message={isIncomplete ? STRINGS.incomplete : STRINGS.wrong} />
      )}
      {error && !isWrongCode && <SignInErrorNotice error={error} inputName="code" />}
      <Button
        label={error instanceof ApiError && error.isRetryable ? COMMON_STRINGS.tryAgain : STRINGS.submit}
        isBusy={verification.isRunning}
        onPress={() => submitCode(code)}
      />
      <Button label={STRINGS.resend} variant="text" isBusy={resend.isRunning} onPress={resend.run} />
    </>
  );
}
