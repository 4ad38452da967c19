/** Hooks for the signed-in member's data. They work only below `app/(member)`. */
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { isPremiumActive } from '@/lib/plan';
import { buildPreferenceDrafts, type Preferences, readPreferences } from '@/lib/preferences';
import type { Collections } from '@/lib/records/collection';
import type { LocalSetting } from '@/store/local-settings-store';
import type { Member } from '@/store/member';

import { useDeviceState } from './use-app-stores';

export const MemberContext = createContext<Member | null>(null);

export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember requires an enclosing MemberContext');
  return member;
}

/** `selector` must return a primitive, a stored object or a memoized result, never a new object. */
export function useRecords<Value>(selector: (collections: Collections) => Value): Value {
  return useStore(useMember().repository.collections, selector);
}

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => Promise<boolean>] {
  const { saveRecords } = useMember();
  const preferences = useRecords(({ preference }) => readPreferences(preference));
  return [preferences, (changes) => saveRecords(() => buildPreferenceDrafts(changes))];
}

/** Like `useState`, but the value is stored encrypted on this phone and survives a restart. */
export function useLocalSetting<Value>(setting: LocalSetting<Value>): [Value, (value: Value) => void] {
  const { localSettings } = useMember();
  const storedValue = useStore(localSettings.state, (values) => values[setting.name] as Value | undefined);
  return [
    storedValue === undefined ? setting.defaultValue : storedValue,
    (value) => void localSettings.setValue(setting, value),
  ];
}

export function useIsPremium(): boolean {
  const profile = useStore(useMember().profile.state);
  return useDeviceState(({ now }) => isPremiumActive(profile, now));
}
