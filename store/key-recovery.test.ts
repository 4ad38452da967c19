import { buildMoodEntry } from '@/test/builders';
import { stopWritesAfter } from '@/test/fault-injection';
import { getKeyringName, listPhoneRecords } from '@/test/phone-queries';
import { addPhoneWithoutKey, getRecoveryKey, syncPhones } from '@/test/sync-helpers';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { unlockWithRecoveryKey } from './key-recovery';

const ENTRY = buildMoodEntry({ note: 'Private' });

describe('a first phone that pulls a record under a second phone’s new key', () => {
  async function createPhones() {
    const firstPhone = await createMemberPhone();
    const secondPhone = await addPhoneWithoutKey(firstPhone);
    await secondPhone.member.saveRecords(() => [ENTRY]);
    await syncPhones(secondPhone, firstPhone);
    return { firstPhone, secondPhone };
  }

  it('opens it with the second phone’s key', async () => {
    const { firstPhone, secondPhone } = await createPhones();

    await unlockWithRecoveryKey(firstPhone.member, getRecoveryKey(secondPhone));

    expect(listPhoneRecords(firstPhone, 'moodEntry')).toMatchObject([ENTRY]);
  });

  it('does not report an unlock for its own key', async () => {
    const { firstPhone } = await createPhones();

    expect(await unlockWithRecoveryKey(firstPhone.member, getRecoveryKey(firstPhone))).toBe('alreadyAdded');
  });
});

it('writes under the account’s key after an unlock, so the first phone reads the entry', async () => {
  const firstPhone = await createMemberPhone();
  const secondPhone = await addPhoneWithoutKey(firstPhone);
  await unlockWithRecoveryKey(secondPhone.member, getRecoveryKey(firstPhone));

  await secondPhone.member.saveRecords(() => [ENTRY]);
  await syncPhones(secondPhone, firstPhone);

  expect(listPhoneRecords(firstPhone, 'moodEntry')).toMatchObject([ENTRY]);
});

it.each([1, 2])('finishes an unlock at the launch after a kill at write %i', async (writeCount) => {
  const firstPhone = await createMemberPhone({ records: [ENTRY] });
  const phone = await addPhoneWithoutKey(firstPhone);
  const allowWrites = stopWritesAfter(phone, writeCount);
  unlockWithRecoveryKey(phone.member, getRecoveryKey(firstPhone));
  await advanceTime(0);

  allowWrites();
  await phone.launchApp();

  expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject([ENTRY]);
});

it('opens a page that was decoded before the unlock and stored after it', async () => {
  const firstPhone = await createMemberPhone();
  const phone = await addPhoneWithoutKey(firstPhone);
  await firstPhone.member.saveRecords(() => [ENTRY]);
  await syncPhones(firstPhone);
  const { repository } = phone.member;
  jest.spyOn(repository, 'applyServerRecords').mockImplementationOnce(async (...applyArguments) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return repository.applyServerRecords(...applyArguments);
  });
  phone.member.sync.syncRecords();
  await advanceTime(0);

  unlockWithRecoveryKey(phone.member, getRecoveryKey(firstPhone));
  await advanceTime();

  expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject([ENTRY]);
});

it('accepts the account’s key on a phone that has lost the other key of its stored data', async () => {
  const firstPhone = await createMemberPhone({ records: [ENTRY] });
  const phone = await addPhoneWithoutKey(firstPhone);
  phone.services.secretStorage.values.delete(getKeyringName(phone));
  await phone.launchApp();

  await phone.stores.session.submitRecoveryKey(getRecoveryKey(firstPhone));
  await advanceTime();

  expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject([ENTRY]);
});

it('brings back the drafts that were stored under a lost key', async () => {
  const draftSetting = { name: 'draft', defaultValue: '' };
  const phone = await createMemberPhone();
  const recoveryKey = getRecoveryKey(phone);
  await phone.member.localSettings.setValue(draftSetting, 'Half a thought');
  phone.services.secretStorage.values.delete(getKeyringName(phone));
  await phone.launchApp();
  await phone.stores.session.continueWithoutKey();
  await advanceTime();

  await unlockWithRecoveryKey(phone.member, recoveryKey);

  expect(phone.member.localSettings.getValue(draftSetting)).toBe('Half a thought');
});
