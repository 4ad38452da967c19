/** Asks for the email address and requests a code. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { SignInErrorNotice } from '@/components/onboarding/SignInErrorNotice';
import { Button } from '@/components/ui/Button';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { hasErrorCode } from '@/lib/api/api-error';
import { isPlausibleEmail } from '@/lib/onboarding/sign-in-input';

const STRINGS = ONBOARDING_STRINGS.email;

export default function EmailScreen(): ReactNode {
  const { onboarding } = useAppStores();
  const email = useStore(onboarding.state, (state) => state.email);
  const [isIncomplete, setIsIncomplete] = useState(false);

  const request = useAsyncAction(async () => {
    if (!isPlausibleEmail(email.trim())) return setIsIncomplete(true);
    await onboarding.requestCode();
    router.navigate('/code');
  });

  function changeEmail(text: string): void {
    onboarding.setEmail(text);
    setIsIncomplete(false);
    request.clearError();
  }

  const isInvalid = isIncomplete || hasErrorCode(request.error, 'invalid_request');
  const requestError = isInvalid ? null : request.error;
  return (
    <Screen
      header={<OnboardingHeader step="email" />}
      footer={
        <Button
          label={requestError ? COMMON_STRINGS.tryAgain : STRINGS.send}
          isBusy={request.isRunning}
          onPress={request.run}
        />
      }
    >
      <PageIntro icon="mail-outline" title={STRINGS.title}>
        {STRINGS.message}
      </PageIntro>
      <TextField
        label={STRINGS.label}
        placeholder={STRINGS.placeholder}
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={() => request.run()}
        errorMessage={isInvalid ? STRINGS.invalid : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      {requestError && <SignInErrorNotice error={requestError} inputName="email" />}
      <Button
        label={ONBOARDING_STRINGS.welcome.browse}
        variant="text"
        isCompact
        onPress={() => router.navigate('/learn?audience=supporter')}
      />
    </Screen>
  );
}
