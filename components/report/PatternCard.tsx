/** The frame of one deep-view chart: its title and its one sentence. */
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

export function PatternCard({
  title,
  sentence,
  children,
}: PropsWithChildren<{ title: string; sentence: string }>): ReactNode {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {sentence}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
