import { KeyCap } from '../../../components/keypad/KeyCap';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { tipChanged } from '../../../store/calculator/formsSlice';

export const TIP_PRESETS = [10, 15, 18, 20] as const;

export function TipKey({ percent }: { percent: number }) {
  const dispatch = useAppDispatch();
  const selected = useAppSelector(
    state => state.forms.tip.tipPercent === percent,
  );
  return (
    <KeyCap
      look="choice"
      label={`${percent}%`}
      name={`${percent}%`}
      selected={selected}
      onPress={() => dispatch(tipChanged({ tipPercent: percent }))}
    />
  );
}
