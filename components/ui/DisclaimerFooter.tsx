/** States that the app is not a medical device. */
import type { ReactNode } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { HELP_STRINGS } from '@/constants/strings/help';

import { AppText } from './AppText';

export function DisclaimerFooter({ isShort }: { isShort?: boolean }): ReactNode {
  return (
    <AppText variant={isShort ? 'small' : 'caption'} color="onSurfaceVariant" isCentered>
      {isShort ? HELP_STRINGS.shortDisclaimer : COMMON_STRINGS.disclaimerFooter}
    </AppText>
  );
}
