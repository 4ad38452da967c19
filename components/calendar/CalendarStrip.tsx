/** The calendar's section of Today. It is hidden while the calendar is not connected. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useMember } from '@/components/hooks/use-member';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { CALENDAR_STRINGS } from '@/constants/strings/calendar';

import { DaySchedule } from './DaySchedule';

export function CalendarStrip(): ReactNode {
  const status = useStore(useMember().calendar.state, (state) => state.status);
  switch (status) {
    case 'connected':
      return <DaySchedule />;
    case 'unavailable':
      return <Tag icon="calendar-outline" tone="neutral" label={CALENDAR_STRINGS.strip.comingSoon} />;
    case 'expired':
      return (
        <Notice
          icon="calendar-outline"
          tone="primary"
          title={CALENDAR_STRINGS.expiredTitle}
          message={CALENDAR_STRINGS.expiredMessage}
          action={{ label: CALENDAR_STRINGS.reconnect, onPress: () => router.navigate('/settings/calendar') }}
        />
      );
    case 'unlinked':
    case 'denied':
      return null;
  }
}
