/** Finishes the running timer by moving the app's clock to the end of its phase. */

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSessionState } from '@/components/hooks/use-app-stores';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { DemoControls } from '@/dev/demo-controls';
import { getRemainingMs } from '@/lib/focus/timer';
import { FOCUS_TIMER } from '@/store/focus-store';
import type { Member } from '@/store/member';

function FinishTimerRow({ controls, member }: { controls: DemoControls; member: Member }): ReactNode {
  const { localSettings, services } = member;
  const timer = useStore(localSettings.state, () => localSettings.getValue(FOCUS_TIMER));
  if (timer.status !== 'running')
    return <ListRow title="Timer" subtitle="Start one on Focus, then finish it here" />;
  return (
    <ListRow
      title="Finish the running timer"
      subtitle="Moves the phone clock to the end of this phase"
      onPress={() => controls.moveClock(getRemainingMs(timer, services.clock.getTime()))}
    />
  );
}

export function TimerSection({ controls }: { controls: DemoControls }): ReactNode {
  const session = useSessionState();
  if (session.status !== 'ready') return null;
  return (
    <ListCard>
      <FinishTimerRow controls={controls} member={session.member} />
    </ListCard>
  );
}
