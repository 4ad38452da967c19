/** A card of short statements, each with an icon. */
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/components/ui/theme';

interface PointListProps {
  points: readonly { icon: IconName; title: string; text: string }[];
  tone: Tone;
}

export function PointList({ points, tone }: PointListProps): ReactNode {
  return (
    <ListCard>
      {points.map(({ icon, title, text }) => (
        <ListRow key={title} leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={text} />
      ))}
    </ListCard>
  );
}
