import { screen } from '@testing-library/react-native';

import { renderApp, restartApp, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

const ROUTE = '/safety-plan';
const CONTACT = {
  type: 'safetyPlanItem',
  id: 'a3c1f0de-6f0b-4a51-9d0e-2f4f6f1c7b11',
  deleted: false,
  createdAt: '2027-01-10T08:00:00.000Z',
  content: { section: 'contacts', text: 'My sister', phoneNumber: '555-0123' },
};

async function openContactForm(user) {
  await user.press(getButton('Edit People I can call'));
  await user.press(getButton('Edit My sister'));
}

describe('the safety plan', () => {
  it('opens from the Desk and returns to it', async () => {
    const { user } = await renderApp();
    await user.press(getButton('Help'));
    await user.press(getButton(/^My safety plan/));

    await user.press(getButton('Back'));

    expect(screen.getByRole('heading', { name: 'Consultation Desk' })).toBeOnTheScreen();
  });

  it('adds a line', async () => {
    const { user } = await renderApp({ route: ROUTE });

    await user.press(getButton('Add something that helps'));
    await user.press(getButton('A warm shower'));
    await user.press(getButton('Save'));
    await waitForDuration();

    expect(getButton('Edit A warm shower')).toBeOnTheScreen();
  });

  it('calls a person', async () => {
    const { user, phone } = await renderApp({ route: ROUTE, records: [CONTACT] });

    await user.press(getButton('Call My sister'));

    expect(phone.services.urlOpener.openUrl).toHaveBeenCalledWith('tel:5550123');
  });

  it('edits a line in place', async () => {
    const { user } = await renderApp({ route: ROUTE, records: [CONTACT] });
    await openContactForm(user);

    await user.paste(screen.getByLabelText('Name'), 'Maya');
    await user.press(getButton('Save'));
    await waitForDuration();

    expect(screen.getByText('Maya')).toBeOnTheScreen();
    expect(screen.queryByText('My sister')).toBeNull();
  });

  it('restores a removed line with Undo', async () => {
    const { user } = await renderApp({ route: ROUTE, records: [CONTACT] });
    await openContactForm(user);
    await user.press(getButton('Remove from my plan'));
    await waitForDuration();
    expect(screen.queryByText('My sister')).toBeNull();

    await user.press(getButton('Undo'));

    expect(screen.getByText('My sister')).toBeOnTheScreen();
  });

  it('explains a number that cannot be dialled', async () => {
    const { user } = await renderApp({ route: ROUTE, records: [CONTACT] });
    await openContactForm(user);

    await user.paste(screen.getByLabelText('Phone number (optional)'), 'ask Mum');
    await user.press(getButton('Save'));

    expect(screen.getByText(/^That doesn’t look like a phone number/)).toBeOnTheScreen();
  });

  it('keeps unsaved text across a restart', async () => {
    const { user, phone } = await renderApp({ route: ROUTE });
    await user.press(getButton('Add a warning sign'));
    await user.paste(screen.getByLabelText('What do you notice?'), 'I’m still awake at 3');

    const restarted = await restartApp(phone, { route: ROUTE });
    await restarted.user.press(getButton('Finish what you were writing'));

    expect(screen.getByDisplayValue('I’m still awake at 3')).toBeOnTheScreen();
  });

  it('keeps the text in the form when the write fails', async () => {
    const { user, phone } = await renderApp({ route: ROUTE });
    await user.press(getButton('Add a warning sign'));
    await user.paste(screen.getByLabelText('What do you notice?'), 'I’m still awake at 3');
    phone.services.recordStorage.isFull = true;

    await user.press(getButton('Save'));
    await waitForDuration(5000);

    expect(screen.getByText(/^We couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('I’m still awake at 3')).toBeOnTheScreen();
  });

  it('offers the recovery key for lines that this phone cannot decrypt', async () => {
    const { phone, server } = await renderApp({ route: ROUTE });
    const { content, ...fields } = CONTACT;
    server.storeRecords([{ ...fields, updatedAt: fields.createdAt, ciphertext: 'v1.0123456789abcdef.AAAA' }]);

    await runAndSettle(() => phone.member.sync.syncRecords());

    expect(screen.getByText('Part of your plan is locked')).toBeOnTheScreen();
  });

  it('leads to the Desk instead of a number in an unlisted region', async () => {
    await renderApp({ route: ROUTE, locale: { regionCode: 'DE' } });

    expect(getButton('Find help now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call / })).toBeNull();
  });
});
