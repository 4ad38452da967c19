import { screen } from '@testing-library/react-native';

import { buildJournalMessage, buildJournalSession } from '@/test/builders';
import { createErrorResponse, JOURNAL_SUMMARY } from '@/test/fakes/fake-server';
import { renderApp, restartApp, runAndSettle } from '@/test/render-app';
import { getMessageInput, renderChat, sendMessage } from '@/test/render-chat';
import { getButton } from '@/test/screen-queries';

function buildNoteRecords(text) {
  const session = buildJournalSession({ kind: 'note', summary: '' });
  return [session, buildJournalMessage(session, { text })];
}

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
