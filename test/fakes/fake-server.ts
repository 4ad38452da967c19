/** An in-memory API with one account, for screen and store tests. `e2e/` runs against the real server. */
import { randomUUID } from 'node:crypto';

import { formatIsoDate } from '@/lib/app-date';

export const EMAIL = 'sam@example.com';
export const SIGN_IN_CODE = '481502';
export const JOURNAL_REPLY = 'That sounds like a lot. What helped a little?';
export const JOURNAL_SUMMARY = 'You looked back on a full day.';
const FREE_MESSAGE_LIMIT = 10;

export function createErrorResponse(status, code, { detail = [], headers = {} } = {}) {
  return new Response(JSON.stringify({ code, message: code, detail }), { status, headers });
}

export class FakeServer {
  profile;
  clock;
  /** Every request as `{ route, body }`, where `route` is like "POST /sync". */
  requests = [];
  /** Replaces a route. A handler receives `{ body, signal, respondNormally }` and returns a `Response`. */
  routeOverrides = {};
  pageSize = 2000;
  isAccountDeleted = false;
  journalMessageCounts = new Map<string, number>();
  private rows = new Map();
  private revision = 0;
  private tokenVersion = 1;

  constructor(clock, profile = {}) {
    this.clock = clock;
    this.profile = {
      id: randomUUID(),
      email: EMAIL,
      createdAt: clock.getTime().toISOString(),
      birthYearOk: false,
      disclaimerAcceptedAt: null,
      timezone: 'UTC',
      keyId: null,
      plan: 'free',
      premiumExpiresAt: null,
      ...profile,
    };
  }

  /** Returns the wire records, of one type or of all. */
  listRecords(type?: string) {
    return [...this.rows.values()]
      .map(({ record }) => record)
      .filter((record) => !type || record.type === type);
  }

  storeRecords(records) {
    for (const record of records) {
      const key = `${record.type}/${record.id}`;
      if (record.updatedAt <= (this.rows.get(key)?.record.updatedAt ?? '')) continue;
      this.revision += 1;
      this.rows.set(key, { record, revision: this.revision });
    }
  }

  revokeTokens() {
    this.tokenVersion += 1;
  }

  issueTokens() {
    const suffix = `${this.profile.id}-${this.tokenVersion}`;
    return { accessToken: `access-${suffix}`, refreshToken: `refresh-${suffix}` };
  }

  async fetch(request: Request) {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const body = JSON.parse((await request.text()) || 'null');
    this.requests.push({ route, body });
    const respondNormally = () => {
      const result = this.findAuthError(route, body, request) ?? this.handleRoute(route, body, url);
      if (result instanceof Response) return result;
      return result ? new Response(JSON.stringify(result)) : new Response(null, { status: 204 });
    };
    return (
      this.routeOverrides[route]?.({ body, signal: request.signal, respondNormally }) ?? respondNormally()
    );
  }

  private findAuthError(route, body, request) {
    if (route === 'POST /auth/code') return null;
    if (route === 'POST /auth/verify')
      return body.code === SIGN_IN_CODE ? null : createErrorResponse(401, 'invalid_code');
    if (this.isAccountDeleted) return createErrorResponse(410, 'account_deleted');
    const { accessToken, refreshToken } = this.issueTokens();
    const isValid =
      route === 'POST /auth/refresh'
        ? body.refreshToken === refreshToken
        : request.headers.get('Authorization') === `Bearer ${accessToken}`;
    return isValid ? null : createErrorResponse(401, 'invalid_token');
  }

  private handleRoute(route, body, url) {
    switch (route) {
      case 'POST /auth/code':
      case 'POST /auth/logout':
        return null;
      case 'POST /auth/verify':
      case 'POST /auth/refresh':
        return this.issueTokens();
      case 'GET /me':
      case 'PATCH /me':
        return Object.assign(this.profile, body);
      case 'PUT /me/key':
        return Object.assign(this.profile, { keyId: this.profile.keyId ?? body.keyId });
      case 'PUT /me/entitlement':
        return this.applyReceipt(body.receipt);
      case 'DELETE /me':
        this.isAccountDeleted = true;
        return this.rows.clear();
      case 'POST /sync':
        return this.storeRecords(body.records);
      case 'GET /sync':
        return this.listChanges(Number(url.searchParams.get('since')));
      case 'POST /journal/reply':
        return this.createJournalReply();
      case 'POST /journal/summary':
        return { text: JOURNAL_SUMMARY };
      case 'GET /journal/usage':
        return { remainingMessageCount: this.getRemainingMessageCount() };
      default:
        throw new Error(`FakeServer has no route=${route}`);
    }
  }

  private listChanges(since) {
    const end = Math.min(since + this.pageSize, this.revision);
    const rows = [...this.rows.values()].filter(({ revision }) => revision > since && revision <= end);
    return {
      records: rows.map(({ record }) => record),
      cursor: String(end),
      hasMore: end < this.revision,
      progress: end / this.revision || 1,
      serverTime: this.clock.getTime().toISOString(),
    };
  }

  private applyReceipt(receipt) {
    const [expiresAt, revokedAt] = receipt.replace('fake-receipt:', '').split('/');
    const storedExpiry = this.profile.premiumExpiresAt ?? '';
    const endsAt = revokedAt ?? expiresAt;
    if (storedExpiry !== expiresAt && storedExpiry > endsAt) return this.profile;
    const plan = new Date(endsAt) > this.clock.getTime() ? 'premium' : 'free';
    return Object.assign(this.profile, { plan, premiumExpiresAt: endsAt });
  }

  private getRemainingMessageCount() {
    if (this.profile.plan === 'premium') return null;
    return FREE_MESSAGE_LIMIT - (this.journalMessageCounts.get(formatIsoDate(this.clock.getTime())) ?? 0);
  }

  private createJournalReply() {
    if (this.getRemainingMessageCount() === 0) return createErrorResponse(429, 'journal_limit_reached');
    const date = formatIsoDate(this.clock.getTime());
    this.journalMessageCounts.set(date, (this.journalMessageCounts.get(date) ?? 0) + 1);
    return { text: JOURNAL_REPLY, remainingMessageCount: this.getRemainingMessageCount() };
  }
}
