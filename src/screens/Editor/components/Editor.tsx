import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { TextPrompt } from '../../../components/overlays/TextPrompt';
import type { Replay } from '../../../core/library/replay';
import { MAX_NAME, titleOf } from '../../../core/replay/model';
import { isUnnamed } from '../../../core/replay/templates';
import { shortened } from '../../../core/text';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  selectEditedLine,
  selectShownReplay,
} from '../../../store/editor/selectors';
import { editingEnded } from '../../../store/editor/slice';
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

export function Editor({ replay, onBack }: { replay: Replay; onBack(): void }) {
  const { id } = replay;
  const { landscape, tablet, compact } = useTheme();
  const dispatch = useAppDispatch();
  const shown = useAppSelector(state => selectShownReplay(state, id)) ?? replay;
  const editedId = useAppSelector(state => selectEditedLine(state)?.lineId);
  const editing = editedId !== undefined;
  const [renaming, setRenaming] = useState(false);
  const rename = useCallback(() => setRenaming(true), []);
  const sharing = useSharing(replay);
  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(editingEnded());
      },
      [dispatch],
    ),
  );
  const title = titleOf(replay);
  const showQrCode = useLatestCallback(sharing.showQrCode);
  const actions = useMemo(
    () => (
      <EditorActions
        id={id}
        onRename={rename}
        onQrCode={showQrCode}
        onGone={onBack}
      />
    ),
    [id, rename, showQrCode, onBack],
  );
  const sideways = landscape && !tablet;
  const answer = <DockBar replay={replay} />;
  const options = <LineOptions key={`options ${editedId}`} replay={shown} />;
  return (
    <ScreenFrame
      title={editing && compact ? shortened(title, SHORT_TITLE) : title}
      onBack={onBack}
      onRename={rename}
      actions={actions}
      dock={
        editing && (
          <LineDock
            replay={shown}
            above={!sideways && answer}
            options={!sideways && options}
          />
        )
      }
      footer={
        !editing && (
          <EditorFooter
            replay={replay}
            onRename={rename}
            onShare={sharing.share}
          />
        )
      }
    >
      <LineList replay={shown} />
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
          initial={isUnnamed(replay) ? '' : replay.name}
          limit={MAX_NAME}
          onSave={name => dispatch(replayRenamed({ id, name: name.trim() }))}
          onClose={() => setRenaming(false)}
        />
      )}
    </ScreenFrame>
  );
}
