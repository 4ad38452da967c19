/** What happens to a chat message. */
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';

export function ConsentPoints(): ReactNode {
  return (
    <ListCard>
      {JOURNAL_STRINGS.consent.points.map(({ icon, tone, title, text }) => (
        <ListRow key={title} leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={text} />
      ))}
    </ListCard>
  );
}
