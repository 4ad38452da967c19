/** Says why reminders cannot fire on this phone and offers the fix. Renders nothing when they can. */
import { type ReactNode, useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { useMember, useRecords } from '@/components/hooks/use-member';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import { hasReminders } from '@/lib/reminders/reminder-plan';

function useNoticeContent(): Omit<NoticeProps, 'icon'> | null {
  const { reminders, services } = useMember();
  const permission = useStore(reminders.state, (state) => state.permission);
  const hasScheduleError = useStore(reminders.state, (state) => state.hasScheduleError);
  const isPermissionNeeded = useRecords(hasReminders);

  useEffect(() => {
    void reminders.refreshPermission();
  }, [reminders]);

  if (permission === 'denied') {
    const { action: label, ...text } = REMINDER_STRINGS.permissionDenied;
    return { ...text, action: { label, onPress: () => services.notifier.openNotificationSettings() } };
  }
  // Reminders that were switched on elsewhere arrive by sync, without a prompt on this phone.
  if (permission === 'undetermined' && isPermissionNeeded) {
    const { action: label, ...text } = REMINDER_STRINGS.permissionUndetermined;
    return { ...text, action: { label, onPress: () => services.notifier.requestPermission() } };
  }
  if (hasScheduleError) {
    const action = { label: COMMON_STRINGS.tryAgain, onPress: reminders.reconcileReminders };
    return { ...REMINDER_STRINGS.scheduleError, action };
  }
  return null;
}

export function NotificationPermissionNotice({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const content = useNoticeContent();
  if (!content) return null;
  return (
    <View style={style}>
      <Notice {...content} icon="notifications-off-outline" />
    </View>
  );
}
