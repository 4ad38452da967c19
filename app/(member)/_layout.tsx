/** The screens of a signed-in member. */
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppLockGate } from '@/components/app-lock/AppLockGate';
import { BadgeCelebration } from '@/components/badges/BadgeCelebration';
import { useSessionState } from '@/components/hooks/use-app-stores';
import { MemberContext, useLocalSetting } from '@/components/hooks/use-member';
import { useStackOptions } from '@/components/navigation/use-stack-options';
import { NotificationResponder } from '@/components/reminders/NotificationResponder';
import { IS_REMINDER_SETUP_PENDING } from '@/store/session-store';

/**
 * Forms rise from the bottom like modals but stay in the stack. On iOS a presented modal would cover
 * the Consultation Desk and the app lock.
 */
const FORM_ROUTE_NAMES = [
  'mood/log',
  'habit/edit',
  'habit/medicine',
  'task/[id]',
  'paywall',
  'unlock',
  'sign-in-again',
];

function MemberStack(): ReactNode {
  const stackOptions = useStackOptions();
  const [isReminderSetupPending] = useLocalSetting(IS_REMINDER_SETUP_PENDING);
  return (
    <Stack
      screenOptions={({ route }) => ({
        ...stackOptions,
        animation: FORM_ROUTE_NAMES.includes(route.name) ? 'slide_from_bottom' : 'default',
      })}
    >
      <Stack.Protected guard={!isReminderSetupPending}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={isReminderSetupPending}>
        <Stack.Screen name="reminder-setup" />
      </Stack.Protected>
    </Stack>
  );
}

export default function MemberLayout(): ReactNode {
  const session = useSessionState();
  if (session.status !== 'ready') return null;
  return (
    <MemberContext value={session.member}>
      <AppLockGate>
        <MemberStack />
        <BadgeCelebration />
        <NotificationResponder />
      </AppLockGate>
    </MemberContext>
  );
}
