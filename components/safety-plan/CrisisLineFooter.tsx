/** The last step of every safety plan: the region's main crisis line, or the Desk where there is none. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CallButton } from '@/components/help/ContactButton';
import { useHotlineRegion } from '@/components/help/use-hotline-region';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SAFETY_PLAN_STRINGS } from '@/constants/strings/safety-plan';
import { findMainCrisisLine } from '@/lib/help/hotlines';

export function CrisisLineFooter(): ReactNode {
  const region = useHotlineRegion();
  const hotline = region && findMainCrisisLine(region);
  if (!hotline?.phone) {
    return (
      <Button
        label={SAFETY_PLAN_STRINGS.findHelp}
        icon="help-buoy"
        variant="support"
        onPress={() => router.dismissTo('/help')}
      />
    );
  }
  return (
    <>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {HELP_STRINGS.hotline.formatNameAndHours(hotline.name, hotline.hours)}
      </AppText>
      <CallButton phoneNumber={hotline.phone} variant="support" isCompact={false} />
    </>
  );
}
