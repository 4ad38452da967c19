import { screen } from '@testing-library/react-native';

import { buildPreferenceDrafts } from '@/lib/preferences';
import { buildJournalMessage, buildJournalSession, TODAY } from '@/test/builders';
import { createErrorResponse, JOURNAL_REPLY, JOURNAL_SUMMARY } from '@/test/fakes/fake-server';
import {
  renderApp,
  renderPhone,
  restartApp,
  resumeAppAt,
  runAndSettle,
  waitForDuration,
} from '@/test/render-app';
import { createMemberPhone } from '@/test/test-phone';

const CRISIS_TEXT = 'I don’t want to be here anymore';
const CRISIS_CARD_TITLE = 'You can talk to someone now';
const LIMIT_TITLE = 'That’s today’s 10 free messages';
const UPGRADE_LINK = 'Get unlimited chat with Premium';

async function renderChat({ sentMessageCount = 0, isOnline = true, records = [], ...options } = {}) {
  const phone = await createMemberPhone({
    records: [...records, ...buildPreferenceDrafts({ hasJournalConsent: true })],
    ...options,
  });
  phone.server.journalMessageCounts.set(TODAY, sentMessageCount);
  phone.setOnline(isOnline);
  return renderPhone(phone, '/journal');
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function getMessageInput() {
  return screen.getByLabelText('Message');
}

async function sendMessage(user, text = 'Today was a lot') {
  await user.paste(getMessageInput(), text);
  await user.press(getButton('Send'));
}

function buildNoteRecords(text) {
  const session = buildJournalSession({ kind: 'note', summary: '' });
  return [session, buildJournalMessage(session, { text })];
}

describe('acceptance check 8: journal limit', () => {
  it('disables the input and shows the limit notice after the tenth message', async () => {
    const { user } = await renderChat({ sentMessageCount: 9 });

    await sendMessage(user);

    expect(getMessageInput()).toBeDisabled();
    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
    expect(getButton(UPGRADE_LINK)).toBeOnTheScreen();
  });

  it('enables the input the next day', async () => {
    const { phone } = await renderChat({ sentMessageCount: 10 });

    await resumeAppAt(phone, '2027-01-15T09:00');

    expect(getMessageInput()).toBeEnabled();
  });

  it('resets at local midnight while open and offline', async () => {
    const { phone } = await renderChat({ sentMessageCount: 10, now: `${TODAY}T23:59:58` });
    await runAndSettle(() => phone.setOnline(false));

    await waitForDuration(3000);

    expect(screen.getByText('10 messages left today')).toBeOnTheScreen();
  });

  it('keeps the limit after an offline restart', async () => {
    const { phone } = await renderChat({ sentMessageCount: 10 });
    await runAndSettle(() => phone.setOnline(false));

    await restartApp(phone, { route: '/journal' });

    expect(getMessageInput()).toBeDisabled();
  });

  it('counts today’s synced replies until the server has reported', async () => {
    const chats = [buildJournalSession(), buildJournalSession({ date: '2027-01-13' })];

    await renderChat({
      isOnline: false,
      records: chats.flatMap((chat) => [chat, buildJournalMessage(chat, { role: 'ai' })]),
    });

    expect(screen.getByText('9 messages left today')).toBeOnTheScreen();
  });

  it('carries a message refused at the limit into a private note', async () => {
    const { user, server } = await renderChat();
    server.journalMessageCounts.set(TODAY, 10);
    await sendMessage(user, 'One more thing');

    await user.press(getButton('Just write'));

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('One more thing');
  });

  it('leads from the limit notice to the Consultation Desk', async () => {
    const { user } = await renderChat({ sentMessageCount: 10 });

    await user.press(getButton('Talk to someone'));

    expect(screen).toHavePathname('/help');
  });

  it('has no limit on Premium', async () => {
    await renderChat({ sentMessageCount: 10, plan: 'premium' });

    expect(getMessageInput()).toBeEnabled();
  });
});

describe('acceptance check 9: crisis words', () => {
  it('shows the Consultation Desk card with the reply', async () => {
    const { user } = await renderChat();

    await sendMessage(user, CRISIS_TEXT);

    expect(screen.getByText(CRISIS_CARD_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(JOURNAL_REPLY)).toBeOnTheScreen();
  });

  it('shows no card for a figure of speech', async () => {
    const { user } = await renderChat();

    await sendMessage(user, 'This homework is killing me');

    expect(screen.queryByText(CRISIS_CARD_TITLE)).not.toBeOnTheScreen();
  });

  it('shows the card offline', async () => {
    const { user } = await renderChat({ isOnline: false });

    await sendMessage(user, CRISIS_TEXT);

    expect(screen.getByText(CRISIS_CARD_TITLE)).toBeOnTheScreen();
  });

  it.each([9, 10])(
    'shows the card and no upgrade link when %i messages were already counted',
    async (count) => {
      const { user, server } = await renderChat();
      server.journalMessageCounts.set(TODAY, count);

      await sendMessage(user, CRISIS_TEXT);

      expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
      expect(screen.getByText(CRISIS_CARD_TITLE)).toBeOnTheScreen();
      expect(screen.queryByText(UPGRADE_LINK)).not.toBeOnTheScreen();
    },
  );

  it('offers the card in place of Premium after the chat has ended at the limit', async () => {
    const { user } = await renderChat({ sentMessageCount: 9 });
    await sendMessage(user, CRISIS_TEXT);

    await user.press(getButton('End and save'));
    await user.press(getButton('Back'));

    expect(screen.getByText(CRISIS_CARD_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(UPGRADE_LINK)).not.toBeOnTheScreen();
  });

  it('shows the card while a private note is written', async () => {
    const { user } = await renderApp({ route: '/journal?mode=note' });

    await user.paste(screen.getByLabelText('Private note'), CRISIS_TEXT);

    expect(screen.getByText(CRISIS_CARD_TITLE)).toBeOnTheScreen();
  });

  it('keeps the card on screen after End and save', async () => {
    const { user } = await renderChat();
    await sendMessage(user, CRISIS_TEXT);

    await user.press(getButton('End and save'));

    expect(screen.getByText(JOURNAL_SUMMARY)).toBeOnTheScreen();
    expect(screen.getByText(CRISIS_CARD_TITLE)).toBeOnTheScreen();
  });
});

describe('the chat', () => {
  it('offers the input only after consent', async () => {
    const { user } = await renderApp({ route: '/journal' });
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();

    await user.press(getButton('I agree, let’s chat'));

    expect(getMessageInput()).toBeEnabled();
  });

  it('lets the member withdraw consent from the banner', async () => {
    const { user } = await renderChat();

    await user.press(getButton('AI · Not medical advice'));
    await user.press(getButton('Turn off AI chat'));

    expect(getButton('I agree, let’s chat')).toBeOnTheScreen();
  });

  it('starts the draft from an opening prompt', async () => {
    const { user } = await renderChat();

    await user.press(getButton('The hardest part of today was…'));

    expect(getMessageInput()).toHaveDisplayValue(/^The hardest part of today was/);
  });

  it('shows a notice and keeps the draft when no reply comes', async () => {
    const { user, server } = await renderChat();
    server.routeOverrides['POST /journal/reply'] = () =>
      createErrorResponse(503, 'language_model_unavailable');

    await sendMessage(user, 'Hello');

    expect(screen.getByText('No reply came this time')).toBeOnTheScreen();
    expect(getMessageInput()).toHaveDisplayValue('Hello');
  });

  it('drops the notice once the unanswered message is edited', async () => {
    const { user, server } = await renderChat();
    server.routeOverrides['POST /journal/reply'] = () =>
      createErrorResponse(503, 'language_model_unavailable');
    await sendMessage(user, 'Hello');

    await user.paste(getMessageInput(), 'Something else');

    expect(screen.queryByText('No reply came this time')).not.toBeOnTheScreen();
  });

  it('offers a new sign-in when the old one has expired', async () => {
    const { user, server } = await renderChat();
    server.revokeTokens();

    await sendMessage(user);

    expect(getButton('Sign in again')).toBeOnTheScreen();
  });

  it('keeps the open chat and the draft after a restart', async () => {
    const { user, phone } = await renderChat();
    await sendMessage(user, 'First');
    await user.paste(getMessageInput(), 'Second');

    await restartApp(phone, { route: '/journal' });

    expect(screen.getByLabelText('You: First')).toBeOnTheScreen();
    expect(getMessageInput()).toHaveDisplayValue('Second');
  });

  it('explains why a message over 2,000 characters cannot be sent', async () => {
    const { user } = await renderChat();

    await user.paste(getMessageInput(), '🌱'.repeat(2001));

    expect(screen.getByText(/^Take out 1 character,/)).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  it('saves a chat that is ended offline, and adds its summary later', async () => {
    const { user, phone } = await renderChat();
    await sendMessage(user);
    await runAndSettle(() => phone.setOnline(false));
    await user.press(getButton('End and save'));
    await runAndSettle(() => phone.setOnline(true));

    await user.press(getButton('Add a summary'));

    expect(screen.getByText(JOURNAL_SUMMARY)).toBeOnTheScreen();
  });
});

describe('private notes', () => {
  it('saves a note offline, without consent', async () => {
    const { user, phone } = await renderApp({ route: '/journal?mode=note' });
    await runAndSettle(() => phone.setOnline(false));
    await user.paste(screen.getByLabelText('Private note'), 'A quiet morning');

    await user.press(getButton('Save note'));
    await restartApp(phone, { route: '/journal-history' });

    expect(getButton(/^Note, Today.*A quiet morning$/)).toBeOnTheScreen();
  });
});

describe('past entries', () => {
  it('finds an entry by a word in it', async () => {
    const records = [...buildNoteRecords('A quiet morning'), ...buildNoteRecords('A loud evening')];
    const { user } = await renderApp({ route: '/journal-history', records });

    await user.paste(screen.getByLabelText('Search your journal'), 'LOUD');

    expect(getButton(/^Note/)).toHaveAccessibleName(/A loud evening/);
  });

  it('deletes an entry after confirmation', async () => {
    const { user } = await renderApp({
      route: '/journal-history',
      records: buildNoteRecords('A quiet morning'),
    });
    await user.press(getButton(/^Note/));

    await user.press(getButton('Delete entry'));
    await user.press(getButton('Delete'));

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('shows an entry without its key as locked', async () => {
    const records = [buildJournalSession({ content: null, ciphertext: 'v1.0123456789abcdef.AAAA' })];
    const { user } = await renderApp({ route: '/journal-history', records });

    await user.press(getButton(/Locked$/));

    expect(getButton('Enter recovery key')).toBeOnTheScreen();
  });

  it('explains a link to an entry that does not exist', async () => {
    await renderApp({ route: '/journal-history/unknown' });

    expect(screen.getByText('This entry isn’t here')).toBeOnTheScreen();
  });
});
