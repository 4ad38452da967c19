/** Says that the running timer cannot notify, and links to the system setting. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useMember } from '@/components/hooks/use-member';
import { Notice } from '@/components/ui/Notice';
import { FOCUS_STRINGS } from '@/constants/strings/focus';

const STRINGS = FOCUS_STRINGS.blockedNotifications;

export function BlockedNotificationsNotice(): ReactNode {
  const { focus, services } = useMember();
  const areNotificationsBlocked = useStore(focus.state, (state) => state.areNotificationsBlocked);
  if (!areNotificationsBlocked) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={STRINGS.title}
      message={STRINGS.message}
      action={{ label: STRINGS.action, onPress: () => services.notifier.openNotificationSettings() }}
    />
  );
}
