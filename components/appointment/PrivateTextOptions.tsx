/** The switches that add notes and the journal to the summary. */
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { APPOINTMENT_STRINGS } from '@/constants/strings/appointment';
import type { SummaryOptions } from '@/lib/appointment/summary';

const ROWS = [
  {
    field: 'includesNotes',
    icon: 'create-outline',
    title: APPOINTMENT_STRINGS.notes,
    hint: APPOINTMENT_STRINGS.notesHint,
  },
  {
    field: 'includesJournal',
    icon: 'chatbubble-ellipses-outline',
    title: APPOINTMENT_STRINGS.journal,
    hint: APPOINTMENT_STRINGS.journalHint,
  },
] as const;

interface PrivateTextOptionsProps {
  options: SummaryOptions;
  onChange(options: SummaryOptions): void;
}

export function PrivateTextOptions({ options, onChange }: PrivateTextOptionsProps): ReactNode {
  return (
    <>
      <SectionHeader title={APPOINTMENT_STRINGS.privateText} />
      <ListCard>
        {ROWS.map(({ field, icon, title, hint }) => (
          <ToggleRow
            key={field}
            icon={icon}
            title={title}
            subtitle={hint}
            isOn={options[field]}
            onChange={(isOn) => onChange({ ...options, [field]: isOn })}
          />
        ))}
      </ListCard>
    </>
  );
}
