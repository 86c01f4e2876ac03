import { useState } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/messages/Notice';
import { TextScaleLimit } from '../../../components/text/TextScaleLimit';
import { isEqual } from '../../../core/equal';
import { titleOf } from '../../../core/replay/model';
import { isUnnamed } from '../../../core/replay/templates';
import { useSave } from '../../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectReplay } from '../../../store/replays/selectors';
import { guideMoved } from '../../../store/ui/slice';
import { DOCK_TEXT_SCALE, useStyles } from '../styles/Editor.styles';
import { ReplayAnswer } from './ReplayAnswer';

interface Props {
  id: string;
  name: string;
  onRename(): void;
  onShare(): void;
}

export function EditorFooter({ id, name, onRename, onShare }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const save = useSave(id);
  const guided = useAppSelector(({ ui }) =>
    isEqual(ui.guideStep, { share: id }),
  );
  const isSaved = useAppSelector(state => id in state.replays.saved);
  const isReceived = useAppSelector(
    state => !!selectReplay(state, id)?.received,
  );
  const [wasSaved] = useState(isSaved);
  const offersName = isSaved && !wasSaved && isUnnamed({ name });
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
          message={`It is called “${titleOf({ name })}”.`}
          action={
            <View>
              <TextButton look="bare" label="Name it" onPress={onRename} />
            </View>
          }
        />
      )}
      <View style={styles.footer}>
        <ReplayAnswer id={id} />
        <View style={styles.footerButtons}>
          <ButtonRow>
            <TextButton look="outlined" label="SAVE" onPress={save} />
            <TextButton
              label={isReceived ? 'SEND BACK' : 'SHARE REPLAY'}
              highlighted={guided}
              onPress={onShare}
            />
          </ButtonRow>
        </View>
      </View>
    </TextScaleLimit>
  );
}
