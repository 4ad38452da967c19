import { listSessionMessages } from '@/lib/journal/journal-sessions';
import { MAX_PRIVATE_NOTE_LENGTH } from '@/lib/journal/journal-text';
import { buildPreferenceDrafts } from '@/lib/preferences';
import { listRecords } from '@/lib/records/collection';
import { buildJournalMessage, buildJournalSession } from '@/test/builders';
import { createErrorResponse, JOURNAL_REPLY, JOURNAL_SUMMARY } from '@/test/fakes/fake-server';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { CHAT_DRAFT, deleteJournalSession, NOTE_DRAFT, saveNote } from './journal-actions';
import { refreshUsage, USAGE_REPORT } from './journal-usage';

async function createJournalPhone({ records = [], hasJournalConsent = true, ...options } = {}) {
  const phone = await createMemberPhone({
    records: [...records, ...buildPreferenceDrafts({ hasJournalConsent })],
    ...options,
  });
  await phone.member.journal.loadRecords();
  return phone;
}

function getDraft(phone) {
  return phone.member.localSettings.getValue(CHAT_DRAFT);
}

async function sendMessage(phone, text = 'Hello') {
  phone.member.journal.editDraft(text);
  return phone.member.journal.sendDraft();
}

function listStored(phone, type) {
  return listRecords(phone.member.repository.collections.getState()[type]);
}

function listRequestTexts(phone, route) {
  return phone.server.requests
    .filter((request) => request.route === route)
    .map(({ body }) => body.messages.map(({ text }) => text));
}

/** Computes the response at once, and delivers it when the returned function is called. */
function delayResponse(phone, route, buildResponse = (respondNormally) => respondNormally()) {
  let deliverResponse;
  phone.server.routeOverrides[route] = ({ respondNormally }) => {
    const response = buildResponse(respondNormally);
    return new Promise((resolve) => (deliverResponse = () => resolve(response)));
  };
  return async () => {
    deliverResponse();
    await advanceTime(0);
  };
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

    expect(listStored(phone, 'journalSession')).toHaveLength(expectedSessionCount);
  });

  it('keeps the order of messages when the clock moves back', async () => {
    const phone = await createJournalPhone({ now: '2027-01-14T09:00' });
    await sendMessage(phone, 'First');

    jest.setSystemTime(new Date('2027-01-14T08:00'));
    await sendMessage(phone, 'Second');

    const [chat] = listStored(phone, 'journalSession');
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

describe('the usage report', () => {
  it('ignores a count that a reply has overtaken', async () => {
    const phone = await createJournalPhone();
    const deliverResponse = delayResponse(phone, 'GET /journal/usage');
    void refreshUsage(phone.member);
    await advanceTime(0);
    await sendMessage(phone);

    await deliverResponse();

    expect(phone.member.localSettings.getValue(USAGE_REPORT).remainingMessageCount).toBe(9);
  });

  it('does not read rate limiting as the daily limit', async () => {
    const phone = await createJournalPhone();
    phone.server.routeOverrides['POST /journal/reply'] = () => createErrorResponse(429, 'rate_limited');

    await sendMessage(phone);

    expect(phone.member.localSettings.getValue(USAGE_REPORT)).toBeNull();
  });

  it('refreshes the profile when the server reports no limit to a free member', async () => {
    const phone = await createJournalPhone();
    Object.assign(phone.server.profile, { plan: 'premium', premiumExpiresAt: '2028-01-01T00:00:00.000Z' });

    await refreshUsage(phone.member);
    await advanceTime(0);

    expect(phone.member.profile.state.getState().plan).toBe('premium');
  });
});

describe('ending a chat', () => {
  it('stores the summary', async () => {
    const phone = await createJournalPhone();
    await sendMessage(phone);

    await phone.member.journal.endChat(listStored(phone, 'journalSession')[0]);
    await advanceTime(0);

    expect(listStored(phone, 'journalSession')).toMatchObject([
      { endedAt: expect.any(String), userMessageCount: 1, content: { summary: JOURNAL_SUMMARY } },
    ]);
  });

  it('summarises a long chat from the user’s own messages', async () => {
    const phone = await createJournalPhone({ plan: 'premium' });
    const texts = Array.from({ length: 12 }, (_, index) => `Message ${index}`);
    for (const text of texts) await sendMessage(phone, text);

    await phone.member.journal.summarizeChat(listStored(phone, 'journalSession')[0]);

    expect(listRequestTexts(phone, 'POST /journal/summary')).toEqual([texts]);
  });

  it('does not restore a chat that was deleted before its summary arrived', async () => {
    const phone = await createJournalPhone();
    await sendMessage(phone);
    const [chat] = listStored(phone, 'journalSession');
    const deliverResponse = delayResponse(phone, 'POST /journal/summary');
    await phone.member.journal.endChat(chat);
    await advanceTime(0);
    await deleteJournalSession(phone.member, chat);

    await deliverResponse();

    expect(listStored(phone, 'journalSession')).toEqual([]);
  });
});

describe('deleting a session', () => {
  it('erases the session and its messages on the server', async () => {
    const phone = await createJournalPhone();
    await sendMessage(phone);
    await advanceTime();

    await deleteJournalSession(phone.member, listStored(phone, 'journalSession')[0]);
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

    expect(listStored(phone, 'journalMessage')).toEqual([]);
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

describe('loading', () => {
  it('reads no journal record at launch', async () => {
    const phone = await createJournalPhone({ records: [buildJournalSession()] });
    await advanceTime();

    await phone.launchApp();

    expect(listStored(phone, 'journalSession')).toEqual([]);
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
