/** Hooks for the state of this phone's encryption keys. */
import { useStore } from 'zustand';

import { useLocalSetting, useMember, useRecords } from '@/components/hooks/use-member';
import { hasLockedRecords } from '@/lib/records/locked-records';
import { SAVED_KEY_IDS } from '@/store/key-recovery';

/** True once the member has saved a copy of every key on this phone. */
export function useAreKeysSaved(): boolean {
  const { keyring } = useMember();
  const [savedKeyIds] = useLocalSetting(SAVED_KEY_IDS);
  return keyring.listKeys().every(({ id }) => savedKeyIds.includes(id));
}

/** True if this phone lacks the account's key, or the key of any record. */
export function useIsKeyMissing(): boolean {
  const { keyring, profile } = useMember();
  const accountKeyId = useStore(profile.state, ({ keyId }) => keyId);
  const isAccountKeyMissing = accountKeyId !== null && keyring.findKey(accountKeyId) === undefined;
  return useRecords(hasLockedRecords) || isAccountKeyMissing;
}
