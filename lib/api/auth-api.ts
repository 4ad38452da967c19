/** The routes that need no access token. */
import type { Transport } from '@/lib/services/transport';

import { sendRequest } from './send-request';
import type { TokenPair } from './types';

export async function requestSignInCode(transport: Transport, email: string): Promise<void> {
  await sendRequest(transport, (client) => client.POST('/auth/code', { body: { email } }));
}

export function verifySignInCode(transport: Transport, email: string, code: string): Promise<TokenPair> {
  return sendRequest(transport, (client) => client.POST('/auth/verify', { body: { email, code } }));
}

export function refreshTokens(transport: Transport, refreshToken: string): Promise<TokenPair> {
  return sendRequest(transport, (client) => client.POST('/auth/refresh', { body: { refreshToken } }));
}
