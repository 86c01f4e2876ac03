import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { isBlank } from '../../../core/editing/newLines';
import { deletionWarning } from '../../../core/editing/warnings';
import { moveLine, removeLine } from '../../../core/replay/lines';
import {
  answerIndex,
  nameLine,
  type Content,
} from '../../../core/replay/model';
import { presentLine } from '../../../core/results/present';
import { useConfirm } from '../../../hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { addLine, editContent } from '../../../store/editor/actions';
import { editingEnded } from '../../../store/editor/slice';
import { selectHasConverter } from '../../../store/purchases/selectors';
import { selectReplay } from '../../../store/replays/selectors';
import type { LineProps } from '../props';

export function LineMenu({
  replay,
  line,
  index,
  onConvert,
  onClose,
}: LineProps & { onConvert(): void; onClose(): void }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { id, lines } = replay;
  const written = useAppSelector(state => selectReplay(state, id)) ?? replay;
  const { isMoney, uses } = presentLine(replay, index, numberStyle);
  // What uses another line is in the Replay's currency already.
  const canConvert =
    useAppSelector(selectHasConverter) &&
    !!line.formula &&
    isMoney &&
    uses.length === 0;
  const name = nameLine(line, index);
  const isLast = index === lines.length - 1;
  const change = (rule: (content: Content) => Content) => () =>
    dispatch(editContent(id, rule));

  async function remove() {
    const message = deletionWarning(written, line.id);
    if (
      !message ||
      (await confirm({
        title: `Delete ${name}?`,
        message,
        yes: 'Delete',
        destructive: true,
      }))
    ) {
      dispatch(editingEnded());
      dispatch(editContent(id, all => removeLine(all, line.id)));
    }
  }

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        index > 0 && {
          icon: 'arrow-up',
          title: 'Move up',
          onPress: change(all => moveLine(all, index, index - 1)),
        },
        !isLast && {
          icon: 'arrow-down',
          title: 'Move down',
          onPress: change(all => moveLine(all, index, index + 1)),
        },
        {
          icon: 'table-row-plus-before',
          title: 'Insert line above',
          onPress: () => dispatch(addLine(id, index)),
        },
        {
          icon: 'table-row-plus-after',
          title: 'Insert line below',
          onPress: () => dispatch(addLine(id, index + 1)),
        },
        index !== answerIndex(replay) &&
          !isBlank(line) && {
            icon: 'star-outline',
            title: 'Make this the answer',
            onPress: change(all => ({
              ...all,
              answer: isLast ? null : line.id,
            })),
          },
        canConvert && {
          icon: 'swap-horizontal',
          title: 'Convert from another currency',
          onPress: onConvert,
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
