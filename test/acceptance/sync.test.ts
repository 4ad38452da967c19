import { listDatesEndingOn } from '@/lib/app-date';
import { DAY_MS, HOUR_MS } from '@/lib/durations';
import { isLockedRecord } from '@/lib/records/registry';
import { unlockWithRecoveryKey } from '@/store/key-recovery';
import { buildJournalMessage, buildJournalSession, buildMoodEntry, buildTask, TODAY } from '@/test/builders';
import { CappedStorage } from '@/test/fakes/capped-storage';
import { truncateStoredValue } from '@/test/fault-injection';
import { getPendingChangeCount, listPhoneRecords } from '@/test/phone-queries';
import {
  addPhoneWithKey,
  addPhoneWithoutKey,
  getRecoveryKey,
  saveUnsentRecords,
  syncPhones,
} from '@/test/sync-helpers';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

function createSkewedClock(skewMs) {
  return { getTime: () => new Date(Date.now() + skewMs) };
}

it('S1: a push whose response is lost is sent again and gives one record', async () => {
  const phone = await createMemberPhone();
  const handlePush = jest.fn().mockImplementationOnce(({ respondNormally }) => {
    respondNormally();
    throw new TypeError('Network request failed');
  });
  phone.server.routeOverrides['POST /sync'] = handlePush;

  await phone.member.saveRecords(() => [buildTask()]);
  await advanceTime(5000);

  expect(handlePush).toHaveBeenCalledTimes(2);
  expect(phone.server.listRecords('task')).toHaveLength(1);
  expect(getPendingChangeCount(phone)).toBe(0);
});

it('S3: a completion, a deletion and a 9-day-old offline task reach three phones', async () => {
  const [taskX, taskY, taskZ] = ['X', 'Y', 'Z'].map((title) => buildTask({ title }));
  const phoneA = await createMemberPhone({ records: [taskX, taskY] });
  const phoneB = await addPhoneWithKey(phoneA);
  await saveUnsentRecords(phoneB, [taskZ]);
  await phoneA.member.saveRecords(() => [
    { ...taskX, status: 'done' },
    { ...taskY, deleted: true },
  ]);
  await syncPhones(phoneA);
  jest.setSystemTime(Date.now() + 9 * DAY_MS);

  const phoneC = await addPhoneWithKey(phoneA);
  await phoneB.launchApp();
  await syncPhones(phoneB, phoneA, phoneC);

  for (const phone of [phoneA, phoneB, phoneC]) {
    expect(listPhoneRecords(phone, 'task')).toMatchObject([
      { title: 'X', status: 'done' },
      { title: 'Z', status: 'open' },
    ]);
  }
});

it('S3: a new phone pushes nothing', async () => {
  const firstPhone = await createMemberPhone({ records: [buildTask(), buildMoodEntry()] });
  await advanceTime();
  firstPhone.server.routeOverrides['POST /sync'] = jest.fn();

  await addPhoneWithKey(firstPhone);

  expect(firstPhone.server.routeOverrides['POST /sync']).not.toHaveBeenCalled();
});

it.each([
  ['the first phone is a year ahead', 365 * DAY_MS, 0],
  ['the second phone is also an hour slow', 365 * DAY_MS, -HOUR_MS],
  ['only the second phone is an hour slow', 0, -HOUR_MS],
])('S4: the later rename wins when %s', async (_, skewMsA, skewMsB) => {
  const task = buildTask();
  const phoneA = await createMemberPhone({ records: [task], services: { clock: createSkewedClock(0) } });
  const phoneB = await addPhoneWithKey(phoneA, { clock: createSkewedClock(skewMsB) });
  // The clock changes after the last pull, so the measured offset does not correct it.
  Object.assign(phoneA.services.clock, createSkewedClock(skewMsA));

  await phoneA.member.saveRecords(() => [{ ...task, title: 'From A' }]);
  await syncPhones(phoneA, phoneB);
  await phoneB.member.saveRecords(() => [{ ...task, title: 'From B' }]);
  await syncPhones(phoneB, phoneA);

  expect(listPhoneRecords(phoneA, 'task')).toMatchObject([{ title: 'From B' }]);
  expect(listPhoneRecords(phoneB, 'task')).toMatchObject([{ title: 'From B' }]);
});

describe('K1: a new phone without the key', () => {
  const entries = listDatesEndingOn(TODAY, 20).map((date) => buildMoodEntry({ date, note: `Note ${date}` }));

  it('holds 20 notes as locked', async () => {
    const phone = await addPhoneWithoutKey(await createMemberPhone({ records: entries }));

    expect(listPhoneRecords(phone, 'moodEntry').filter(isLockedRecord)).toHaveLength(20);
  });

  it('sends back the same ciphertexts when it uploads everything', async () => {
    const phone = await addPhoneWithoutKey(await createMemberPhone({ records: entries }));
    const handlePush = jest.fn();
    phone.server.routeOverrides['POST /sync'] = handlePush;

    await phone.member.repository.resetSync();
    await syncPhones(phone);

    const [{ body }] = handlePush.mock.lastCall;
    expect(body.records).toEqual(expect.arrayContaining(phone.server.listRecords('moodEntry')));
  });

  it('opens all 20 with the recovery key, and leaves the server unchanged', async () => {
    const firstPhone = await createMemberPhone({ records: entries });
    const serverRecords = firstPhone.server.listRecords('moodEntry');
    const phone = await addPhoneWithoutKey(firstPhone);

    await unlockWithRecoveryKey(phone.member, getRecoveryKey(firstPhone));
    await syncPhones(phone);

    expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject(entries);
    expect(phone.server.listRecords('moodEntry')).toEqual(serverRecords);
  });
});

describe('K2: stored data with empty secure storage', () => {
  async function createPhoneWithoutSecrets() {
    const phone = await createMemberPhone();
    const recoveryKey = getRecoveryKey(phone);
    await saveUnsentRecords(phone, [buildMoodEntry({ note: 'Unsent' })]);
    phone.services.secretStorage.values.clear();
    await phone.launchApp();
    return { phone, recoveryKey };
  }

  it('is not a new user', async () => {
    const { phone } = await createPhoneWithoutSecrets();

    expect(phone.session).toEqual({ status: 'signedOut', hasStoredData: true });
  });

  it('opens and sends the unsent entry after a sign-in and the recovery key', async () => {
    const { phone, recoveryKey } = await createPhoneWithoutSecrets();

    await phone.signIn();
    await phone.stores.session.submitRecoveryKey(recoveryKey);
    await advanceTime();

    expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject([{ content: { note: 'Unsent' } }]);
    expect(phone.server.listRecords('moodEntry')).toHaveLength(1);
  });

  it('opens and sends the unsent entry when the key comes later', async () => {
    const { phone, recoveryKey } = await createPhoneWithoutSecrets();
    await phone.signIn();
    await phone.stores.session.continueWithoutKey();
    await advanceTime();

    await unlockWithRecoveryKey(phone.member, recoveryKey);
    await advanceTime();

    expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject([{ content: { note: 'Unsent' } }]);
    expect(phone.server.listRecords('moodEntry')[0].ciphertext).toContain(phone.server.profile.keyId);
  });
});

describe.each([
  ['recordStorage', 'records/task/2027-01'],
  ['recordStorage', 'checkpoint'],
  ['settingsStorage', 'outbox/moodEntry'],
  ['settingsStorage', 'profile'],
])('K3: a truncated value in %s at %s', (storageName, namePart) => {
  async function createDamagedPhone() {
    const phone = await createMemberPhone({ records: [buildTask({ title: 'Synced' })] });
    await saveUnsentRecords(phone, [buildMoodEntry({ note: 'Unsent' })]);
    truncateStoredValue(phone.services[storageName], namePart);
    return phone;
  }

  it('is an error, and a retry writes nothing', async () => {
    const phone = await createDamagedPhone();
    const storedValues = phone.getStoredValues();

    await phone.launchApp();
    await phone.stores.session.retryFailedAction();
    await advanceTime();

    expect(phone.session).toEqual({ status: 'storageError', operation: 'read' });
    expect(phone.getStoredValues()).toEqual(storedValues);
  });

  it('is restored with synced and unsent records, and syncs no deletion', async () => {
    const phone = await createDamagedPhone();
    await phone.launchApp();

    await phone.stores.session.restoreFromServer();
    await advanceTime();

    expect(listPhoneRecords(phone, 'task')).toMatchObject([{ title: 'Synced' }]);
    expect(phone.server.listRecords('moodEntry')).toHaveLength(1);
    expect(phone.server.listRecords().filter(({ deleted }) => deleted)).toEqual([]);
  });
});

it('K3: a restore keeps the truncated value as it was', async () => {
  const phone = await createMemberPhone({ records: [buildTask()] });
  const truncatedValue = truncateStoredValue(phone.services.recordStorage, 'records/task');
  await phone.launchApp();

  await phone.stores.session.restoreFromServer();
  await advanceTime();

  expect([...phone.getStoredValues().values()]).toContain(truncatedValue);
});

it('K4: three years of unsent daily journalling load after a restart, within AsyncStorage’s caps', async () => {
  const phone = await createMemberPhone({ services: { settingsStorage: new CappedStorage() } });
  const sessions = listDatesEndingOn(TODAY, 3 * 365).map((date) => buildJournalSession({ date }));
  const text = 'Today was a lot. '.repeat(20);
  const messages = sessions.flatMap((session) =>
    Array.from({ length: 20 }, () => buildJournalMessage(session, { text })),
  );
  await saveUnsentRecords(phone, [...sessions, ...messages]);
  phone.setOnline(false);

  await phone.launchApp();
  await phone.member.repository.loadRecordTypes(['journalSession', 'journalMessage']);

  expect(listPhoneRecords(phone, 'journalSession').length).toBe(sessions.length);
  expect(listPhoneRecords(phone, 'journalMessage').length).toBe(messages.length);
});
