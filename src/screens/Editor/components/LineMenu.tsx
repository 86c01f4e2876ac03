import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { dependentsOf, moveLine, removeLine } from '../../../core/replay/lines';
import { nameLine, type Replay } from '../../../core/replay/model';
import { useConfirm } from '../../../hooks/useConfirm';
import { useAppDispatch } from '../../../hooks/useStore';
import { addLine, editLines } from '../../../store/editor/actions';

export function LineMenu({
  replay,
  index,
  onClose,
}: {
  replay: Replay;
  index: number;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { id, lines } = replay;
  const line = lines[index];
  if (!line) {
    return null;
  }
  const name = nameLine(line, index);
  const move = (by: number) =>
    dispatch(editLines(id, all => moveLine(all, index, index + by)));

  const remove = async () => {
    const dependents = dependentsOf(lines, line.id);
    const agreed =
      dependents.length === 0 ||
      (await confirm({
        title: `Delete ${name}?`,
        message: `It is used by ${dependents.join(
          ', ',
        )}, which will read “Missing line” until you correct the formula.`,
        yes: 'Delete',
        destructive: true,
      }));
    if (agreed) {
      dispatch(editLines(id, all => removeLine(all, index)));
    }
  };

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        index > 0 && {
          icon: 'arrow-up',
          title: 'Move up',
          onPress: () => move(-1),
        },
        index < lines.length - 1 && {
          icon: 'arrow-down',
          title: 'Move down',
          onPress: () => move(1),
        },
        {
          icon: 'table-row-plus-before',
          title: 'Insert line above',
          onPress: () => dispatch(addLine(id, index)),
        },
        lines.length > 1 && {
          icon: 'delete-outline',
          tone: 'error',
          title: 'Delete line',
          onPress: remove,
        },
      ]}
    />
  );
}
