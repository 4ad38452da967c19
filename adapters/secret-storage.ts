/** `SecretStorage` on the iOS keychain and the Android keystore. */
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStorage } from '@/lib/services/storage';

/** A token refresh can finish just after the screen locks. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secretStorage: SecretStorage = {
  getSecret: (name) => getItemAsync(name, OPTIONS),
  setSecret: (name, value) => setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => deleteItemAsync(name, OPTIONS),
};
