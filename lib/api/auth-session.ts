/** Sends requests with one member's tokens, and refreshes them once on a 401. */
import type { Transport } from '@/lib/services/transport';

import { ApiError, hasErrorCode } from './api-error';
import { refreshTokens } from './auth-api';
import { type ApiCall, type RequestOptions, sendRequest } from './send-request';
import type { TokenPair } from './types';

export interface AuthSessionListeners {
  /** Receives null when the server has refused the refresh token. */
  onTokensChanged?(tokens: TokenPair | null): void;
  onAccountDeleted?(): void;
}

export interface AuthSession {
  getAccessToken(): string | null;
  /** Takes the tokens of a new sign-in by the same member. */
  replaceTokens(tokens: TokenPair): void;
  sendRequest<Data>(call: ApiCall<Data>, options?: RequestOptions): Promise<Data>;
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

  function setTokens(newTokens: TokenPair | null): void {
    tokens = newTokens;
    listeners.onTokensChanged?.(newTokens);
  }

  async function renewTokens(refusedTokens: TokenPair): Promise<void> {
    const newTokens = await refreshTokens(transport, refusedTokens.refreshToken).catch((error: unknown) => {
      if (hasErrorCode(error, 'invalid_token')) return null;
      throw error;
    });
    // A late response must not replace the tokens of a newer sign-in.
    if (tokens === refusedTokens) setTokens(newTokens);
  }

  async function sendWithRefresh<Data>(call: ApiCall<Data>, options?: RequestOptions): Promise<Data> {
    const sendOnce = ({ accessToken }: TokenPair): Promise<Data> =>
      sendRequest(transport, call, { ...options, accessToken });
    const sentTokens = requireTokens();
    try {
      return await sendOnce(sentTokens);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      if (tokens === sentTokens) await renewTokens(sentTokens);
      return sendOnce(requireTokens());
    }
  }

  return {
    getAccessToken: () => tokens?.accessToken ?? null,
    replaceTokens: setTokens,
    async sendRequest(call, options) {
      try {
        return await sendWithRefresh(call, options);
      } catch (error) {
        if (hasErrorCode(error, 'account_deleted')) listeners.onAccountDeleted?.();
        throw error;
      }
    },
  };
}
