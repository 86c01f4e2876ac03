import { useState } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/messages/Notice';
import { TextScaleLimit } from '../../../components/text/TextScaleLimit';
import { isEqual } from '../../../core/equal';
import type { Replay } from '../../../core/library/replay';
import { titleOf } from '../../../core/replay/model';
import { isUnnamed } from '../../../core/replay/templates';
import { useSave } from '../../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { guideMoved } from '../../../store/ui/slice';
import { DOCK_TEXT_SCALE, useStyles } from '../styles/Editor.styles';
import { AnswerBar } from './AnswerBar';

interface Props {
  replay: Replay;
  onRename(): void;
  onShare(): void;
}

export function EditorFooter({ replay, onRename, onShare }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const save = useSave(replay.id);
  const guided = useAppSelector(({ ui }) =>
    isEqual(ui.guideStep, { share: replay.id }),
  );
  const isSaved = useAppSelector(state => replay.id in state.replays.saved);
  const [wasSaved] = useState(isSaved);
  const offersName = isSaved && !wasSaved && isUnnamed(replay);
  return (
    <TextScaleLimit max={DOCK_TEXT_SCALE}>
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
      {offersName && !guided && (
        <Notice
          icon="pencil-outline"
          message={`It is called “${titleOf(replay)}”.`}
          action={
            <View>
              <TextButton look="bare" label="Name it" onPress={onRename} />
            </View>
          }
        />
      )}
      <View style={styles.footer}>
        <AnswerBar content={replay} />
        <View style={styles.footerButtons}>
          <ButtonRow>
            <TextButton look="outlined" label="SAVE" onPress={save} />
            <TextButton
              label={replay.received ? 'SEND BACK' : 'SHARE REPLAY'}
              highlighted={guided}
              onPress={onShare}
            />
          </ButtonRow>
        </View>
      </View>
    </TextScaleLimit>
  );
}
