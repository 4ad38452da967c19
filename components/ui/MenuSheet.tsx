/** A list of actions or choices. The chosen one runs after the sheet has closed, so it may open another. */
import { type ReactNode, useRef } from 'react';

import { Icon, type IconName } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  /** Makes the item a radio choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  items: readonly MenuItem[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  const chosenItemRef = useRef<MenuItem | null>(null);

  function chooseItem(item: MenuItem): void {
    chosenItemRef.current = item;
    sheetProps.onClose();
  }

  function runChosenItem(): void {
    chosenItemRef.current?.onPress();
    chosenItemRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onHidden={runChosenItem}>
      <ListCard>
        {items.map((item, index) => (
          <ListRow
            key={index}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={item.isSelected}
            title={item.label}
            subtitle={item.description}
            titleColor={item.isDestructive ? 'destructive' : 'onSurface'}
            leading={
              item.icon && (
                <Icon name={item.icon} size={22} color={item.isDestructive ? 'destructive' : 'primary'} />
              )
            }
            trailing={item.isSelected ? <Icon name="checkmark-circle" size={24} color="primary" /> : null}
            onPress={() => chooseItem(item)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
