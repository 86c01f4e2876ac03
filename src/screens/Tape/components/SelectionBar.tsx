import { TextButton } from '../../../components/buttons/TextButton';
import { TotalBar } from '../../../components/layout/TotalBar';
import { localize } from '../../../core/amount/style';
import { subtotalOf, type TapeEntry } from '../../../core/tape/tape';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { selectListed } from '../../../store/tape/selectors';
import {
  selectionCleared,
  subtotalToggled,
} from '../../../store/tape/viewSlice';
import { useTapeActions } from '../useTapeActions';

/** The sum of the selection, live. Subtotal lists just what is in it. */
export function SelectionBar({ selection }: { selection: TapeEntry[] }) {
  const dispatch = useAppDispatch();
  const { reuse, replay } = useTapeActions();
  const listed = useAppSelector(selectListed);
  const onlySelected = useAppSelector(
    state => state.tapeView.filter.onlySelected,
  );
  const hidden = selection.filter(entry => !listed.includes(entry)).length;
  const sum = subtotalOf(selection);
  const shown = sum.ok ? localize(sum.text, numberStyle) : sum.cause;
  useAnnouncement(`Subtotal ${shown}`);

  function use() {
    if (sum.ok) {
      dispatch(selectionCleared());
      reuse({ useResult: sum.text });
    }
  }

  return (
    <TotalBar
      label={`${selection.length} selected${
        hidden ? `, ${hidden} hidden` : ''
      }`}
      total={shown}
      testID="subtotal"
    >
      <TextButton
        look="outlined"
        label="REPLAY"
        onPress={async () =>
          (await replay(selection)) && dispatch(selectionCleared())
        }
      />
      <TextButton
        look="outlined"
        label="Subtotal"
        selected={onlySelected}
        onPress={() => dispatch(subtotalToggled())}
      />
      <TextButton label="Use" disabled={!sum.ok} onPress={use} />
    </TotalBar>
  );
}
