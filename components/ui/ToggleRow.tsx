/** A row of a `ListCard` with a switch, whose accessible name is `title`. */
import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';
import type { Tone } from './theme';

interface ToggleRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ icon, tone, title, subtitle, isOn, onChange }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      trailing={<Toggle label={title} isOn={isOn} onChange={onChange} />}
    />
  );
}
