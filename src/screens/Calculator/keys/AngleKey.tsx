import { KeyCap } from '../../../components/keypad/KeyCap';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { settingsChanged } from '../../../store/settings/slice';

export function AngleKey() {
  const dispatch = useAppDispatch();
  const radians = useAppSelector(state => state.settings.radians);
  return (
    <KeyCap
      look="function"
      label={radians ? 'RAD' : 'DEG'}
      name={radians ? 'RAD, angles in radians' : 'DEG, angles in degrees'}
      onPress={() => dispatch(settingsChanged({ radians: !radians }))}
    />
  );
}
