import { screen } from '@testing-library/react-native';

import { buildHabit, buildJournalMessage, buildJournalSession, buildMoodEntry } from '@/test/builders';
import { enableSwitch, renderApp, restartApp } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

const route = '/appointment';

function getSharedHtml(phone) {
  return phone.services.pdfSharing.sharePdf.mock.lastCall[0].html;
}

it('shares the chosen range', async () => {
  const { user, phone } = await renderApp({ route });

  await user.press(screen.getByRole('radio', { name: '2 weeks' }));
  await user.press(getButton('Share PDF'));

  expect(getSharedHtml(phone)).toContain('1 Jan 2027 – 14 Jan 2027');
});

it('leaves out a habit that is deselected', async () => {
  const records = [buildHabit({ name: 'Medicine' }), buildHabit({ name: 'Short walk' })];
  const { user, phone } = await renderApp({ route, records });

  await user.press(screen.getByRole('checkbox', { name: 'Short walk' }));
  await user.press(getButton('Share PDF'));

  expect(getSharedHtml(phone).match(/Medicine|Short walk/g)).toEqual(['Medicine']);
});

it('leaves out notes and the journal by default', async () => {
  const records = [buildMoodEntry({ note: 'Secret' }), buildJournalSession({ summary: 'Secret' })];
  const { user, phone } = await renderApp({ route, records });

  await user.press(getButton('Share PDF'));

  expect(getSharedHtml(phone)).not.toContain('Secret');
});

it('includes a chosen journal that has not been opened since launch', async () => {
  const note = buildJournalSession({ kind: 'note', summary: '' });
  const { user, phone } = await renderApp({
    route,
    records: [note, buildJournalMessage(note, { text: 'Mornings are hard' })],
  });

  await enableSwitch('Journal');
  await user.press(getButton('Share PDF'));

  expect(getSharedHtml(phone)).toContain('Mornings are hard');
});

it('keeps the questions across a restart', async () => {
  const { user, phone } = await renderApp({ route });
  await user.paste(screen.getByLabelText('Your questions'), 'Is the dose right?');

  await restartApp(phone, { route });

  expect(screen.getByLabelText('Your questions')).toHaveDisplayValue('Is the dose right?');
});

it('shares nothing while the questions are too long, and says why', async () => {
  const { user, phone } = await renderApp({ route });
  await user.paste(screen.getByLabelText('Your questions'), 'a'.repeat(805));

  await user.press(getButton('Share PDF'));

  expect(screen.getByText(/5 characters over/)).toBeOnTheScreen();
  expect(phone.services.pdfSharing.sharePdf).not.toHaveBeenCalled();
});

it('shows an error when the PDF cannot be rendered', async () => {
  const { user, phone } = await renderApp({ route });
  phone.services.pdfSharing.sharePdf.mockRejectedValue(new Error('PdfWriteException'));

  await user.press(getButton('Share PDF'));

  expect(screen.getByText('We couldn’t make the PDF')).toBeOnTheScreen();
});
