/** Moves the app's clock and cuts its connection. */

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDeviceState } from '@/components/hooks/use-app-stores';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import type { DemoControls } from '@/dev/demo-controls';
import { demoState } from '@/dev/demo-state';
import { DAY_MS, HOUR_MS } from '@/lib/durations';

export function DeviceSection({ controls }: { controls: DemoControls }): ReactNode {
  const now = useDeviceState((state) => state.now);
  const isOffline = useStore(demoState, (state) => state.isOffline);
  return (
    <>
      <ListCard>
        <ListRow
          title="Offline"
          trailing={<Toggle label="Offline" isOn={isOffline} onChange={controls.setOffline} />}
        />
        <ListRow
          title="Phone clock"
          subtitle={now.toLocaleString(undefined, { dateStyle: 'full', timeStyle: 'short' })}
        />
      </ListCard>
      <ChipGroup>
        <Chip label="+1 hour" onPress={() => controls.moveClock(HOUR_MS)} />
        <Chip label="+1 day" onPress={() => controls.moveClock(DAY_MS)} />
        <Chip label="+1 week" onPress={() => controls.moveClock(7 * DAY_MS)} />
        <Chip label="Real time" onPress={controls.resetClock} />
      </ChipGroup>
    </>
  );
}
