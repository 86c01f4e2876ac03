import { ListRow, type ListRowProps } from '../layout/ListRow';

export interface MenuProps {
  title: string;
  items: (ListRowProps | false)[];
  onClose(): void;
}

/** Choosing one closes the menu. */
export function MenuItems({ items, onClose }: MenuProps) {
  return items.map(
    item =>
      item && (
        <ListRow
          key={item.title}
          {...item}
          onPress={() => {
            onClose();
            item.onPress?.();
          }}
        />
      ),
  );
}
