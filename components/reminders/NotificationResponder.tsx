/** Handles a tap or an action on any notification, including the one that launched the app. */
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useMember } from '@/components/hooks/use-member';
import { runNotificationAction } from '@/store/reminder-actions';

/** Returns to the tabs first. Navigating to a tab from above them would mount a second tab navigator. */
function openRoute(route: string): void {
  if (router.canDismiss()) router.dismissTo('/');
  router.navigate(route);
}

export function NotificationResponder(): ReactNode {
  const member = useMember();
  useEffect(
    () =>
      member.services.notifier.subscribeToResponses((response) => {
        // The response can arrive before the resume event, and the screen must open on the current day.
        member.device.refreshTime();
        void runNotificationAction(member, response);
        if (response.action !== 'snooze') openRoute(response.notification.route);
      }),
    [member],
  );
  return null;
}
