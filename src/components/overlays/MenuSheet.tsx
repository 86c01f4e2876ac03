import { MenuItems, type MenuProps } from './MenuItems';
import { Sheet } from './Sheet';

/** A menu under a title that names what it acts on. */
export function MenuSheet(props: MenuProps) {
  return (
    <Sheet title={props.title} flush onClose={props.onClose}>
      <MenuItems {...props} />
    </Sheet>
  );
}
