import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/messages/Notice';
import type { Replay } from '../../../core/replay/model';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { guideMoved } from '../../../store/ui/slice';
import { useSave } from '../useSave';

interface Props {
  replay: Replay;
  onApply: (() => void) | null;
  onShare(): void;
}

export function EditorFooter({ replay, onApply, onShare }: Props) {
  const dispatch = useAppDispatch();
  const save = useSave(replay.id);
  const guided = useAppSelector(state => state.ui.guideStep === 'share');
  const share = (
    <TextButton
      look={onApply ? 'outlined' : 'filled'}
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
        {!onApply && <TextButton look="outlined" label="SAVE" onPress={save} />}
        {share}
        {onApply && <TextButton label="APPLY" onPress={onApply} />}
      </ButtonRow>
    </>
  );
}
