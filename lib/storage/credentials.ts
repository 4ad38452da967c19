/** The signed-in member's identity and tokens, in secure storage. */
import * as v from 'valibot';

import type { SecretStorage } from '@/lib/services/storage';

import { readSecretValue, writeSecretValue } from './secret-values';

const SECRET_NAME = 'credentials';

const CredentialsSchema = v.object({
  userId: v.string(),
  /** Null once the sign-in has expired. The member's data stays usable. */
  tokens: v.nullable(v.object({ accessToken: v.string(), refreshToken: v.string() })),
  /** Set while the user's data is being erased, so that the launch after a kill finishes the work. */
  pendingErasure: v.optional(v.picklist(['signOut', 'accountDeletion'])),
});

export type Credentials = v.InferOutput<typeof CredentialsSchema>;
export type ErasureReason = NonNullable<Credentials['pendingErasure']>;

export function readCredentials(secretStorage: SecretStorage): Promise<Credentials | null> {
  return readSecretValue(secretStorage, SECRET_NAME, CredentialsSchema);
}

export function writeCredentials(secretStorage: SecretStorage, credentials: Credentials): Promise<void> {
  return writeSecretValue(secretStorage, SECRET_NAME, credentials);
}

export function deleteCredentials(secretStorage: SecretStorage): Promise<void> {
  return secretStorage.deleteSecret(SECRET_NAME);
}
