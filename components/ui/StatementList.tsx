/** A card of short statements, each with an icon. */
import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import type { Tone } from './theme';

interface StatementListProps {
  statements: readonly { icon: IconName; tone?: Tone; title: string; text: string }[];
  /** Applies to each statement that has no `tone` of its own. */
  tone?: Tone;
}

export function StatementList({ statements, tone: defaultTone }: StatementListProps): ReactNode {
  return (
    <ListCard>
      {statements.map(({ icon, tone = defaultTone, title, text }) => (
        <ListRow key={title} leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={text} />
      ))}
    </ListCard>
  );
}
