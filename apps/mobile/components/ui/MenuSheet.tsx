import { RowGroup } from './Card';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Set on every item when the menu is a choice of one. */
  chosen?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function MenuSheet({ items, ...sheet }: Omit<SheetProps, 'children'> & { items: MenuItem[] }) {
  return (
    <Sheet {...sheet}>
      <MenuRows items={items} onChoose={sheet.onClose} />
    </Sheet>
  );
}

/** The rows alone, for a sheet that holds more than a menu. */
export function MenuRows({ items, onChoose }: { items: MenuItem[]; onChoose?(): void }) {
  return (
    <RowGroup>
      {items.map(({ label, detail, icon, chosen, destructive, disabled, onPress }) => (
        <ListRow
          key={label}
          role={chosen === undefined ? 'button' : 'radio'}
          aria-checked={chosen}
          disabled={disabled}
          title={label}
          titleColor={destructive ? 'danger' : 'heading'}
          subtitle={detail}
          leading={icon && <Icon name={icon} color={destructive ? 'danger' : 'body'} />}
          trailing={chosen ? <Icon name="checkmark" color="primary" /> : null}
          onPress={() => {
            onChoose?.();
            onPress();
          }}
        />
      ))}
    </RowGroup>
  );
}
