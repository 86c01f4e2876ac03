import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import type { Replay } from '../../../core/library/replay';
import { compareContents } from '../../../core/merge/changes';
import { titleOf } from '../../../core/replay/model';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { selectEditedLine } from '../../../store/editor/selectors';
import { editingEnded } from '../../../store/editor/slice';
import { useTheme } from '../../../theme/theme';
import { useSharing } from '../useSharing';
import { EditorActions } from './EditorActions';
import { EditorFooter } from './EditorFooter';
import { FormulaDock } from './FormulaDock';
import { LineList } from './LineList';
import { ReceivedNotice } from './ReceivedNotice';

export function Editor({ replay, onBack }: { replay: Replay; onBack(): void }) {
  const { compact } = useTheme();
  const dispatch = useAppDispatch();
  const editing = useAppSelector(state => selectEditedLine(state) !== null);
  const { received } = replay;
  const changes = useMemo(
    () =>
      received &&
      compareContents(received.version.content, replay, numberStyle),
    [received, replay],
  );
  const sharing = useSharing(replay);
  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(editingEnded());
      },
      [dispatch],
    ),
  );
  return (
    <ScreenFrame
      title={titleOf(replay)}
      onBack={onBack}
      actions={
        <EditorActions
          replay={replay}
          onQrCode={sharing.showQrCode}
          onGone={onBack}
        />
      }
      dock={editing && <FormulaDock replay={replay} />}
      footer={
        !(editing && compact) && (
          <EditorFooter replay={replay} onShare={sharing.share} />
        )
      }
    >
      <LineList
        replay={replay}
        changes={changes}
        above={received && <ReceivedNotice link={received} />}
      />
      {sharing.sheet}
    </ScreenFrame>
  );
}
