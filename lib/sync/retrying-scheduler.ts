/** Runs a task on request, one run at a time, and retries a failed run with back-off. */
import { ApiError, hasErrorCode } from '@/lib/api/api-error';

import { getBackoffDelayMs } from './backoff';

export interface RetryingScheduler {
  /** Replaces the pending run. A request during a run causes one more run after it. */
  requestRun(delayMs?: number): void;
  stop(): void;
}

export function createRetryingScheduler(runTask: () => Promise<void>): RetryingScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isStopped = false;
  let nextDelayMs: number | null = null;

  function requestRun(delayMs = 0): void {
    if (isStopped) return;
    if (isRunning) {
      nextDelayMs = Math.min(delayMs, nextDelayMs ?? Infinity);
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(executeRun, delayMs);
  }

  function getRetryDelayMs(error: unknown): number | null {
    if (hasErrorCode(error, 'sign_in_expired', 'account_deleted')) return null;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterSeconds * 1000 : 0;
    return Math.max(getBackoffDelayMs(failureCount), retryAfterMs);
  }

  async function executeRun(): Promise<void> {
    isRunning = true;
    nextDelayMs = null;
    try {
      await runTask();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      nextDelayMs ??= getRetryDelayMs(error);
    }
    isRunning = false;
    if (nextDelayMs !== null) requestRun(nextDelayMs);
  }

  return {
    requestRun,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
