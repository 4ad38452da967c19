/** Signs in and syncs several phones. */
import { formatRecoveryKeys } from '@/lib/keys/recovery-key';

import { FakeServer } from './fakes/fake-server';
import { advanceTime, TestPhone } from './test-phone';

export function getRecoveryKey(phone) {
  return formatRecoveryKeys(phone.member.keyring.listKeys());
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

export async function signInToOtherAccount(phone, profile = { email: 'alex@example.com' }) {
  phone.server = new FakeServer(phone.server.clock, profile);
  await phone.signIn();
  await advanceTime();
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
