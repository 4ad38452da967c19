/** Applies the timeout to a request and turns each kind of failure into an `ApiError`. */
import createClient, { type Client } from 'openapi-fetch';

import type { Transport } from '@/lib/services/transport';

import { ApiError, type ApiErrorCode } from './api-error';
import type { paths } from './schema.generated';
import type { ApiSchemas } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

/** A proxy's error page has no `code`. */
const PROXY_ERROR_CODES: Record<number, ApiErrorCode> = { 413: 'body_too_large', 429: 'rate_limited' };

interface ApiResult<Data> {
  data?: Data;
  error?: ApiSchemas['ErrorResponse'];
  response: Response;
}

export type ApiCall<Data> = (client: Client<paths>) => Promise<ApiResult<Data>>;

export interface RequestOptions {
  accessToken?: string;
  timeoutMs?: number;
  /** Any other 2xx did not come from the API: a captive portal answers 200 to everything. */
  successStatus?: 200 | 204;
}

export async function sendRequest<Data>(
  transport: Transport,
  call: ApiCall<Data>,
  { accessToken, timeoutMs = REQUEST_TIMEOUT_MS, successStatus = 200 }: RequestOptions = {},
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  let description = 'Request';
  const client = createClient<paths>({
    baseUrl: transport.baseUrl,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    signal: controller.signal,
    fetch: (request) => {
      description = `${request.method} ${request.url}`;
      return transport.fetch(request);
    },
  });

  let result: ApiResult<Data>;
  try {
    result = await call(client);
  } catch (cause) {
    throw controller.signal.aborted
      ? new ApiError('request_timeout', `${description} exceeded timeoutMs=${timeoutMs}`)
      : new ApiError('network_unreachable', `${description} received no readable response`, { cause });
  } finally {
    clearTimeout(timer);
  }

  const { data, error, response } = result;
  if (response.status === successStatus && (successStatus === 204 || data)) return data as Data;
  throw new ApiError(
    error?.code ?? PROXY_ERROR_CODES[response.status] ?? 'unexpected_response',
    `${description} returned status=${response.status}`,
    {
      fieldErrors: error?.detail,
      retryAfterSeconds: Number(response.headers.get('Retry-After')) || 0,
    },
  );
}
