import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/messages/Notice';
import type { Replay } from '../../../core/library/replay';
import { useSave } from '../../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { guideMoved } from '../../../store/ui/slice';

interface Props {
  replay: Replay;
  onShare(): void;
}

export function EditorFooter({ replay, onShare }: Props) {
  const dispatch = useAppDispatch();
  const save = useSave(replay.id);
  const guided = useAppSelector(state => state.ui.guideStep === 'share');
  const share = (
    <TextButton
      label={replay.received ? 'SEND BACK' : 'SHARE REPLAY'}
      highlighted={guided}
      onPress={onShare}
    />
  );
  return (
    <>
      {guided && (
        <Notice
          icon="gesture-tap"
          message="Now share it as a link."
          action={
            <IconButton
              icon="close"
              tone="accent"
              label="Skip"
              onPress={() => dispatch(guideMoved(null))}
            />
          }
        />
      )}
      <ButtonRow>
        <TextButton look="outlined" label="SAVE" onPress={save} />
        {share}
      </ButtonRow>
    </>
  );
}
