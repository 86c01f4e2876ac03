import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { TextPrompt } from '../../../components/overlays/TextPrompt';
import { MAX_NAME, titleOf } from '../../../core/replay/model';
import { isUnnamed } from '../../../core/replay/templates';
import { shortened } from '../../../core/text';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectEditedLine } from '../../../store/editor/selectors';
import { editingEnded } from '../../../store/editor/slice';
import { selectReplay } from '../../../store/replays/selectors';
import { replayRenamed } from '../../../store/replays/slice';
import { useTheme } from '../../../theme/theme';
import { DockBar } from '../dock/DockBar';
import { DockSide } from '../dock/DockSide';
import { LineDock } from '../dock/LineDock';
import { LineOptions } from '../dock/LineOptions';
import { LineList } from '../lines/LineList';
import { useSharing } from '../useSharing';
import { EditorActions } from './EditorActions';
import { EditorFooter } from './EditorFooter';

/** With the dock open, a small screen has no room for more of the title. */
const SHORT_TITLE = 22;

/** Each part follows only what it shows, so a key renders the formula, the answer and the rows that change. */
export function Editor({ id, onBack }: { id: string; onBack(): void }) {
  const { landscape, tablet, compact } = useTheme();
  const dispatch = useAppDispatch();
  const name = useAppSelector(state => selectReplay(state, id)?.name ?? '');
  const editing = useAppSelector(state => !!selectEditedLine(state));
  const [renaming, setRenaming] = useState(false);
  const rename = () => setRenaming(true);
  const sharing = useSharing(id);
  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(editingEnded());
      },
      [dispatch],
    ),
  );
  const title = titleOf({ name });
  const sideways = landscape && !tablet;
  const answer = <DockBar id={id} />;
  const options = <LineOptions />;
  return (
    <ScreenFrame
      title={editing && compact ? shortened(title, SHORT_TITLE) : title}
      onBack={onBack}
      onRename={rename}
      actions={
        <EditorActions
          id={id}
          onRename={rename}
          onQrCode={sharing.showQrCode}
          onGone={onBack}
        />
      }
      dock={
        editing && (
          <LineDock
            above={!sideways && answer}
            options={!sideways && options}
          />
        )
      }
      footer={
        !editing && (
          <EditorFooter
            id={id}
            name={name}
            onRename={rename}
            onShare={sharing.share}
          />
        )
      }
    >
      <LineList id={id} />
      {editing && sideways && (
        <DockSide>
          {answer}
          {options}
        </DockSide>
      )}
      {sharing.sheet}
      {renaming && (
        <TextPrompt
          title="Rename"
          label="Name"
          initial={isUnnamed({ name }) ? '' : name}
          limit={MAX_NAME}
          onSave={text => dispatch(replayRenamed({ id, name: text.trim() }))}
          onClose={() => setRenaming(false)}
        />
      )}
    </ScreenFrame>
  );
}
