import { IconButton } from '../../../components/buttons/IconButton';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { guideMoved } from '../../../store/ui/slice';

export function SkipGuide() {
  const dispatch = useAppDispatch();
  const guided = useAppSelector(state => state.ui.guideStep === 'send');
  return guided ? (
    <IconButton
      icon="close"
      tone="accent"
      label="Skip"
      onPress={() => dispatch(guideMoved(null))}
    />
  ) : null;
}
