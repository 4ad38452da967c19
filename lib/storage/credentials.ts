/** The signed-in member's identity and tokens, in secure storage. */
import type { TokenPair } from '@/lib/api/types';
import type { SecretStorage } from '@/lib/services/storage';

const SECRET_NAME = 'credentials';

export interface Credentials {
  userId: string;
  /** Null once the sign-in has expired. The member's data stays usable. */
  tokens: TokenPair | null;
}

export async function readCredentials(secretStorage: SecretStorage): Promise<Credentials | null> {
  return JSON.parse((await secretStorage.getSecret(SECRET_NAME)) ?? 'null');
}

export function writeCredentials(secretStorage: SecretStorage, credentials: Credentials): Promise<void> {
  return secretStorage.setSecret(SECRET_NAME, JSON.stringify(credentials));
}

export function deleteCredentials(secretStorage: SecretStorage): Promise<void> {
  return secretStorage.deleteSecret(SECRET_NAME);
}
