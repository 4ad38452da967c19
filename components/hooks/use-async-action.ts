/** Tracks an action that takes time, and ignores a second tap while it runs. */
import { useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[]> {
  run(...actionArguments: Arguments): Promise<void>;
  isRunning: boolean;
  /** What the latest run threw, or null. */
  error: Error | null;
  clearError(): void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  // State would still be false for a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (thrownError) {
      setError(thrownError as Error);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run: runAction, isRunning, error, clearError: () => setError(null) };
}
