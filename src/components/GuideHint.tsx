import { useAppDispatch } from '../hooks/useStore';
import { guideMoved } from '../store/uiSlice';
import { IconButton } from './Buttons';
import { Notice } from './Notice';

export function GuideHint({ message }: { message: string }) {
  const dispatch = useAppDispatch();
  const skip = () => dispatch(guideMoved(null));
  return (
    <Notice
      icon="gesture-tap"
      message={message}
      action={
        <IconButton icon="close" tone="accent" label="Skip" onPress={skip} />
      }
    />
  );
}
