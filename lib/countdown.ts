/** Arithmetic and formatting for timers that run on a wall-clock end time. */

export function getRemainingSeconds(endsAtMs: number, now: Date): number {
  return Math.max(0, Math.ceil((endsAtMs - now.getTime()) / 1000));
}

/** Returns `m:ss`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
