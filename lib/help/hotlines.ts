/** The bundled hotline list, by region. */
import directory from '@/content/hotlines.json';

/** ISO 3166's user-assigned code for an unknown region. */
export const UNLISTED_REGION_CODE = 'ZZ';

export interface SmsContact {
  number: string;
  /** The word that starts a conversation, if the service has one. */
  keyword: string | null;
}

export interface Hotline {
  id: string;
  /** A `child` line is a general helpline that takes calls from under-13s. A `youth` line may not be. */
  kind: 'emergency' | 'crisis' | 'youth' | 'child';
  name: string;
  phone: string | null;
  sms: SmsContact | null;
  /** Null when no source confirms the hours. */
  hours: '24/7' | null;
  audience: string;
  note: string | null;
}

export interface HotlineRegion {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  hotlines: readonly Hotline[];
}

export const HOTLINE_REGIONS = directory.regions as readonly HotlineRegion[];

/** There is no default region, because another country's number may not connect. */
export function findRegion(regionCode: string | null): HotlineRegion | undefined {
  return HOTLINE_REGIONS.find(({ code }) => code === regionCode);
}

export function listEmergencyLines({ hotlines }: HotlineRegion): Hotline[] {
  return hotlines.filter(({ kind }) => kind === 'emergency');
}

export function listSupportLines({ hotlines }: HotlineRegion): Hotline[] {
  return hotlines.filter(({ kind }) => kind !== 'emergency');
}

export function findMainCrisisLine({ hotlines }: HotlineRegion): Hotline | undefined {
  return hotlines.find(({ kind }) => kind === 'crisis');
}

export function findChildHelpline(region: HotlineRegion): Hotline | undefined {
  return region.hotlines.find(({ kind }) => kind === 'child') ?? findMainCrisisLine(region);
}
