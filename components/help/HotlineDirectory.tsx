/** The region's emergency numbers and hotlines. It needs no navigator and no account. */
import type { PropsWithChildren, ReactNode } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { HELP_STRINGS } from '@/constants/strings/help';
import { listSupportLines } from '@/lib/help/hotlines';

import { EmergencyCard } from './EmergencyCard';
import { HotlineCard } from './HotlineCard';
import { RegionPicker } from './RegionPicker';
import { UnlistedRegionAdvice } from './UnlistedRegionAdvice';
import { useHotlineRegion } from './use-hotline-region';

/** `children` go between the emergency numbers and the hotlines. */
export function HotlineDirectory({ children }: PropsWithChildren): ReactNode {
  const region = useHotlineRegion();
  return (
    <>
      <EmergencyCard region={region} />
      {children}
      <SectionHeader title={HELP_STRINGS.desk.hotlines} trailing={<RegionPicker />} />
      {region ? (
        listSupportLines(region).map((hotline) => <HotlineCard key={hotline.id} hotline={hotline} />)
      ) : (
        <UnlistedRegionAdvice />
      )}
    </>
  );
}
