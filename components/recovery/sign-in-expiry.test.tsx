import { fireEvent, screen } from '@testing-library/react-native';

import { buildTask } from '@/test/builders';
import { FakeServer, SIGN_IN_CODE } from '@/test/fakes/fake-server';
import { renderPhone, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';
import { saveUnsentRecords } from '@/test/sync-helpers';
import { createMemberPhone } from '@/test/test-phone';

const TASK = buildTask({ title: 'Reply to school' });

describe('an expired sign-in', () => {
  async function signInAgain(user) {
    await user.press(getButton('Sign in'));
    await user.press(getButton('Send my code'));
    fireEvent.changeText(screen.getByLabelText('Six-digit code'), SIGN_IN_CODE);
    await waitForDuration();
  }

  async function renderPreviousAccountChoice() {
    const phone = await createMemberPhone({ records: [TASK] });
    phone.server = new FakeServer(phone.server.clock);
    const app = await renderPhone(phone);
    await signInAgain(app.user);
    await app.user.press(getButton('Go to Today'));
    await app.user.press(getButton('Choose what to do'));
    return app;
  }

  it('is renewed from Today, and the unsent change is sent', async () => {
    const phone = await createMemberPhone();
    await saveUnsentRecords(phone, [TASK]);
    phone.server.revokeTokens();
    const { server, user } = await renderPhone(phone);

    await signInAgain(user);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.queryByText('Please sign in again')).not.toBeOnTheScreen();
    expect(server.listRecords('task')).toMatchObject([TASK]);
  });

  it('of an account that the server has lost offers to add its entries to the new one', async () => {
    const { server, user } = await renderPreviousAccountChoice();

    await user.press(getButton('Add them'));
    await waitForDuration();

    expect(server.listRecords('task')).toMatchObject([TASK]);
    expect(screen.queryByText('Earlier entries are on this phone')).not.toBeOnTheScreen();
  });

  it('of an account that the server has lost asks before erasing its entries', async () => {
    const { phone, user } = await renderPreviousAccountChoice();
    const hasStoredTask = () =>
      [...phone.getStoredValues().keys()].some((key) => key.includes('records/task'));

    await user.press(getButton('Erase them'));
    expect(hasStoredTask()).toBe(true);
    await user.press(getButton('Yes, erase them'));
    expect(hasStoredTask()).toBe(false);
  });
});
