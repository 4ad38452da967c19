/**
 * Hides its children under the lock screen while keeping them mounted, so that no state is lost. A modal
 * has its own native window above the app's, so each `Sheet` has a boundary of its own.
 */
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

/** The lock screen while the member's content is hidden, otherwise null. */
export const LockOverlayContext = createContext<ReactNode>(null);

export function useIsHiddenByLock(): boolean {
  return use(LockOverlayContext) !== null;
}

export function LockBoundary({ children }: PropsWithChildren): ReactNode {
  const overlay = use(LockOverlayContext);
  const isHidden = overlay !== null;
  return (
    <>
      {/* A view that is flattened only while unlocked would move its native children on each change. */}
      <View collapsable={false} aria-hidden={isHidden} style={[styles.content, isHidden && styles.hidden]}>
        {children}
      </View>
      {/* The lock screen's own sheets stay visible. */}
      <LockOverlayContext value={null}>{overlay}</LockOverlayContext>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
