import { Chip } from '../../../components/buttons/Chip';
import { useAppDispatch } from '../../../hooks/useStore';
import { editLine } from '../../../store/editor/actions';
import type { LineOptionProps } from '../props';

/** Who paid one line. A second tap leaves it to the Replay's payer again. */
export function PayerChips({ replay, line }: LineOptionProps) {
  const dispatch = useAppDispatch();
  const payer = line.paidBy ?? replay.paidBy;
  return replay.people.map(({ id, name }) => (
    <Chip
      key={id}
      label={name}
      name={`Paid by ${name}`}
      selected={id === payer}
      onPress={() =>
        dispatch(
          editLine(replay.id, line.id, {
            paidBy: id === payer || id === replay.paidBy ? null : id,
          }),
        )
      }
    />
  ));
}
