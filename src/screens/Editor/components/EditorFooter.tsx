import { ButtonRow, TextButton } from '../../../components/Buttons';
import { GuideHint } from '../../../components/GuideHint';
import type { Replay } from '../../../core/replay/model';
import { useAppSelector } from '../../../hooks/useStore';
import { useSave } from '../useSave';

interface Props {
  replay: Replay;
  onApply: (() => void) | null;
  onShare(): void;
}

export function EditorFooter({ replay, onApply, onShare }: Props) {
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
      {guided && <GuideHint message="Now share it as a link." />}
      <ButtonRow>
        {!onApply && <TextButton look="outlined" label="SAVE" onPress={save} />}
        {share}
        {onApply && <TextButton label="APPLY" onPress={onApply} />}
      </ButtonRow>
    </>
  );
}
