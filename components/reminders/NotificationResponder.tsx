/** Handles a tap or an action on any notification, including the one that launched the app. */
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useMember } from '@/components/hooks/use-member';
import { runNotificationAction } from '@/store/reminder-actions';

export function NotificationResponder(): ReactNode {
  const member = useMember();
  useEffect(
    () =>
      member.services.notifier.subscribeToResponses((response) => {
        // The response can arrive before the resume event, and the screen must open on the current day.
        member.device.refreshTime();
        void runNotificationAction(member, response);
        if (response.action !== 'snooze') router.navigate(response.notification.route);
      }),
    [member],
  );
  return null;
}
