import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, EMAIL, SIGN_IN_CODE } from '@/test/fakes/fake-server';
import { renderPhone, restartApp, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';
import { createMemberPhone, createPhone } from '@/test/test-phone';

async function completeConsentSteps(user, birthYear = '1994') {
  await user.press(getButton('I understand'));
  await user.paste(screen.getByLabelText('Month'), '4');
  await user.paste(screen.getByLabelText('Year'), birthYear);
  await user.press(getButton('Continue'));
}

async function submitEmail(user, email = EMAIL) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(getButton('Send my code'));
}

/** A full code unmounts the input before `user.paste` would blur it. */
function enterCode(code = SIGN_IN_CODE) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Six-digit code'), code));
}

async function renderCodeStep() {
  const app = await renderPhone(createPhone());
  await app.user.press(getButton('Get started'));
  await completeConsentSteps(app.user);
  await submitEmail(app.user);
  return app;
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

describe('a new member', () => {
  it('reaches Today with a pasted code that has spaces', async () => {
    const { user } = await renderCodeStep();

    await enterCode(' 481 502 ');
    await user.press(getButton('Go to Today'));

    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });

  it('sends the result of the age check and never the birth year', async () => {
    const { server } = await renderCodeStep();

    await enterCode();

    const { body } = server.requests.find(({ route }) => route === 'PATCH /me');
    expect(body).toEqual({ birthYearOk: true, disclaimerAcceptedAt: expect.any(String) });
  });

  it('cannot skip the disclaimer and age check through "I already have an account"', async () => {
    const { user } = await renderPhone(createPhone(), '/email');
    await submitEmail(user);
    await enterCode();

    await completeConsentSteps(user);

    expect(screen.getByRole('heading', { name: 'Want a gentle nudge?' })).toBeOnTheScreen();
  });
});

it('takes a returning member straight to Today', async () => {
  const phone = await createMemberPhone();
  await phone.stores.session.signOut();
  const { user } = await renderPhone(phone);

  await user.press(getButton('I already have an account'));
  await submitEmail(user);
  await enterCode();

  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
});

describe('a user under 13', () => {
  it('still sees the notice after a restart', async () => {
    const { user, phone } = await renderPhone(createPhone(), '/disclaimer');
    await completeConsentSteps(user, '2016');

    await restartApp(phone);

    expect(screen.getByRole('heading', { name: 'Accounts are for ages 13 and up' })).toBeOnTheScreen();
  });

  it('keeps no account that was created before the age check', async () => {
    const { user, server } = await renderPhone(createPhone(), '/email');
    await submitEmail(user);
    await enterCode();

    await completeConsentSteps(user, '2016');

    expect(server.isAccountDeleted).toBe(true);
  });
});

describe('the email step', () => {
  it('explains an incomplete address without a request', async () => {
    const { user, server } = await renderPhone(createPhone(), '/email');

    await submitEmail(user, 'sam@example');

    expect(screen.getByText('That doesn’t look like a full email address yet.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('keeps the address and offers a retry after 10 seconds without a response', async () => {
    const { user, server } = await renderPhone(createPhone(), '/email');
    server.routeOverrides['POST /auth/code'] = waitForAbort;

    await submitEmail(user);
    await waitForDuration(10_000);

    expect(getButton('Try again')).toBeEnabled();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('the code step', () => {
  it('explains a wrong code', async () => {
    await renderCodeStep();

    await enterCode('000000');

    expect(screen.getByText(/That code didn’t match/)).toBeOnTheScreen();
  });

  it('says how long the lock lasts', async () => {
    const { server } = await renderCodeStep();
    server.routeOverrides['POST /auth/verify'] = () =>
      createErrorResponse(429, 'sign_in_locked', { headers: { 'Retry-After': '900' } });

    await enterCode();

    expect(screen.getByText(/ask for a new code in 15 minutes/)).toBeOnTheScreen();
  });

  it('finishes on a retry without spending the single-use code again', async () => {
    const { user, server } = await renderCodeStep();
    server.routeOverrides['PATCH /me'] = () => createErrorResponse(503, 'database_unavailable');
    await enterCode();
    server.routeOverrides = { 'POST /auth/verify': () => createErrorResponse(401, 'invalid_code') };

    await user.press(getButton('Try again'));

    expect(screen.getByRole('heading', { name: 'Want a gentle nudge?' })).toBeOnTheScreen();
  });
});
