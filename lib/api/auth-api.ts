/** The routes that need no access token. */
import type { Transport } from '@/lib/services/transport';

import { ApiError } from './api-error';
import { sendRequest } from './send-request';
import type { TokenPair } from './types';

export async function requestSignInCode(transport: Transport, email: string): Promise<void> {
  await sendRequest(transport, (client) => client.POST('/auth/code', { body: { email } }), {
    successStatus: 204,
  });
}

export function verifySignInCode(transport: Transport, email: string, code: string): Promise<TokenPair> {
  return sendRequest(transport, (client) => client.POST('/auth/verify', { body: { email, code } }));
}

export async function refreshTokens(transport: Transport, refreshToken: string): Promise<TokenPair> {
  const tokens = await sendRequest(transport, (client) =>
    client.POST('/auth/refresh', { body: { refreshToken } }),
  );
  // The result replaces the stored tokens, so JSON from anything but the API must not pass.
  if (!tokens.refreshToken)
    throw new ApiError('unexpected_response', 'POST /auth/refresh returned no refreshToken');
  return tokens;
}
