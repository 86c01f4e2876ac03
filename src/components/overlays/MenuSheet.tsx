import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  items: (ListRowProps | false)[];
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: Props) {
  return (
    <Overlay title={title} flush onClose={onClose}>
      {items.map(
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
      )}
    </Overlay>
  );
}
