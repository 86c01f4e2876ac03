import { MenuSheet } from '../../../components/overlays/MenuSheet';
import type { Replay } from '../../../core/library/replay';
import { dependentsOf, moveLine, removeLine } from '../../../core/replay/lines';
import { nameLine } from '../../../core/replay/model';
import { useConfirm } from '../../../hooks/useConfirm';
import { useAppDispatch } from '../../../hooks/useStore';
import { addLine, editContent } from '../../../store/editor/actions';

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
    dispatch(editContent(id, all => moveLine(all, index, index + by)));

  const remove = async () => {
    const dependents = Object.values(dependentsOf(replay, line.id)).flat();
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
      dispatch(editContent(id, all => removeLine(all, line.id)));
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
