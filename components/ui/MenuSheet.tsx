/** A list of actions or choices. The chosen one runs after the sheet has closed. */
import { type ReactNode, useRef, useState } from 'react';

import { ConfirmationContent, type ConfirmationProps } from './ConfirmationSheet';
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
  /** Asked in the same sheet, because iOS may refuse a modal while another is being dismissed. */
  confirmation?: Pick<ConfirmationProps, 'title' | 'message' | 'confirmLabel' | 'cancelLabel'>;
  onPress(): void;
}

interface MenuSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  items: readonly MenuItem[];
}

function MenuRow({ item, onPress }: { item: MenuItem; onPress(): void }): ReactNode {
  const { label, description, icon, isSelected, isDestructive } = item;
  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      titleColor={isDestructive ? 'destructive' : 'onSurface'}
      leading={icon && <Icon name={icon} size={22} color={isDestructive ? 'destructive' : 'primary'} />}
      trailing={isSelected ? <Icon name="checkmark-circle" size={24} color="primary" /> : null}
      onPress={onPress}
    />
  );
}

export function MenuSheet({ items, title, isOpen, onClose }: MenuSheetProps): ReactNode {
  const chosenItemRef = useRef<MenuItem | null>(null);
  const [unconfirmedItem, setUnconfirmedItem] = useState<MenuItem | null>(null);

  function chooseItem(item: MenuItem): void {
    chosenItemRef.current = item;
    onClose();
  }

  function runChosenItem(): void {
    chosenItemRef.current?.onPress();
    chosenItemRef.current = null;
    setUnconfirmedItem(null);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={unconfirmedItem?.confirmation?.title ?? title}
      onClose={onClose}
      onHidden={runChosenItem}
    >
      {unconfirmedItem?.confirmation ? (
        <ConfirmationContent
          {...unconfirmedItem.confirmation}
          isDestructive={unconfirmedItem.isDestructive}
          onConfirm={() => chooseItem(unconfirmedItem)}
          onClose={onClose}
        />
      ) : (
        <ListCard>
          {items.map((item, index) => (
            <MenuRow
              key={index}
              item={item}
              onPress={() => (item.confirmation ? setUnconfirmedItem(item) : chooseItem(item))}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
