/** The header of Focus, with the cycle count and today's minutes. */
import type { ReactNode } from 'react';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { TabHeader } from '@/components/navigation/TabHeader';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { summarizeDailyFocus } from '@/lib/focus/daily-focus';
import type { Timer } from '@/lib/focus/timer';

export function FocusHeader({ timer }: { timer: Timer }): ReactNode {
  const today = useAppDate();
  const sessions = useRecords(({ focusSession }) => focusSession);
  const { cycleNumber, focusedMinutes } = summarizeDailyFocus(sessions, today, timer.session?.id);
  return (
    <TabHeader
      title={FOCUS_STRINGS.title}
      subtitle={FOCUS_STRINGS.formatSubtitle(cycleNumber, focusedMinutes)}
    />
  );
}
