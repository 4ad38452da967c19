/** Ways to find help in a region that the hotline list does not cover. */
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { HELP_STRINGS } from '@/constants/strings/help';

const STRINGS = HELP_STRINGS.unlistedRegion;

export function UnlistedRegionAdvice(): ReactNode {
  return (
    <ListCard>
      <ListRow {...STRINGS.intro} />
      <ListRow {...STRINGS.person} leading={<IconTile icon="people-outline" tone="support" />} />
      <ListRow {...STRINGS.doctor} leading={<IconTile icon="medkit-outline" tone="success" />} />
      <ListRow {...STRINGS.search} leading={<IconTile icon="search-outline" />} />
    </ListCard>
  );
}
