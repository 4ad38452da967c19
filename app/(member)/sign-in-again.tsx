/** Renews an expired sign-in. The member's data and outbox stay as they are. */
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember } from '@/components/hooks/use-member';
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

const STRINGS = RECOVERY_STRINGS.signInAgain;

export default function SignInAgainScreen(): ReactNode {
  const { onboarding } = useAppStores();
  const { email } = useStore(useMember().profile.state);
  const goBack = useGoBack();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const request = useAsyncAction(async () => {
    onboarding.setEmail(email);
    await onboarding.requestCode();
    setIsCodeSent(true);
  });

  return (
    <Screen header={<TopBar leading="close" />}>
      {isCodeSent ? (
        <CodeForm onVerified={goBack} />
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
