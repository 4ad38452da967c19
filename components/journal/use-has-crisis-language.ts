/** Checks text for crisis wording as it is typed. */
import { useDeferredValue, useMemo } from 'react';

import { containsCrisisLanguage } from '@/lib/journal/crisis-detection';

/** The check is deferred, so a keystroke in a long note is drawn first. */
export function useHasCrisisLanguage(text: string): boolean {
  const deferredText = useDeferredValue(text);
  return useMemo(() => containsCrisisLanguage(deferredText), [deferredText]);
}
