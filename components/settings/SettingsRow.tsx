/** A row of Settings that opens another screen. */
import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/components/ui/theme';

interface SettingsRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'titleColor' | 'subtitle' | 'value'
> {
  icon: IconName;
  tone?: Tone;
  href: Href;
}

export function SettingsRow({ icon, tone, href, ...props }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => router.navigate(href)}
    />
  );
}
