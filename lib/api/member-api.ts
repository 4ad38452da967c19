/** The routes of a signed-in member. Each method rejects with an `ApiError`. */
import type { AuthSession } from './auth-session';
import type { ApiSchemas, Profile, WireRecord } from './types';

/** A full batch or page must fit through a slow mobile connection. */
const SYNC_TIMEOUT_MS = 60_000;
/** Longer than the server's own timeout for the language model. */
const JOURNAL_TIMEOUT_MS = 30_000;

export interface MemberApi {
  getAccessToken(): string | null;
  getProfile(): Promise<Profile>;
  updateProfile(update: ApiSchemas['ProfileUpdate']): Promise<Profile>;
  registerKey(keyId: string): Promise<Profile>;
  updateEntitlement(receipt: string): Promise<Profile>;
  deleteAccount(): Promise<void>;
  revokeTokens(): Promise<void>;
  pushRecords(records: WireRecord[]): Promise<void>;
  pullRecords(cursor: string | null): Promise<ApiSchemas['PullResponse']>;
  createJournalReply(messages: ApiSchemas['ChatMessage'][]): Promise<ApiSchemas['ReplyResponse']>;
  createJournalSummary(messages: ApiSchemas['ChatMessage'][]): Promise<ApiSchemas['SummaryResponse']>;
  getJournalUsage(): Promise<ApiSchemas['UsageResponse']>;
}

export function createMemberApi({ getAccessToken, sendRequest }: AuthSession): MemberApi {
  return {
    getAccessToken,
    getProfile: () => sendRequest((client) => client.GET('/me')),
    updateProfile: (body) => sendRequest((client) => client.PATCH('/me', { body })),
    registerKey: (keyId) => sendRequest((client) => client.PUT('/me/key', { body: { keyId } })),
    updateEntitlement: (receipt) =>
      sendRequest((client) => client.PUT('/me/entitlement', { body: { receipt } })),
    deleteAccount: () => sendRequest((client) => client.DELETE('/me'), { successStatus: 204 }),
    revokeTokens: () => sendRequest((client) => client.POST('/auth/logout'), { successStatus: 204 }),
    pushRecords: (records) =>
      sendRequest((client) => client.POST('/sync', { body: { records } }), {
        timeoutMs: SYNC_TIMEOUT_MS,
        successStatus: 204,
      }),
    pullRecords: (since) =>
      sendRequest((client) => client.GET('/sync', { params: { query: { since } } }), {
        timeoutMs: SYNC_TIMEOUT_MS,
      }),
    createJournalReply: (messages) =>
      sendRequest((client) => client.POST('/journal/reply', { body: { messages } }), {
        timeoutMs: JOURNAL_TIMEOUT_MS,
      }),
    createJournalSummary: (messages) =>
      sendRequest((client) => client.POST('/journal/summary', { body: { messages } }), {
        timeoutMs: JOURNAL_TIMEOUT_MS,
      }),
    getJournalUsage: () => sendRequest((client) => client.GET('/journal/usage')),
  };
}
