import { listSessionMessages } from '@/lib/journal/journal-sessions';
import { buildJournalMessage, buildJournalSession } from '@/test/builders';
import { createErrorResponse, JOURNAL_REPLY, JOURNAL_SUMMARY } from '@/test/fakes/fake-server';
import { delayResponse } from '@/test/fault-injection';
import { createJournalPhone, sendMessage } from '@/test/journal-helpers';
import { listPhoneRecords, listRequests } from '@/test/phone-queries';
import { advanceTime } from '@/test/test-phone';

import { CHAT_DRAFT, deleteJournalSession } from './journal-actions';

function getDraft(phone) {
  return phone.member.localSettings.getValue(CHAT_DRAFT);
}

function listRequestTexts(phone, route) {
  return listRequests(phone.server, route).map(({ body }) => body.messages.map(({ text }) => text));
}

describe('sending a message', () => {
  it('sends nothing without consent', async () => {
    const phone = await createJournalPhone({ hasJournalConsent: false });

    await sendMessage(phone);

    expect(listRequestTexts(phone, 'POST /journal/reply')).toEqual([]);
  });

  it('sends once for a double tap', async () => {
    const phone = await createJournalPhone();
    phone.member.journal.editDraft('Hello');

    await Promise.all([phone.member.journal.sendDraft(), phone.member.journal.sendDraft()]);

    expect(listRequestTexts(phone, 'POST /journal/reply')).toEqual([['Hello']]);
  });

  it('sends no text from an ended chat', async () => {
    const chat = buildJournalSession();
    const phone = await createJournalPhone({ records: [chat, buildJournalMessage(chat)] });

    await sendMessage(phone, 'Hello');

    expect(listRequestTexts(phone, 'POST /journal/reply')).toEqual([['Hello']]);
  });

  it('sends only the latest 20 messages', async () => {
    const phone = await createJournalPhone({ plan: 'premium' });

    for (let count = 1; count <= 12; count += 1) await sendMessage(phone, `Message ${count}`);

    const texts = listRequestTexts(phone, 'POST /journal/reply').at(-1);
    expect([texts.length, texts.at(-1)]).toEqual([20, 'Message 12']);
  });

  it.each([
    ['continues a chat across 04:00', '2027-01-15T04:10', 1],
    ['starts a new chat after 12 idle hours', '2027-01-15T16:00', 2],
  ])('%s', async (_, time, expectedSessionCount) => {
    const phone = await createJournalPhone({ now: '2027-01-15T03:50' });
    await sendMessage(phone);

    jest.setSystemTime(new Date(time));
    await sendMessage(phone);

    expect(listPhoneRecords(phone, 'journalSession')).toHaveLength(expectedSessionCount);
  });

  it('keeps the order of messages when the clock moves back', async () => {
    const phone = await createJournalPhone({ now: '2027-01-14T09:00' });
    await sendMessage(phone, 'First');

    jest.setSystemTime(new Date('2027-01-14T08:00'));
    await sendMessage(phone, 'Second');

    const [chat] = listPhoneRecords(phone, 'journalSession');
    const messages = listSessionMessages(
      phone.member.repository.collections.getState().journalMessage,
      chat.id,
    );
    expect(messages.map(({ content }) => content.text)).toEqual([
      'First',
      JOURNAL_REPLY,
      'Second',
      JOURNAL_REPLY,
    ]);
  });

  it('returns an unanswered message to the draft, before text typed since', async () => {
    const phone = await createJournalPhone();
    const deliverResponse = delayResponse(phone, 'POST /journal/reply', () =>
      createErrorResponse(503, 'language_model_unavailable'),
    );
    void sendMessage(phone, 'First');
    await advanceTime(0);
    phone.member.journal.editDraft('Second');

    await deliverResponse();

    expect(getDraft(phone)).toEqual({ text: 'First\n\nSecond', pendingMessage: null });
  });

  it('returns a message to the draft when the app is killed before its reply', async () => {
    const phone = await createJournalPhone();
    delayResponse(phone, 'POST /journal/reply');
    void sendMessage(phone, 'Hello');
    await advanceTime(0);

    await phone.launchApp();

    expect(getDraft(phone)).toEqual({ text: 'Hello', pendingMessage: null });
  });

  it('keeps the draft when the exchange cannot be stored', async () => {
    const phone = await createJournalPhone();
    phone.services.recordStorage.isFull = true;

    await sendMessage(phone, 'Hello');

    expect(getDraft(phone).text).toBe('Hello');
  });
});

describe('ending a chat', () => {
  it('stores the summary', async () => {
    const phone = await createJournalPhone();
    await sendMessage(phone);

    await phone.member.journal.endChat(listPhoneRecords(phone, 'journalSession')[0]);
    await advanceTime(0);

    expect(listPhoneRecords(phone, 'journalSession')).toMatchObject([
      { endedAt: expect.any(String), userMessageCount: 1, content: { summary: JOURNAL_SUMMARY } },
    ]);
  });

  it('summarises a long chat from the user’s own messages', async () => {
    const phone = await createJournalPhone({ plan: 'premium' });
    const texts = Array.from({ length: 12 }, (_, index) => `Message ${index}`);
    for (const text of texts) await sendMessage(phone, text);

    await phone.member.journal.summarizeChat(listPhoneRecords(phone, 'journalSession')[0]);

    expect(listRequestTexts(phone, 'POST /journal/summary')).toEqual([texts]);
  });

  it('does not restore a chat that was deleted before its summary arrived', async () => {
    const phone = await createJournalPhone();
    await sendMessage(phone);
    const [chat] = listPhoneRecords(phone, 'journalSession');
    const deliverResponse = delayResponse(phone, 'POST /journal/summary');
    await phone.member.journal.endChat(chat);
    await advanceTime(0);
    await deleteJournalSession(phone.member, chat);

    await deliverResponse();

    expect(listPhoneRecords(phone, 'journalSession')).toEqual([]);
  });
});

describe('loading', () => {
  it('reads no journal record at launch', async () => {
    const phone = await createJournalPhone({ records: [buildJournalSession()] });
    await advanceTime();

    await phone.launchApp();

    expect(listPhoneRecords(phone, 'journalSession')).toEqual([]);
  });

  it('reports an unreadable value instead of showing an empty journal', async () => {
    const phone = await createJournalPhone({ records: [buildJournalSession()] });
    await advanceTime();
    await phone.launchApp();
    const { values } = phone.services.recordStorage;
    values.set(
      [...values.keys()].find((key) => key.includes('journalSession')),
      'truncated',
    );

    await phone.member.journal.loadRecords();
    await advanceTime(0);

    expect(phone.session.status).toBe('storageError');
  });
});
