/** One hotline: its name, hours and audience, and the ways to reach it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HELP_STRINGS } from '@/constants/strings/help';
import type { Hotline } from '@/lib/help/hotlines';

import { HotlineButtons } from './HotlineButtons';

export function HotlineCard({ hotline }: { hotline: Hotline }): ReactNode {
  const { name, hours, audience, note } = hotline;
  return (
    <Card>
      <View accessible>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {HELP_STRINGS.hotline.formatHoursAndAudience(hours, audience)}
        </AppText>
        {note !== null && (
          <AppText variant="caption" color="onSurfaceVariant">
            {note}
          </AppText>
        )}
      </View>
      <HotlineButtons hotline={hotline} tone="primary" />
    </Card>
  );
}
