/** Several phones on one account, and damage to their storage. */
import { formatRecoveryKeys } from '@/lib/keys/recovery-key';
import { listRecords } from '@/lib/records/collection';

import { advanceTime, TestPhone } from './test-phone';

export function getRecoveryKey(phone) {
  return formatRecoveryKeys(phone.member.keyring.listKeys());
}

export function listPhoneRecords(phone, type) {
  return listRecords(phone.member.repository.collections.getState()[type]);
}

export function getPendingChangeCount(phone) {
  return phone.member.repository.pendingChangeCount.getState();
}

export function listRequests(server, route) {
  return server.requests.filter((request) => request.route === route);
}

/** Returns a phone that has signed in to `firstPhone`'s account and is being asked for the key. */
export async function signInOnNewPhone(firstPhone, services = {}) {
  const phone = new TestPhone({ server: firstPhone.server, services });
  await phone.launchApp();
  await phone.signIn();
  return phone;
}

export async function addPhoneWithKey(firstPhone, services = {}) {
  const phone = await signInOnNewPhone(firstPhone, services);
  await phone.stores.session.submitRecoveryKey(getRecoveryKey(firstPhone));
  await advanceTime();
  return phone;
}

export async function addPhoneWithoutKey(firstPhone) {
  const phone = await signInOnNewPhone(firstPhone);
  await phone.stores.session.continueWithoutKey();
  await advanceTime();
  return phone;
}

export async function syncPhones(...phones) {
  for (const phone of phones) await phone.member.sync.syncRecords();
}

/** Saves `drafts` and kills the app before it can send them. */
export async function saveUnsentRecords(phone, drafts) {
  phone.setOnline(false);
  await phone.member.saveRecords(() => drafts);
  await advanceTime(0);
  phone.killApp();
  phone.setOnline(true);
}

/** Cuts short the stored value whose key contains `namePart`, and returns what is left of it. */
export function truncateStoredValue(storage, namePart) {
  const [key, value] = [...storage.values].find(([storedKey]) => storedKey.includes(namePart));
  storage.values.set(key, value.slice(0, -12));
  return storage.values.get(key);
}

/** Holds the result of each call of `object[methodName]` until the returned function is called. */
export function delayResults(object, methodName) {
  let resolveGate;
  const gate = new Promise((resolve) => (resolveGate = resolve));
  const method = object[methodName].bind(object);
  object[methodName] = async (...methodArguments) => {
    const result = await method(...methodArguments);
    await gate;
    return result;
  };
  return resolveGate;
}

/** Makes every write after the first `writeCount` hang, as in a killed app. Returns the undo function. */
export function stopWritesAfter(phone, writeCount) {
  const { recordStorage, secretStorage, settingsStorage } = phone.services;
  let remainingCount = writeCount;
  const spies = [recordStorage, secretStorage, settingsStorage].flatMap((storage) =>
    ['multiSet', 'multiRemove'].map((methodName) => {
      const write = storage[methodName].bind(storage);
      return jest.spyOn(storage, methodName).mockImplementation((entries) => {
        remainingCount -= 1;
        return remainingCount >= 0 ? write(entries) : new Promise(() => undefined);
      });
    }),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}
