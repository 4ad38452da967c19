/** The region whose hotlines are shown: the user's choice, or else the phone's locale. */
import { useStore } from 'zustand';

import { useAppStores, useDeviceState } from '@/components/hooks/use-app-stores';
import { findRegion, type HotlineRegion } from '@/lib/help/hotlines';

/** Returns undefined for a region that is not in the list. */
export function useHotlineRegion(): HotlineRegion | undefined {
  const { chosenRegionCode } = useStore(useAppStores().hotlines.state);
  const localeRegionCode = useDeviceState(({ locale }) => locale.regionCode);
  return findRegion(chosenRegionCode ?? localeRegionCode);
}
