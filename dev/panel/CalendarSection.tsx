/** Chooses how the fake calendar answers. */

import { type ReactNode, useState } from 'react';

import { useSessionState } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { DemoControls } from '@/dev/demo-controls';
import type { CalendarScenario } from '@/dev/fakes/fake-calendar-source';

const SCENARIO_OPTIONS: { value: CalendarScenario; label: string }[] = [
  { value: 'events', label: 'Events' },
  { value: 'empty', label: 'Empty day' },
  { value: 'denied', label: 'Denied' },
  { value: 'expired', label: 'Expired' },
];

export function CalendarSection({ controls }: { controls: DemoControls }): ReactNode {
  const session = useSessionState();
  const [scenario, setScenario] = useState(controls.services.calendarSource.scenario);

  function selectScenario(selectedScenario: CalendarScenario): void {
    controls.services.calendarSource.setScenario(selectedScenario);
    setScenario(selectedScenario);
    if (session.status === 'ready') session.member.calendar.refreshEvents();
  }

  return (
    <>
      <SectionHeader
        title="Calendar"
        trailing={
          <AppText variant="caption" color="onSurfaceVariant">
            Connect it in Settings
          </AppText>
        }
      />
      <ChipGroup role="radiogroup" aria-label="Calendar">
        {SCENARIO_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === scenario}
            onPress={() => selectScenario(value)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
