/** States that the app is not a medical device. */
import type { ReactNode } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { HELP_STRINGS } from '@/constants/strings/help';
import { MAX_FONT_SCALE } from '@/constants/tokens';

import { AppText } from './AppText';

export function DisclaimerFooter({ isShort }: { isShort?: boolean }): ReactNode {
  return (
    <AppText
      variant={isShort ? 'small' : 'caption'}
      color="onSurfaceVariant"
      isCentered
      maxFontSizeMultiplier={isShort ? MAX_FONT_SCALE.bar : MAX_FONT_SCALE.content}
    >
      {isShort ? HELP_STRINGS.shortDisclaimer : COMMON_STRINGS.disclaimerFooter}
    </AppText>
  );
}
