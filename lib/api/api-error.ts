/** The one error type of the API client. */
import type { ApiSchemas } from './types';

export type ApiErrorCode =
  | ApiSchemas['ErrorResponse']['code']
  | 'network_unreachable'
  | 'request_timeout'
  | 'sign_in_expired'
  | 'unexpected_response';

const RETRYABLE_CODES: readonly ApiErrorCode[] = [
  'database_unavailable',
  'internal_error',
  'language_model_unavailable',
  'mail_unavailable',
  'network_unreachable',
  'rate_limited',
  'request_timeout',
  'unexpected_response',
];

interface ApiErrorDetails {
  cause?: unknown;
  fieldErrors?: ApiSchemas['FieldError'][];
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fieldErrors: ApiSchemas['FieldError'][];
  readonly retryAfterSeconds: number;
  /** Whether sending the same request again can succeed. */
  readonly isRetryable: boolean;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.fieldErrors = details.fieldErrors ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds ?? 0;
    this.isRetryable = RETRYABLE_CODES.includes(code);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_unreachable', 'request_timeout');
}
