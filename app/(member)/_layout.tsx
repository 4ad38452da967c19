/** The screens of a signed-in member. */
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { MemberProvider } from '@/components/app/MemberProvider';
import { BadgeCelebration } from '@/components/badges/BadgeCelebration';
import { useLocalSetting } from '@/components/hooks/use-member';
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
  const formOptions = useStackOptions('slide_from_bottom');
  const [isReminderSetupPending] = useLocalSetting(IS_REMINDER_SETUP_PENDING);
  return (
    <Stack
      screenOptions={({ route }) => (FORM_ROUTE_NAMES.includes(route.name) ? formOptions : stackOptions)}
    >
      <Stack.Protected guard={!isReminderSetupPending}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={isReminderSetupPending}>
        <Stack.Screen name="reminder-setup" />
      </Stack.Protected>
      {/* On iOS 26 the back swipe starts anywhere, where it would compete with closing a swiped row. */}
      <Stack.Screen name="task/completed" options={{ fullScreenGestureEnabled: false }} />
    </Stack>
  );
}

export default function MemberLayout(): ReactNode {
  return (
    <MemberProvider>
      <MemberStack />
      <BadgeCelebration />
      <NotificationResponder />
    </MemberProvider>
  );
}
