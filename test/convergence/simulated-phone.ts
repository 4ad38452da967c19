/** The real account, repository and sync client, on storage that can lose its process at any write. */
import { createAuthSession } from '@/lib/api/auth-session';
import { createMemberApi } from '@/lib/api/member-api';
import { loadKeyring } from '@/lib/keys/keyring';
import { RECORD_TYPES } from '@/lib/records/registry';
import { openAccount } from '@/store/account';
import { MemoryStorage } from '@/test/fakes/memory-storage';
import { nodeCipher } from '@/test/fakes/node-cipher';

function connectToProcess(storage, appProcess) {
  const guardWrite = (write) => async (entries) => {
    appProcess.remainingWriteCount -= 1;
    if (appProcess.remainingWriteCount < 0) throw new Error('The process was killed');
    await write(entries);
  };
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiSet: guardWrite((entries) => storage.multiSet(entries)),
    multiRemove: guardWrite((keys) => storage.multiRemove(keys)),
  };
}

export class SimulatedPhone {
  account;
  authSession;
  clockSkewMs = 0;
  isSyncing = false;
  private appProcess;
  private recordStorage = new MemoryStorage();
  private secretStorage = new MemoryStorage();
  private settingsStorage = new MemoryStorage();
  private userId;

  constructor({ baseUrl, network, tokens, userId }) {
    const fetch = async (request) => {
      if (this.isKilled()) throw new TypeError('The process was killed');
      return network.sendRequest(request);
    };
    this.authSession = createAuthSession({ baseUrl, fetch }, tokens);
    this.userId = userId;
  }

  async addKey(key) {
    const keyring = await loadKeyring({ cipher: nodeCipher, secretStorage: this.secretStorage }, this.userId);
    await keyring.addKey(key);
  }

  /** Opens the account from storage alone. */
  async launchApp() {
    this.appProcess = { remainingWriteCount: Infinity };
    const services = {
      cipher: nodeCipher,
      clock: { getTime: () => new Date(Date.now() + this.clockSkewMs) },
      haptics: { playSelection() {}, playSuccess() {} },
      recordStorage: connectToProcess(this.recordStorage, this.appProcess),
      secretStorage: this.secretStorage,
      settingsStorage: connectToProcess(this.settingsStorage, this.appProcess),
    };
    const { userId } = this;
    const identity = {
      userId,
      api: createMemberApi(this.authSession),
      keyring: await loadKeyring(services, userId),
      signInProfile: { id: userId },
    };
    this.account = await openAccount({ services, toasts: { showToast() {} } }, identity, () => {
      throw new Error('A stored value is unreadable');
    });
  }

  killAfterWrites(writeCount) {
    this.appProcess.remainingWriteCount = Math.min(writeCount, this.appProcess.remainingWriteCount);
  }

  isKilled() {
    return this.appProcess.remainingWriteCount < 0;
  }

  /** Includes deleted records. */
  listLoadedRecords(types = RECORD_TYPES) {
    const collections = this.account.repository.collections.getState();
    return types.flatMap((type) =>
      [...collections[type].values()].flatMap((partition) => [...partition.values()]),
    );
  }
}
