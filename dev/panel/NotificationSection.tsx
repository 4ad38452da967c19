/** Lists the scheduled notifications. With the recording fake, it also responds to one and sets the permission. */

import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/tokens';
import type { DemoControls } from '@/dev/demo-controls';
import { RecordingNotifier } from '@/dev/fakes/recording-notifier';
import type { LocalNotification, NotificationPermission, Notifier } from '@/lib/services/notifier';

const POLL_INTERVAL_MS = 500;
const COLLAPSED_ROW_COUNT = 3;
const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
] as const;

interface NotifierSnapshot {
  permission: NotificationPermission;
  notifications: LocalNotification[];
}

/** Polls, because the real notifier reports no changes to its schedule. */
function useNotifierSnapshot(notifier: Notifier): NotifierSnapshot {
  const [snapshot, setSnapshot] = useState<NotifierSnapshot>({
    permission: 'undetermined',
    notifications: [],
  });
  useEffect(() => {
    async function readSnapshot(): Promise<void> {
      const permission = await notifier.getPermission();
      const notifications = await notifier.listScheduledNotifications();
      setSnapshot({
        permission,
        notifications: notifications.sort((left, right) => left.fireAt - right.fireAt),
      });
    }
    void readSnapshot();
    const timer = setInterval(readSnapshot, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifier]);
  return snapshot;
}

function NotificationRow({
  notification,
  notifier,
}: {
  notification: LocalNotification;
  notifier: Notifier;
}): ReactNode {
  const { title, body, fireAt, category } = notification;
  const time = new Date(fireAt).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
  return (
    <View>
      <ListRow title={title} subtitle={`${time} · ${body}`} />
      {notifier instanceof RecordingNotifier && (
        <ChipGroup style={styles.actions}>
          <Chip label="Tap" onPress={() => notifier.simulateResponse({ action: 'open', notification })} />
          {category === 'doneOrSnooze' && (
            <Chip label="Done" onPress={() => notifier.simulateResponse({ action: 'done', notification })} />
          )}
          {category && (
            <Chip
              label="Snooze"
              onPress={() => notifier.simulateResponse({ action: 'snooze', notification })}
            />
          )}
        </ChipGroup>
      )}
    </View>
  );
}

export function NotificationSection({ controls }: { controls: DemoControls }): ReactNode {
  const { notifier } = controls.services;
  const { permission, notifications } = useNotifierSnapshot(notifier);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownNotifications = isExpanded ? notifications : notifications.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader title="Notifications" />
      {notifier instanceof RecordingNotifier && (
        <SegmentedControl
          label="Notification permission"
          options={PERMISSION_OPTIONS}
          value={permission}
          onChange={(selectedPermission) => notifier.setPermission(selectedPermission)}
        />
      )}
      <ListCard>
        {notifications.length === 0 && <ListRow title="Nothing is scheduled" />}
        {shownNotifications.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} notifier={notifier} />
        ))}
        {shownNotifications.length < notifications.length && (
          <ListRow title={`Show all ${notifications.length}`} onPress={() => setIsExpanded(true)} />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: SPACING.md } });
