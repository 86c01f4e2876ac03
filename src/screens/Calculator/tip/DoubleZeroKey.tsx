import { KeyCap } from '../../../components/keypad/KeyCap';
import { useAppDispatch } from '../../../hooks/useStore';
import { pressKey } from '../../../store/calculator/actions';

export function DoubleZeroKey() {
  const dispatch = useAppDispatch();
  return (
    <KeyCap
      look="digit"
      label="00"
      name="double zero"
      feel="0"
      onPress={() => {
        dispatch(pressKey('0'));
        dispatch(pressKey('0'));
      }}
    />
  );
}
