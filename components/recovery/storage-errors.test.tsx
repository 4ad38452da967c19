import { screen } from '@testing-library/react-native';

import { buildTask } from '@/test/builders';
import { FakeServer } from '@/test/fakes/fake-server';
import { truncateStoredValue } from '@/test/fault-injection';
import { renderApp, renderPhone, runAndSettle } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';
import { getRecoveryKey, saveUnsentRecords } from '@/test/sync-helpers';
import { createMemberPhone, createPhone } from '@/test/test-phone';

const TASK = buildTask({ title: 'Reply to school' });

async function openTasks(user) {
  await user.press(screen.getByRole('tab', { name: 'Tasks' }));
}

describe('an unreadable value', () => {
  async function renderDamagedPhone() {
    const phone = await createMemberPhone({ records: [TASK] });
    truncateStoredValue(phone.services.recordStorage, 'records/task');
    return renderPhone(phone);
  }

  it('says when a retry has not helped', async () => {
    const { user } = await renderDamagedPhone();

    await user.press(getButton('Try again'));

    expect(screen.getByRole('heading', { name: 'We couldn’t open your entries' })).toBeOnTheScreen();
    expect(screen.getByText('That didn’t work yet')).toBeOnTheScreen();
  });

  it('is restored from the server', async () => {
    const { user } = await renderDamagedPhone();

    await user.press(getButton('Restore from my account'));
    await openTasks(user);

    expect(screen.getByText(TASK.title)).toBeOnTheScreen();
  });

  it('is left untouched and unseen by a switch to another account', async () => {
    const { phone, user } = await renderDamagedPhone();
    const storedEntries = [...phone.getStoredValues()];

    await user.press(getButton('Use another account'));
    phone.server = new FakeServer(phone.server.clock, { email: 'alex@example.com' });
    await runAndSettle(() => phone.signIn());
    await openTasks(user);

    expect(screen.queryByText(TASK.title)).not.toBeOnTheScreen();
    expect([...phone.getStoredValues()]).toEqual(expect.arrayContaining(storedEntries));
  });
});

describe('a missing key', () => {
  it('is asked for, and opens the stored data', async () => {
    const phone = await createMemberPhone();
    const recoveryKey = getRecoveryKey(phone);
    await saveUnsentRecords(phone, [TASK]);
    phone.services.secretStorage.values.delete(`keys.${phone.server.profile.id}`);
    const { user } = await renderPhone(phone);

    await user.paste(screen.getByLabelText('Recovery key'), recoveryKey);
    await user.press(getButton('Unlock'));
    await openTasks(user);

    expect(screen.getByText(TASK.title)).toBeOnTheScreen();
  });

  it('with missing tokens says that the entries are still here', async () => {
    const phone = await createMemberPhone({ records: [TASK] });
    phone.services.secretStorage.values.clear();

    await renderPhone(phone);

    expect(screen.getByText('Your entries are still on this phone')).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  it('says that a save failed and keeps what was typed', async () => {
    const { phone, user } = await renderApp({ route: '/mood/log' });
    await user.press(screen.getByRole('radio', { name: 'Good' }));
    await user.paste(screen.getByLabelText('Note'), 'Coffee on the balcony');
    phone.services.recordStorage.isFull = true;

    await user.press(getButton('Save'));

    expect(screen.getByText(/We couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Coffee on the balcony')).toBeOnTheScreen();
  });

  it('at sign-in asks for space, and continues after a retry', async () => {
    const { phone, user } = await renderPhone(createPhone());
    phone.services.settingsStorage.isFull = true;
    await runAndSettle(() => phone.signIn());
    expect(screen.getByRole('heading', { name: 'Your phone needs a little room' })).toBeOnTheScreen();

    phone.services.settingsStorage.isFull = false;
    await user.press(getButton('Try again'));

    expect(screen.getByText('Want a gentle nudge?')).toBeOnTheScreen();
  });
});
