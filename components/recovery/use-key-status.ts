/** Whether the member has saved this phone's keys, and whether the phone has the account's key. */
import { useStore } from 'zustand';

import { useLocalSetting, useMember } from '@/components/hooks/use-member';
import { SAVED_KEY_IDS } from '@/store/key-recovery';

export function useKeyStatus(): { areKeysSaved: boolean; hasAccountKey: boolean } {
  const { keyring, profile } = useMember();
  const [savedKeyIds] = useLocalSetting(SAVED_KEY_IDS);
  const accountKeyId = useStore(profile.state, ({ keyId }) => keyId);
  return {
    areKeysSaved: keyring.listKeys().every(({ id }) => savedKeyIds.includes(id)),
    hasAccountKey: accountKeyId === null || keyring.findKey(accountKeyId) !== undefined,
  };
}
