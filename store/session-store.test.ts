import { buildJournalSession, buildTask } from '@/test/builders';
import { createErrorResponse } from '@/test/fakes/fake-server';
import { delayResults, stopWritesAfter } from '@/test/fault-injection';
import { getKeyringName, listRequests, listSecretNames, listSockets } from '@/test/phone-queries';
import { getRecoveryKey, signInOnNewPhone, signInToOtherAccount } from '@/test/sync-helpers';
import { advanceTime, createMemberPhone, createPhone, TestPhone } from '@/test/test-phone';

import { startAppStores } from './app-stores';
import { IS_REMINDER_SETUP_PENDING } from './session-store';

describe('stores that stop while the process keeps running', () => {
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

it('opens one account when a sign-in is submitted twice', async () => {
  const phone = createPhone();
  await phone.launchApp();

  await Promise.all([phone.signIn(), phone.signIn()]);

  expect(listSockets(phone).filter(({ close }) => close.mock.calls.length === 0)).toHaveLength(1);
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
