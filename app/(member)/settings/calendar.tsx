/** Connects and disconnects the calendar. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { StatementList } from '@/components/ui/StatementList';
import { CALENDAR_STATEMENTS, CALENDAR_STRINGS as STRINGS } from '@/constants/strings/calendar';
import type { CalendarStatus } from '@/store/calendar-store';

const STATUS_NOTICES: Record<CalendarStatus, NoticeProps | null> = {
  unavailable: {
    icon: 'hourglass-outline',
    tone: 'primary',
    title: STRINGS.statusLabels.unavailable,
    message: STRINGS.comingSoonMessage,
  },
  unlinked: null,
  connected: {
    icon: 'checkmark-circle',
    tone: 'success',
    title: STRINGS.statusLabels.connected,
    message: STRINGS.connectedMessage,
  },
  denied: {
    icon: 'unlink-outline',
    tone: 'neutral',
    title: STRINGS.statusLabels.denied,
    message: STRINGS.deniedMessage,
  },
  expired: { icon: 'refresh-outline', title: STRINGS.expiredTitle, message: STRINGS.expiredMessage },
};
const CONNECT_ERROR_NOTICE: NoticeProps = {
  icon: 'cloud-offline-outline',
  title: STRINGS.connectErrorTitle,
  message: STRINGS.connectErrorMessage,
};

export default function CalendarSettingsScreen(): ReactNode {
  const { calendar } = useMember();
  const status = useStore(calendar.state, (state) => state.status);
  const isOnline = useDeviceState((state) => state.isOnline);
  const connection = useAsyncAction(calendar.connectCalendar);
  const notice = connection.error ? CONNECT_ERROR_NOTICE : STATUS_NOTICES[status];
  const canConnect = status !== 'connected';
  const canDisconnect = status === 'connected' || status === 'expired';

  const footer = (
    <>
      {canConnect && !isOnline && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {STRINGS.offlineHint}
        </AppText>
      )}
      {canConnect && (
        <Button
          label={status === 'expired' ? STRINGS.reconnect : STRINGS.connect}
          disabled={!isOnline}
          isBusy={connection.isRunning}
          onPress={connection.run}
        />
      )}
      {canDisconnect && (
        <Button label={STRINGS.disconnect} variant="tonal" onPress={calendar.disconnectCalendar} />
      )}
    </>
  );

  return (
    <Screen header={<TopBar title={STRINGS.title} />} footer={status !== 'unavailable' && footer}>
      {notice && <Notice {...notice} />}
      <PageIntro icon="calendar-outline" title={STRINGS.introTitle}>
        {STRINGS.introMessage}
      </PageIntro>
      <StatementList statements={CALENDAR_STATEMENTS} tone="success" />
    </Screen>
  );
}
