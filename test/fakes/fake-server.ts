/** An in-memory API with one account, for tests and benchmarks. `e2e/` runs against the real server. */
import { randomUUID } from 'node:crypto';

import type { ApiSchemas, Profile, TokenPair, WireRecord } from '@/lib/api/types';
import { formatIsoDate } from '@/lib/app-date';
import type { Clock } from '@/lib/services/device';

export const EMAIL = 'sam@example.com';
export const SIGN_IN_CODE = '481502';
export const JOURNAL_REPLY = 'That sounds like a lot. What helped a little?';
export const JOURNAL_SUMMARY = 'You looked back on a full day.';
const FREE_MESSAGE_LIMIT = 10;

/** Each route reads only the fields of its own request. */
interface RequestBody {
  code: string;
  keyId: string;
  receipt: string;
  records: WireRecord[];
  refreshToken: string;
}

type RouteHandler = (context: {
  body: RequestBody;
  signal: AbortSignal;
  respondNormally(): Response;
}) => Response | Promise<Response>;

export function createErrorResponse(
  status: number,
  code: string,
  { detail = [], headers = {} } = {},
): Response {
  return new Response(JSON.stringify({ code, message: code, detail }), { status, headers });
}

export class FakeServer {
  profile: Profile;
  clock: Clock;
  /** `route` is like "POST /sync". */
  requests: { route: string; body: RequestBody }[] = [];
  routeOverrides: Record<string, RouteHandler> = {};
  pageSize = 2000;
  isAccountDeleted = false;
  journalMessageCounts = new Map<string, number>();
  private rows = new Map<string, { record: WireRecord; revision: number }>();
  /** The key of the row that each revision wrote, so that a pull reads only its own page. */
  private revisionKeys: string[] = [];
  private tokenVersion = 1;

  constructor(clock: Clock, profile: Partial<Profile> = {}) {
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
  listRecords(type?: string): WireRecord[] {
    return [...this.rows.values()]
      .map(({ record }) => record)
      .filter((record) => !type || record.type === type);
  }

  storeRecords(records: WireRecord[]): void {
    for (const record of records) {
      const key = `${record.type}/${record.id}`;
      if (record.updatedAt <= (this.rows.get(key)?.record.updatedAt ?? '')) continue;
      this.revisionKeys.push(key);
      this.rows.set(key, { record, revision: this.revisionKeys.length });
    }
  }

  revokeTokens(): void {
    this.tokenVersion += 1;
  }

  issueTokens(): TokenPair {
    const suffix = `${this.profile.id}-${this.tokenVersion}`;
    return { accessToken: `access-${suffix}`, refreshToken: `refresh-${suffix}` };
  }

  async fetch(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const body = JSON.parse((await request.text()) || 'null');
    this.requests.push({ route, body });
    const respondNormally = (): Response => {
      const result = this.findAuthError(route, body, request) ?? this.handleRoute(route, body, url);
      if (result instanceof Response) return result;
      return result ? new Response(JSON.stringify(result)) : new Response(null, { status: 204 });
    };
    return (
      this.routeOverrides[route]?.({ body, signal: request.signal, respondNormally }) ?? respondNormally()
    );
  }

  private findAuthError(route: string, body: RequestBody, request: Request): Response | null {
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

  private handleRoute(route: string, body: RequestBody, url: URL): unknown {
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

  private listChanges(since: number): ApiSchemas['PullResponse'] {
    const lastRevision = this.revisionKeys.length;
    const end = Math.min(since + this.pageSize, lastRevision);
    const rows = [...new Set(this.revisionKeys.slice(since, end))].flatMap((key) => this.rows.get(key) ?? []);
    return {
      records: rows.filter(({ revision }) => revision <= end).map(({ record }) => record),
      cursor: String(end),
      hasMore: end < lastRevision,
      progress: end / lastRevision || 1,
      serverTime: this.clock.getTime().toISOString(),
    };
  }

  private applyReceipt(receipt: string): Profile {
    const [expiresAt = '', revokedAt] = receipt.replace('fake-receipt:', '').split('/');
    const storedExpiry = this.profile.premiumExpiresAt ?? '';
    const endsAt = revokedAt ?? expiresAt;
    if (storedExpiry !== expiresAt && storedExpiry > endsAt) return this.profile;
    const plan = new Date(endsAt) > this.clock.getTime() ? 'premium' : 'free';
    return Object.assign(this.profile, { plan, premiumExpiresAt: endsAt });
  }

  private getRemainingMessageCount(): number | null {
    if (this.profile.plan === 'premium') return null;
    return FREE_MESSAGE_LIMIT - (this.journalMessageCounts.get(formatIsoDate(this.clock.getTime())) ?? 0);
  }

  private createJournalReply(): ApiSchemas['ReplyResponse'] | Response {
    if (this.getRemainingMessageCount() === 0) return createErrorResponse(429, 'journal_limit_reached');
    const date = formatIsoDate(this.clock.getTime());
    this.journalMessageCounts.set(date, (this.journalMessageCounts.get(date) ?? 0) + 1);
    return { text: JOURNAL_REPLY, remainingMessageCount: this.getRemainingMessageCount() };
  }
}
