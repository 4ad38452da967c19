/** What Pebblestep is and is not. */
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { DISCLAIMER_POINTS } from '@/constants/strings/onboarding';

export function DisclaimerPoints(): ReactNode {
  return (
    <ListCard>
      {DISCLAIMER_POINTS.map(({ icon, tone, title, text }) => (
        <ListRow key={title} leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={text} />
      ))}
    </ListCard>
  );
}
