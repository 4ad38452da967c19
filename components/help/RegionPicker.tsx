/** Names the region whose hotlines are shown, and lets the user change it. */
import { type ReactNode, useState } from 'react';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { TextLink } from '@/components/ui/TextLink';
import { HELP_STRINGS } from '@/constants/strings/help';
import { HOTLINE_REGIONS, UNLISTED_REGION_CODE } from '@/lib/help/hotlines';

import { useHotlineRegion } from './use-hotline-region';

const STRINGS = HELP_STRINGS.region;
const UNLISTED_OPTION = { code: UNLISTED_REGION_CODE, name: STRINGS.unlistedName };

export function RegionPicker(): ReactNode {
  const { hotlines } = useAppStores();
  const selectedOption = useHotlineRegion() ?? UNLISTED_OPTION;
  const [isOpen, setIsOpen] = useState(false);
  const items = [...HOTLINE_REGIONS, UNLISTED_OPTION].map(({ code, name }) => ({
    label: name,
    isSelected: code === selectedOption.code,
    onPress: () => hotlines.chooseRegion(code),
  }));
  return (
    <>
      <TextLink
        label={selectedOption.name}
        aria-label={STRINGS.formatPickerLabel(selectedOption.name)}
        trailingIcon="caret-down"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} title={STRINGS.pickerTitle} items={items} onClose={() => setIsOpen(false)} />
    </>
  );
}
