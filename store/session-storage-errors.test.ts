import { buildJournalSession, buildTask } from '@/test/builders';
import { createErrorResponse } from '@/test/fakes/fake-server';
import { failSecretReads, truncateStoredValue } from '@/test/fault-injection';
import { getKeyringName, listPhoneRecords, listSecretNames } from '@/test/phone-queries';
import { getRecoveryKey, saveUnsentRecords, syncPhones } from '@/test/sync-helpers';
import { advanceTime, createMemberPhone, createPhone } from '@/test/test-phone';

describe('a full disk', () => {
  it.each(['secretStorage', 'settingsStorage', 'recordStorage'])(
    'in %s at sign-in is retried without a new code',
    async (storageName) => {
      const phone = createPhone();
      await phone.launchApp();
      phone.services[storageName].isFull = true;
      await phone.signIn();
      expect(phone.session).toEqual({ status: 'storageError', operation: 'write' });

      phone.services[storageName].isFull = false;
      await phone.stores.session.retryFailedAction();

      expect(phone.member.keyring.getPrimaryKey().id).toBe(phone.server.profile.keyId);
    },
  );

  it('does not stop a launch', async () => {
    const phone = await createMemberPhone({ records: [buildTask()] });
    for (const name of ['secretStorage', 'settingsStorage', 'recordStorage'])
      phone.services[name].isFull = true;

    await phone.launchApp();

    expect(listPhoneRecords(phone, 'task')).toHaveLength(1);
  });

  it('does not fail a request that refreshes the tokens', async () => {
    const phone = await createMemberPhone();
    phone.services.secretStorage.isFull = true;
    phone.server.routeOverrides['POST /sync'] = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(401, 'invalid_token'));

    await phone.member.saveRecords(() => [buildTask()]);
    await syncPhones(phone);

    expect(phone.server.listRecords('task')).toHaveLength(1);
  });
});

describe('secure storage', () => {
  it.each(['{"userId', '42', '{}'])('with the credentials %s asks for a sign-in', async (text) => {
    const phone = await createMemberPhone();
    phone.services.secretStorage.values.set('credentials', text);

    await phone.launchApp();

    expect(phone.session).toEqual({ status: 'signedOut', hasStoredData: true });
  });

  it.each(['["AAAA', '["AAAA"]', '{}'])(
    'with the keyring %s takes the recovery key, also offline',
    async (text) => {
      const phone = await createMemberPhone({ records: [buildTask()] });
      const recoveryKey = getRecoveryKey(phone);
      phone.services.secretStorage.values.set(getKeyringName(phone), text);
      phone.setOnline(false);
      await phone.launchApp();

      await phone.stores.session.submitRecoveryKey(recoveryKey);

      expect(listPhoneRecords(phone, 'task')).toHaveLength(1);
    },
  );

  it('that throws once is an error that a retry clears', async () => {
    const phone = await createMemberPhone();
    const failure = failSecretReads(phone, getKeyringName(phone));
    await phone.launchApp();
    expect(phone.session).toEqual({ status: 'storageError', operation: 'read' });

    failure.mockRestore();
    await phone.stores.session.retryFailedAction();

    expect(phone.session.status).toBe('ready');
  });

  it('that always throws for the credentials is restored by a sign-in', async () => {
    const phone = await createMemberPhone();
    failSecretReads(phone, 'credentials');
    await phone.launchApp();

    await phone.stores.session.restoreFromServer();

    expect(phone.session).toEqual({ status: 'signedOut', hasStoredData: true });
  });

  it('that always throws for the keyring is restored by the recovery key', async () => {
    const phone = await createMemberPhone();
    const recoveryKey = getRecoveryKey(phone);
    await saveUnsentRecords(phone, [buildTask()]);
    failSecretReads(phone, getKeyringName(phone));
    await phone.launchApp();

    await phone.stores.session.restoreFromServer();
    await phone.stores.session.submitRecoveryKey(recoveryKey);
    await phone.launchApp();

    expect(listPhoneRecords(phone, 'task')).toHaveLength(1);
  });

  it('that recovers after the member continued without the key gives the unsent records back', async () => {
    const phone = await createMemberPhone();
    await saveUnsentRecords(phone, [buildTask()]);
    const failure = failSecretReads(phone, getKeyringName(phone));
    await phone.launchApp();
    await phone.stores.session.restoreFromServer();
    await phone.stores.session.continueWithoutKey();

    failure.mockRestore();
    await phone.launchApp();

    expect(listPhoneRecords(phone, 'task')).toHaveLength(1);
  });

  it('that survived a reinstall keeps its key and loses its tokens', async () => {
    const phone = await createMemberPhone();
    phone.killApp();
    phone.services.recordStorage.values.clear();
    phone.services.settingsStorage.values.clear();

    await phone.launchApp();

    expect(phone.session.status).toBe('signedOut');
    expect(listSecretNames(phone)).toEqual([getKeyringName(phone)]);
  });
});

it('shows the storage error instead of overwriting a lazily loaded value that is unreadable', async () => {
  const phone = await createMemberPhone({ records: [buildJournalSession()] });
  await phone.launchApp();
  const truncatedValue = truncateStoredValue(phone.services.recordStorage, 'records/journalSession');

  await phone.member.saveRecords(() => [buildJournalSession()]);
  await advanceTime(0);

  expect(phone.session).toEqual({ status: 'storageError', operation: 'read' });
  expect([...phone.getStoredValues().values()]).toContain(truncatedValue);
});
