import { createErrorResponse } from '@/test/fakes/fake-server';

import { createAuthSession } from './auth-session';
import { createMemberApi } from './member-api';

const OLD_TOKENS = { accessToken: 'old-access', refreshToken: 'old-refresh' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const PROFILE = { id: 'user' };

const refuseToken = () => createErrorResponse(401, 'invalid_token');
const respondWith = (body) => () => new Response(JSON.stringify(body));

/** Each handler answers one request, in order. */
function createApi(...handlers) {
  const fetch = jest.fn(async (request) => handlers.shift()(request));
  const listeners = { onTokensChanged: jest.fn(), onAccountDeleted: jest.fn() };
  const authSession = createAuthSession({ baseUrl: 'https://api.test', fetch }, OLD_TOKENS, listeners);
  return { ...listeners, api: createMemberApi(authSession), authSession, fetch };
}

it('times out after 10 s', async () => {
  jest.useFakeTimers();
  const { api } = createApi(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const onError = jest.fn();
  api.getProfile().catch(onError);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.lastCall[0]).toMatchObject({
    code: 'request_timeout',
    message: 'GET https://api.test/me exceeded timeoutMs=10000',
  });
});

it('refreshes on a 401 and repeats the request with the new token', async () => {
  const { api, fetch, onTokensChanged } = createApi(
    refuseToken,
    respondWith(NEW_TOKENS),
    respondWith(PROFILE),
  );

  expect(await api.getProfile()).toEqual(PROFILE);
  expect(fetch.mock.lastCall[0].headers.get('Authorization')).toBe('Bearer new-access');
  expect(onTokensChanged).toHaveBeenCalledWith(NEW_TOKENS);
});

it('ends the sign-in when the refresh token is refused', async () => {
  const { api, onTokensChanged } = createApi(refuseToken, refuseToken);

  await expect(api.getProfile()).rejects.toMatchObject({ code: 'sign_in_expired' });
  expect(onTokensChanged).toHaveBeenCalledWith(null);
});

it.each([
  ['no response', () => Promise.reject(new TypeError('Network request failed'))],
  ['a 503', () => createErrorResponse(503, 'database_unavailable')],
  ['a proxy’s 401', () => new Response('Sign in to the proxy', { status: 401 })],
  ['a captive portal’s empty 200', () => new Response('')],
  ['a captive portal’s JSON', respondWith({ captive: true })],
])('keeps the tokens when the refresh gets %s', async (_, handleRefresh) => {
  const { api } = createApi(refuseToken, handleRefresh);

  await expect(api.getProfile()).rejects.toMatchObject({ isRetryable: true });
  expect(api.getAccessToken()).toBe('old-access');
});

it('keeps a new sign-in when the refusal of the old refresh token arrives after it', async () => {
  function signInThenRefuse() {
    authSession.replaceTokens(NEW_TOKENS);
    return refuseToken();
  }
  const { api, authSession } = createApi(refuseToken, signInThenRefuse, respondWith(PROFILE));

  await api.getProfile();

  expect(api.getAccessToken()).toBe('new-access');
});

it.each([
  ['reports a deleted account for the API’s 410', () => createErrorResponse(410, 'account_deleted'), 1],
  ['ignores a proxy’s 410', () => new Response('Gone', { status: 410 }), 0],
])('%s', async (_, handleRequest, expectedCallCount) => {
  const { api, onAccountDeleted } = createApi(handleRequest);

  await expect(api.getProfile()).rejects.toThrow('status=410');
  expect(onAccountDeleted).toHaveBeenCalledTimes(expectedCallCount);
});
