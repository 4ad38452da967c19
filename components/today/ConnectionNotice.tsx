/** Says when changes are staying on this phone, because it is offline or its sign-in has expired. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useMember } from '@/components/hooks/use-member';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import { TODAY_STRINGS } from '@/constants/strings/today';

export function ConnectionNotice(): ReactNode {
  const isSignInExpired = useStore(useMember().sync.state, ({ status }) => status === 'signInExpired');
  const isOnline = useDeviceState((state) => state.isOnline);

  if (isSignInExpired) {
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
  return !isOnline && <Tag icon="cloud-offline-outline" label={TODAY_STRINGS.offline} />;
}
