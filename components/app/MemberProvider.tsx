/** Provides the signed-in member to its children, behind the app lock. */
import type { PropsWithChildren, ReactNode } from 'react';

import { AppLockGate } from '@/components/app-lock/AppLockGate';
import { useSessionState } from '@/components/hooks/use-app-stores';
import { MemberContext } from '@/components/hooks/use-member';

export function MemberProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSessionState();
  if (session.status !== 'ready') return null;
  return (
    <MemberContext value={session.member}>
      <AppLockGate>{children}</AppLockGate>
    </MemberContext>
  );
}
