/** Every storage key starts with `v1/<userId>/<keyId>/`: the format version and the scope. */
import type { Services } from '@/lib/services';

const FORMAT_VERSION = 'v1';

export type StorageServices = Pick<Services, 'recordStorage' | 'settingsStorage'>;

export interface StorageScope {
  userId: string;
  keyId: string;
}

export function getUserPrefix(userId: string): string {
  return `${FORMAT_VERSION}/${userId}/`;
}

export function getScopePrefix({ userId, keyId }: StorageScope): string {
  return `${getUserPrefix(userId)}${keyId}/`;
}

export async function listStorageScopes({
  recordStorage,
  settingsStorage,
}: StorageServices): Promise<StorageScope[]> {
  const scopes = new Map<string, StorageScope>();
  for (const key of [...(await settingsStorage.getAllKeys()), ...(await recordStorage.getAllKeys())]) {
    const [version, userId, keyId] = key.split('/');
    if (version === FORMAT_VERSION && userId && keyId) scopes.set(`${userId}/${keyId}`, { userId, keyId });
  }
  return [...scopes.values()];
}

/** Returns the ids of the keys that `userId`'s stored data is encrypted with. */
export async function listStoredKeyIds(services: StorageServices, userId: string): Promise<string[]> {
  const scopes = await listStorageScopes(services);
  return scopes.filter((scope) => scope.userId === userId).map(({ keyId }) => keyId);
}

export async function eraseStoredData(
  { recordStorage, settingsStorage }: StorageServices,
  prefix: string,
): Promise<void> {
  for (const storage of [recordStorage, settingsStorage]) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    if (keys.length > 0) await storage.multiRemove(keys);
  }
}
