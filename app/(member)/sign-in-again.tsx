/** Renews an expired sign-in. The member's data and outbox stay as they are. */
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useLocalSetting, useMember } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { useGoBack } from '@/components/navigation/use-go-back';
import { CodeForm } from '@/components/onboarding/CodeForm';
import { SignInErrorNotice } from '@/components/onboarding/SignInErrorNotice';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import { IS_REMINDER_SETUP_PENDING } from '@/store/session-store';

const STRINGS = RECOVERY_STRINGS.signInAgain;

export default function SignInAgainScreen(): ReactNode {
  const { onboarding, session } = useAppStores();
  const member = useMember();
  const [isReminderSetupPending] = useLocalSetting(IS_REMINDER_SETUP_PENDING);
  const [initialUserId] = useState(member.userId);
  const { email, birthYearOk, disclaimerAcceptedAt } = useStore(member.profile.state);
  const goBack = useGoBack();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const request = useAsyncAction(async () => {
    onboarding.setEmail(email);
    // A server restored from an older backup may have lost the consent, or the whole account.
    onboarding.state.setState({ birthYearOk, disclaimerAcceptedAt });
    await onboarding.requestCode();
    setIsCodeSent(true);
  });

  function finishSignIn(): void {
    const sessionState = session.state.getState();
    if (sessionState.status === 'ready' && sessionState.member.userId === initialUserId) goBack();
  }

  // The address now belongs to a new account, so there is no screen to go back to.
  if (member.userId !== initialUserId)
    return <Redirect href={isReminderSetupPending ? '/reminder-setup' : '/'} />;
  return (
    <Screen header={<TopBar leading="close" />}>
      {isCodeSent ? (
        <CodeForm onVerified={finishSignIn} />
      ) : (
        <>
          <PageIntro icon="log-in-outline" title={STRINGS.title}>
            {STRINGS.message}
          </PageIntro>
          <ListCard>
            <ListRow leading={<IconTile icon="mail-outline" />} title={email} />
          </ListCard>
          {request.error && <SignInErrorNotice error={request.error} inputName="email" />}
          <Button label={ONBOARDING_STRINGS.email.send} isBusy={request.isRunning} onPress={request.run} />
        </>
      )}
    </Screen>
  );
}
