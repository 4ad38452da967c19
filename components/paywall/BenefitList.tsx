/** What Premium adds. */
import type { ReactNode } from 'react';

import { useIsPremium } from '@/components/hooks/use-member';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PREMIUM_BENEFITS } from '@/constants/strings/paywall';

export function BenefitList(): ReactNode {
  const isPremium = useIsPremium();
  return (
    <ListCard>
      {PREMIUM_BENEFITS.map(({ icon, tone, title }) => (
        <ListRow
          key={title}
          leading={<IconTile icon={icon} tone={tone} size={38} />}
          title={title}
          trailing={isPremium && <Icon name="checkmark-circle" size={22} color="success" />}
        />
      ))}
    </ListCard>
  );
}
