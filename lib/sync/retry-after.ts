/** Enforces a response's `Retry-After`, whatever triggers the next request. */
import { ApiError } from '@/lib/api/api-error';
import type { Clock } from '@/lib/services/device';

/** Until the interval has passed, the returned function rejects without calling `sendRequest`. */
export function enforceRetryAfter<Input, Output>(
  clock: Clock,
  sendRequest: (input: Input) => Promise<Output>,
): (input: Input) => Promise<Output> {
  let lastFailure: { error: ApiError; timeMs: number } | undefined;

  return async (input) => {
    if (lastFailure) {
      const { error, timeMs } = lastFailure;
      // The absolute value keeps a clock that was set back from extending the interval.
      const retryAfterSeconds = error.retryAfterSeconds - Math.abs(clock.getTime().getTime() - timeMs) / 1000;
      if (retryAfterSeconds > 0) throw new ApiError(error.code, error.message, { retryAfterSeconds });
    }
    try {
      return await sendRequest(input);
    } catch (error) {
      if (error instanceof ApiError) lastFailure = { error, timeMs: clock.getTime().getTime() };
      throw error;
    }
  };
}
