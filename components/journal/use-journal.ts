/** Hooks for the journal's lazily loaded records and its message limit. */
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAppDate, useDeviceState } from '@/components/hooks/use-app-stores';
import { useIsPremium, useLocalSetting, useMember, useRecords } from '@/components/hooks/use-member';
import { getIsoMonth, listDatesEndingOn } from '@/lib/app-date';
import { findCrisisMessage, listSessionMessages } from '@/lib/journal/journal-sessions';
import { getRemainingMessageCount } from '@/lib/journal/message-limit';
import type { JournalMessage } from '@/lib/records/types';
import { refreshUsage, USAGE_REPORT } from '@/store/journal-usage';

/** Starts loading the records on first use. */
export function useIsJournalLoaded(): boolean {
  const { journal } = useMember();
  useEffect(() => {
    void journal.loadRecords();
  }, [journal]);
  return useStore(journal.state, ({ isLoaded }) => isLoaded);
}

export function useSessionMessages(sessionId: string | undefined): JournalMessage[] {
  const collection = useRecords(({ journalMessage }) => journalMessage);
  return useMemo(
    () => (sessionId ? listSessionMessages(collection, sessionId) : []),
    [collection, sessionId],
  );
}

/** True if a chat or note of today or yesterday, ended or not, contains crisis language. */
export function useHasRecentCrisisMessage(): boolean {
  const today = useAppDate();
  const sessions = useRecords(({ journalSession }) => journalSession);
  const messages = useRecords(({ journalMessage }) => journalMessage);
  return useMemo(
    () =>
      listDatesEndingOn(today, 2)
        .flatMap((date) =>
          [...(sessions.get(getIsoMonth(date))?.values() ?? [])].filter((session) => session.date === date),
        )
        .some(({ id }) => findCrisisMessage(listSessionMessages(messages, id))),
    [messages, sessions, today],
  );
}

/** Null on Premium. Asks the server whenever the screen comes into view, or the plan or time zone changes. */
export function useRemainingMessageCount(): number | null {
  const member = useMember();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const isConnected = useDeviceState(
    ({ isOnline, lifecycleState }) => isOnline && lifecycleState === 'active',
  );
  const timeZone = useStore(member.profile.state, ({ timezone }) => timezone);
  useEffect(() => {
    if (isFocused && isConnected && !isPremium) void refreshUsage(member);
  }, [member, isFocused, isConnected, isPremium, timeZone]);

  const [report] = useLocalSetting(USAGE_REPORT);
  const calendarDate = useDeviceState((state) => state.calendarDate);
  const collection = useRecords(({ journalMessage }) => journalMessage);
  return isPremium ? null : getRemainingMessageCount(report, collection, calendarDate);
}
