import { buildJournalSession, buildMoodEntry, buildTask } from '@/test/builders';
import { createErrorResponse, FakeServer } from '@/test/fakes/fake-server';
import {
  delayResults,
  getRecoveryKey,
  listPhoneRecords,
  listRequests,
  saveUnsentRecords,
  signInOnNewPhone,
  stopWritesAfter,
  syncPhones,
  truncateStoredValue,
} from '@/test/sync-helpers';
import { advanceTime, createMemberPhone, createPhone, TestPhone } from '@/test/test-phone';

import { startAppStores } from './app-stores';
import { findPreviousAccount } from './previous-account';
import { IS_REMINDER_SETUP_PENDING } from './session-store';

function listSecretNames(phone) {
  return [...phone.services.secretStorage.values.keys()];
}

function getKeyringName(phone) {
  return `keys.${phone.server.profile.id}`;
}

function failSecretReads(phone, failingName) {
  const { secretStorage } = phone.services;
  return jest.spyOn(secretStorage, 'getSecret').mockImplementation(async (name) => {
    if (name === failingName) throw new Error('Could not decrypt the value');
    return secretStorage.getItem(name);
  });
}

async function signInToOtherAccount(phone, profile = { email: 'alex@example.com' }) {
  phone.server = new FakeServer(phone.server.clock, profile);
  await phone.signIn();
  await advanceTime();
}

describe('stores that stop in a process that lives on', () => {
  it('expose no closed member', async () => {
    const phone = await createMemberPhone();

    phone.killApp();

    expect(phone.session).toEqual({ status: 'loading' });
  });

  it('expose no member that was still opening', async () => {
    const phone = await createMemberPhone();
    phone.stores.session.loadSession();

    phone.killApp();
    await advanceTime(0);

    expect(phone.session).toEqual({ status: 'loading' });
  });

  it('save again once they restart', async () => {
    const phone = await createMemberPhone();
    phone.killApp();

    startAppStores(phone.stores);
    await advanceTime(0);

    expect(await phone.member.saveRecords(() => [buildTask()])).toBe(true);
  });
});

describe('sign-out', () => {
  it('erases the records and tokens and keeps the key, also offline', async () => {
    const phone = await createMemberPhone({ records: [buildTask()] });
    phone.setOnline(false);

    await phone.stores.session.signOut();

    expect(phone.getStoredValues().size).toBe(0);
    expect(listSecretNames(phone)).toEqual([getKeyringName(phone)]);
  });

  it('revokes the tokens', async () => {
    const phone = await createMemberPhone();

    await phone.stores.session.signOut();
    await advanceTime();

    expect(listRequests(phone.server, 'POST /auth/logout')).toHaveLength(1);
  });

  it('works on a full disk', async () => {
    const phone = await createMemberPhone({ records: [buildTask()] });
    phone.services.secretStorage.isFull = true;

    await phone.stores.session.signOut();

    expect(phone.session).toEqual({ status: 'signedOut', hasStoredData: false });
  });

  it('stores nothing from a pull that was in flight', async () => {
    const phone = await createMemberPhone();
    phone.server.storeRecords([buildTask({ updatedAt: new Date().toISOString() })]);
    const releaseResponses = delayResults(phone.server, 'fetch');
    await phone.launchApp();

    await phone.stores.session.signOut();
    releaseResponses();
    await advanceTime();

    expect(phone.getStoredValues().size).toBe(0);
  });

  it('stores no tokens from a refresh that ends afterwards', async () => {
    const phone = await createMemberPhone();
    phone.server.routeOverrides['GET /me'] = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(401, 'invalid_token'));
    const releaseResponses = delayResults(phone.server, 'fetch');
    await phone.launchApp();

    await phone.stores.session.signOut();
    releaseResponses();
    await advanceTime();

    expect(listRequests(phone.server, 'POST /auth/refresh')).toHaveLength(1);
    expect(listSecretNames(phone)).not.toContain('credentials');
  });

  it('is not undone by an account that was still opening', async () => {
    const phone = await signInOnNewPhone(await createMemberPhone());

    await Promise.all([phone.stores.session.continueWithoutKey(), phone.stores.session.signOut()]);
    await advanceTime();

    expect(phone.session.status).toBe('signedOut');
    expect(phone.getStoredValues().size).toBe(0);
  });

  it.each([1, 2, 3])('is finished by the launch after a kill at write %i', async (writeCount) => {
    const phone = await createMemberPhone({ records: [buildTask()] });
    const allowWrites = stopWritesAfter(phone, writeCount);
    phone.stores.session.signOut();
    await advanceTime(0);

    allowWrites();
    await phone.launchApp();

    expect(phone.session).toEqual({ status: 'signedOut', hasStoredData: false });
    expect(listSecretNames(phone)).toEqual([getKeyringName(phone)]);
  });
});

describe('account deletion', () => {
  it.each([1, 2, 3, 4, 5])(
    'is finished by the launch after a kill at write %i, also offline',
    async (writeCount) => {
      const phone = await createMemberPhone({ records: [buildTask()] });
      const allowWrites = stopWritesAfter(phone, writeCount);
      phone.stores.session.deleteAccount();
      await advanceTime(0);

      allowWrites();
      phone.setOnline(false);
      await phone.launchApp();

      expect(phone.session).toEqual({ status: 'signedOut', hasStoredData: false });
      expect(listSecretNames(phone)).toEqual([]);
    },
  );

  it('erases nothing on a captive portal’s 200', async () => {
    const phone = await createMemberPhone({ records: [buildTask()] });
    phone.server.routeOverrides['DELETE /me'] = () => new Response('');

    await expect(phone.stores.session.deleteAccount()).rejects.toMatchObject({ code: 'unexpected_response' });

    expect(listSecretNames(phone)).toContain(getKeyringName(phone));
  });

  it('erases this phone when it happened on another', async () => {
    const phone = await createMemberPhone({ records: [buildTask()] });
    phone.server.isAccountDeleted = true;

    await phone.launchApp();
    await advanceTime();

    expect(phone.session).toEqual({ status: 'signedOut', hasStoredData: false });
    expect(listSecretNames(phone)).toEqual([]);
  });

  it('leaves the next user signed in when its 410 arrives late', async () => {
    const phone = await createMemberPhone();
    phone.server.isAccountDeleted = true;
    const releaseResponses = delayResults(phone.server, 'fetch');
    await phone.launchApp();
    await phone.stores.session.signOut();
    await signInToOtherAccount(phone);

    releaseResponses();
    await advanceTime();

    expect(phone.session.status).toBe('ready');
    expect(listSecretNames(phone).sort()).toEqual(['credentials', getKeyringName(phone)]);
  });
});

describe('an expired sign-in', () => {
  async function createExpiredPhone() {
    const phone = await createMemberPhone({ records: [buildMoodEntry({ note: 'Synced' })] });
    phone.server.revokeTokens();
    await phone.member.saveRecords(() => [buildTask({ title: 'Unsent' })]);
    await advanceTime();
    return phone;
  }

  it('is still shown after an offline restart, with the data usable', async () => {
    const phone = await createExpiredPhone();
    phone.setOnline(false);

    await phone.launchApp();

    expect(phone.member.sync.state.getState().status).toBe('signInExpired');
    expect(listPhoneRecords(phone, 'task')).toHaveLength(1);
  });

  it('is renewed without closing the account, and the outbox is sent', async () => {
    const phone = await createExpiredPhone();
    const { member } = phone;

    await phone.signIn();

    expect(phone.member === member).toBe(true);
    expect(phone.server.listRecords('task')).toMatchObject([{ title: 'Unsent' }]);
  });

  it('stays renewed after a restart', async () => {
    const phone = await createExpiredPhone();
    await phone.signIn();

    await phone.launchApp();

    expect(phone.member.sync.state.getState().status).toBe('idle');
  });

  it('shows and sends nothing to another account, and does not offer to', async () => {
    const phone = await createExpiredPhone();

    await signInToOtherAccount(phone);

    expect(listPhoneRecords(phone, 'task')).toEqual([]);
    expect(phone.server.listRecords()).toEqual([]);
    expect(await findPreviousAccount(phone.member)).toBeNull();
  });

  it('keeps its outbox while another account signs in and out', async () => {
    const phone = await createExpiredPhone();
    const { server } = phone;
    await signInToOtherAccount(phone);
    await phone.stores.session.signOut();

    phone.server = server;
    await phone.signIn();

    expect(server.listRecords('task')).toMatchObject([{ title: 'Unsent' }]);
  });

  describe('whose address now has a new user id', () => {
    async function createPhoneWithPreviousAccount() {
      const phone = await createExpiredPhone();
      const previousUserId = phone.server.profile.id;
      await signInToOtherAccount(phone, { email: phone.server.profile.email });
      return { phone, previousUserId, previousAccount: await findPreviousAccount(phone.member) };
    }

    it('sends nothing until the member chooses', async () => {
      const { phone } = await createPhoneWithPreviousAccount();

      expect(phone.server.listRecords()).toEqual([]);
    });

    it('can move its records into the new account, where a fresh download decrypts them', async () => {
      const { phone, previousAccount } = await createPhoneWithPreviousAccount();

      await previousAccount.transferData();
      await advanceTime();
      await phone.stores.session.signOut();
      await phone.signIn();

      expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject([{ content: { note: 'Synced' } }]);
      expect(listPhoneRecords(phone, 'task')).toMatchObject([{ title: 'Unsent' }]);
    });

    it('keeps its records when the move fails', async () => {
      const { phone, previousAccount } = await createPhoneWithPreviousAccount();
      phone.services.recordStorage.isFull = true;
      await expect(previousAccount.transferData()).rejects.toThrow('Cannot write');

      phone.services.recordStorage.isFull = false;
      await previousAccount.transferData();

      expect(listPhoneRecords(phone, 'task')).toMatchObject([{ title: 'Unsent' }]);
    });

    it('can be erased with its key', async () => {
      const { phone, previousAccount, previousUserId } = await createPhoneWithPreviousAccount();

      await previousAccount.eraseData();

      expect([...phone.getStoredValues().keys(), ...listSecretNames(phone)].join()).not.toContain(
        previousUserId,
      );
    });
  });
});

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

it('opens one account when a sign-in is submitted twice', async () => {
  const phone = createPhone();
  await phone.launchApp();

  await Promise.all([phone.signIn(), phone.signIn()]);

  const sockets = phone.services.transport.openWebSocket.mock.results.map(({ value }) => value);
  expect(sockets.filter(({ close }) => close.mock.calls.length === 0)).toHaveLength(1);
  expect(phone.member.keyring.listKeys()).toMatchObject([{ id: phone.server.profile.keyId }]);
});

it('accepts the recovery key of a phone that registered its key a moment earlier', async () => {
  const firstPhone = await createMemberPhone();
  const { server } = firstPhone;
  const phone = new TestPhone({ server });
  await phone.launchApp();
  await phone.stores.session.signIn(server.issueTokens(), { ...server.profile, keyId: null });
  expect(phone.session.status).toBe('keyRequired');

  expect(await phone.stores.session.submitRecoveryKey(getRecoveryKey(firstPhone))).toBeNull();
});

it('does not treat a restore on the day of sign-up as a new account', async () => {
  const phone = await createMemberPhone({ records: [buildJournalSession()] });

  await phone.stores.session.restoreFromServer();
  await advanceTime();

  expect(phone.member.localSettings.getValue(IS_REMINDER_SETUP_PENDING)).toBe(false);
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
