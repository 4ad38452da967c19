/** Says when changes are staying on this phone, because it is offline or its sign-in has expired. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useMember } from '@/components/hooks/use-member';
import { SignInExpiredNotice } from '@/components/recovery/SignInExpiredNotice';
import { Tag } from '@/components/ui/Tag';
import { TODAY_STRINGS } from '@/constants/strings/today';

export function ConnectionNotice(): ReactNode {
  const isSignInExpired = useStore(useMember().sync.state, ({ status }) => status === 'signInExpired');
  const isOnline = useDeviceState((state) => state.isOnline);

  if (isSignInExpired) return <SignInExpiredNotice />;
  return !isOnline && <Tag icon="cloud-offline-outline" label={TODAY_STRINGS.offline} />;
}
