/** The two conditions under which a layout changes: a narrow screen, and large text. */
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
/** The window width divided by the font scale. 150% text is below it on a 390 pt screen. */
const MIN_REGULAR_SCALED_WIDTH = 270;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_SCALED_WIDTH;
}

/** Wraps an icon or illustration whose width the text beside it needs when it is large. */
export function HiddenAtLargeText({ children }: PropsWithChildren): ReactNode {
  return useHasLargeText() ? null : children;
}
