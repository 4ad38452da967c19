/** Speaks a message when it appears. VoiceOver has no live regions, so a role alone is silent. */
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsHiddenByLock } from '@/components/app-lock/LockBoundary';

export function useAnnouncement(message: string): void {
  const isHiddenByLock = useIsHiddenByLock();
  useEffect(() => {
    if (!isHiddenByLock) AccessibilityInfo.announceForAccessibility(message);
  }, [isHiddenByLock, message]);
}
