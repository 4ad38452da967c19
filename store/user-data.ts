/** Erases and repairs what one user has stored on this phone. Their account must be closed. */
import { deleteKeyring, loadKeyring, repairKeyring } from '@/lib/keys/keyring';
import type { Services } from '@/lib/services';
import { deleteCredentials, type ErasureReason, writeCredentials } from '@/lib/storage/credentials';
import { createUserStorage } from '@/lib/storage/encrypted-storage';
import { RecordRepository } from '@/lib/storage/record-repository';
import { eraseStoredData, getUserPrefix } from '@/lib/storage/storage-scope';

export async function eraseUserData(
  services: Services,
  userId: string,
  reason: ErasureReason,
): Promise<void> {
  await eraseStoredData(services, getUserPrefix(userId));
  if (reason === 'accountDeletion') await deleteKeyring(services.secretStorage, userId);
}

/** Also removes the credentials and notifications, which belong to the signed-in user. */
export async function eraseSignedInUser(
  services: Services,
  userId: string,
  reason: ErasureReason,
): Promise<void> {
  const { notifier, secretStorage } = services;
  // A full disk can refuse this marker, and must not prevent the erasure.
  await writeCredentials(secretStorage, { userId, tokens: null, pendingErasure: reason }).catch(
    () => undefined,
  );
  await eraseUserData(services, userId, reason);
  await notifier.cancelAllNotifications();
  await deleteCredentials(secretStorage);
}

/** Quarantines each unreadable value, and overwrites none. */
export async function repairUserData(services: Services, userId: string): Promise<void> {
  await repairKeyring(services.secretStorage, userId);
  for (const key of (await loadKeyring(services, userId)).listKeys()) {
    await RecordRepository.repairStorage(createUserStorage(services, userId, key));
  }
}
