import { screen } from '@testing-library/react-native';

import { buildJournalMessage, buildJournalSession, TODAY } from '@/test/builders';
import { JOURNAL_REPLY, JOURNAL_SUMMARY } from '@/test/fakes/fake-server';
import { renderApp, restartApp, resumeAppAt, runAndSettle, waitForDuration } from '@/test/render-app';
import { getMessageInput, renderChat, sendMessage } from '@/test/render-chat';
import { getButton } from '@/test/screen-queries';

const CRISIS_TEXT = 'I don’t want to be here anymore';
const CRISIS_CARD_TITLE = 'You can talk to someone now';
const LIMIT_TITLE = 'That’s today’s 10 free messages';
const UPGRADE_LINK = 'Get unlimited chat with Premium';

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
