/** Sends requests with one member's tokens, and refreshes them once on a 401. */
import type { Transport } from '@/lib/services/transport';

import { ApiError, hasErrorCode } from './api-error';
import { refreshTokens } from './auth-api';
import { type ApiCall, sendRequest } from './send-request';
import type { TokenPair } from './types';

export interface AuthSessionListeners {
  /** Receives null when the server has refused the refresh token. */
  onTokensChanged?(tokens: TokenPair | null): Promise<void>;
  onAccountDeleted?(): void;
}

export interface AuthSession {
  getAccessToken(): string | null;
  sendRequest<Data>(call: ApiCall<Data>, timeoutMs?: number): Promise<Data>;
}

export function createAuthSession(
  transport: Transport,
  initialTokens: TokenPair | null,
  listeners: AuthSessionListeners = {},
): AuthSession {
  let tokens = initialTokens;

  function requireTokens(): TokenPair {
    if (!tokens) throw new ApiError('sign_in_expired', 'The refresh token was refused');
    return tokens;
  }

  async function renewTokens(): Promise<void> {
    try {
      tokens = await refreshTokens(transport, requireTokens().refreshToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      tokens = null;
    }
    await listeners.onTokensChanged?.(tokens);
  }

  async function sendWithRefresh<Data>(call: ApiCall<Data>, timeoutMs?: number): Promise<Data> {
    const sendOnce = (): Promise<Data> =>
      sendRequest(transport, call, { accessToken: requireTokens().accessToken, timeoutMs });
    try {
      return await sendOnce();
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      await renewTokens();
      return sendOnce();
    }
  }

  return {
    getAccessToken: () => tokens?.accessToken ?? null,
    async sendRequest(call, timeoutMs) {
      try {
        return await sendWithRefresh(call, timeoutMs);
      } catch (error) {
        if (hasErrorCode(error, 'account_deleted')) listeners.onAccountDeleted?.();
        throw error;
      }
    },
  };
}
