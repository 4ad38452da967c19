import { MAX_PRIVATE_NOTE_LENGTH } from '@/lib/journal/journal-text';
import { buildJournalMessage, buildJournalSession } from '@/test/builders';
import { createJournalPhone, sendMessage } from '@/test/journal-helpers';
import { listPhoneRecords } from '@/test/phone-queries';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { deleteJournalSession, NOTE_DRAFT, saveNote } from './journal-actions';

describe('deleting a session', () => {
  it('erases the session and its messages on the server', async () => {
    const phone = await createJournalPhone();
    await sendMessage(phone);
    await advanceTime();

    await deleteJournalSession(phone.member, listPhoneRecords(phone, 'journalSession')[0]);
    await advanceTime();

    const records = phone.server.listRecords().filter(({ type }) => type.startsWith('journal'));
    expect(records).toMatchObject(Array(3).fill({ deleted: true, ciphertext: null }));
  });

  it('also deletes an older message that another phone synced afterwards', async () => {
    const chat = buildJournalSession({ deleted: true });
    const phone = await createMemberPhone({ records: [chat] });
    await phone.member.repository.applyServerRecords([
      { ...buildJournalMessage(chat), updatedAt: chat.createdAt },
    ]);

    await phone.member.journal.loadRecords();

    expect(listPhoneRecords(phone, 'journalMessage')).toEqual([]);
  });
});

describe('saving a note', () => {
  async function createPhoneWithNoteDraft(text) {
    const phone = await createJournalPhone();
    await phone.member.localSettings.setValue(NOTE_DRAFT, text);
    return phone;
  }

  it('sends and stores no readable text', async () => {
    const phone = await createPhoneWithNoteDraft('A secret giraffe');

    await saveNote(phone.member);
    await advanceTime();

    expect(phone.server.listRecords('journalMessage')).toHaveLength(1);
    expect(JSON.stringify([phone.server.requests, [...phone.getStoredValues()]])).not.toContain('giraffe');
  });

  it('fits the largest note into one ciphertext', async () => {
    const phone = await createPhoneWithNoteDraft('\u0001'.repeat(MAX_PRIVATE_NOTE_LENGTH));

    await saveNote(phone.member);
    await advanceTime();

    expect(phone.server.listRecords('journalMessage')[0].ciphertext.length).toBeLessThanOrEqual(100_000);
  });

  it('keeps the draft when the note cannot be stored', async () => {
    const phone = await createPhoneWithNoteDraft('Hello');
    phone.services.recordStorage.isFull = true;

    await saveNote(phone.member);

    expect(phone.member.localSettings.getValue(NOTE_DRAFT)).toBe('Hello');
  });
});
