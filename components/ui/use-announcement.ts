/** Speaks a message when it appears. VoiceOver has no live regions, so a role alone is silent. */
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsHiddenByLock } from '@/components/app-lock/LockBoundary';

/** A message that changes with each keystroke is spoken once, when it has been stable for this long. */
const ANNOUNCEMENT_DEBOUNCE_MS = 500;

/** Silent for a null `message`, under the app lock, and on a screen that is mounted but not in view. */
export function useAnnouncement(message: string | null): void {
  const isHiddenByLock = useIsHiddenByLock();
  const navigation = use(NavigationContext);
  const announceMessage = useEffectEvent((text: string) => {
    if (isHiddenByLock || navigation?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => announceMessage(message), ANNOUNCEMENT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}

/** Speaks `message` each time it changes, but not when it first appears. */
export function useChangeAnnouncement(message: string): void {
  const [initialMessage, setInitialMessage] = useState<string | null>(message);
  if (initialMessage !== null && message !== initialMessage) setInitialMessage(null);
  useAnnouncement(initialMessage === null ? message : null);
}
