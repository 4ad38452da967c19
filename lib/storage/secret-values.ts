/** JSON values in secure storage. */
import * as v from 'valibot';

import type { SecretStorage } from '@/lib/services/storage';

import { StorageReadError, StorageWriteError } from './storage-errors';

/** A value that does not match `schema` holds nothing to recover, so it reads as null. */
export async function readSecretValue<Value>(
  secretStorage: SecretStorage,
  name: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const text = await secretStorage.getSecret(name).catch((cause: unknown) => {
    throw new StorageReadError(`Cannot read the secret with name=${name}`, { cause });
  });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}

export function writeSecretValue(secretStorage: SecretStorage, name: string, value: unknown): Promise<void> {
  return secretStorage.setSecret(name, JSON.stringify(value)).catch((cause: unknown) => {
    throw new StorageWriteError(`Cannot write the secret with name=${name}`, { cause });
  });
}
