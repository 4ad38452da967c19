import { buildMoodEntry, buildTask } from '@/test/builders';
import { listPhoneRecords, listSecretNames } from '@/test/phone-queries';
import { signInToOtherAccount } from '@/test/sync-helpers';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { findPreviousAccount } from './previous-account';

describe('an expired sign-in', () => {
  async function createExpiredPhone() {
    const phone = await createMemberPhone({ records: [buildMoodEntry({ note: 'Synced' })] });
    phone.server.revokeTokens();
    await phone.member.saveRecords(() => [buildTask({ title: 'Unsent' })]);
    await advanceTime();
    return phone;
  }

  it('is still shown after an offline restart', async () => {
    const phone = await createExpiredPhone();
    phone.setOnline(false);

    await phone.launchApp();

    expect(phone.member.sync.state.getState().status).toBe('signInExpired');
  });

  it('keeps the records readable after an offline restart', async () => {
    const phone = await createExpiredPhone();
    phone.setOnline(false);

    await phone.launchApp();

    expect(listPhoneRecords(phone, 'task')).toHaveLength(1);
  });

  it('is renewed without closing the account', async () => {
    const phone = await createExpiredPhone();
    const { member } = phone;

    await phone.signIn();

    expect(phone.member === member).toBe(true);
  });

  it('sends the outbox once it is renewed', async () => {
    const phone = await createExpiredPhone();

    await phone.signIn();

    expect(phone.server.listRecords('task')).toMatchObject([{ title: 'Unsent' }]);
  });

  it('stays renewed after a restart', async () => {
    const phone = await createExpiredPhone();
    await phone.signIn();

    await phone.launchApp();

    expect(phone.member.sync.state.getState().status).toBe('idle');
  });

  it('shows and sends nothing to another account', async () => {
    const phone = await createExpiredPhone();

    await signInToOtherAccount(phone);

    expect(listPhoneRecords(phone, 'task')).toEqual([]);
    expect(phone.server.listRecords()).toEqual([]);
  });

  it('offers no transfer to an account with another address', async () => {
    const phone = await createExpiredPhone();

    await signInToOtherAccount(phone);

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
