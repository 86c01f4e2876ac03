import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { titleOf, type Replay } from '../../../core/replay/model';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectEditedLine } from '../../../store/editor/selectors';
import { editingEnded } from '../../../store/editor/slice';
import { useTheme } from '../../../theme/theme';
import { ReceivedNotice } from '../review/ReceivedNotice';
import { ReviewDetails } from '../review/ReviewDetails';
import { useReview } from '../review/useReview';
import { useSharing } from '../useSharing';
import { EditorActions } from './EditorActions';
import { EditorFooter } from './EditorFooter';
import { FormulaDock } from './FormulaDock';
import { LineList } from './LineList';

export function Editor({ replay, onBack }: { replay: Replay; onBack(): void }) {
  const { compact } = useTheme();
  const dispatch = useAppDispatch();
  const editing = useAppSelector(state => selectEditedLine(state) !== null);
  const reviewing = useReview(replay);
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
          reviewing={!!reviewing.review}
          onQrCode={sharing.showQrCode}
          onGone={onBack}
        />
      }
      dock={editing && <FormulaDock replay={replay} />}
      footer={
        !(editing && compact) && (
          <EditorFooter
            replay={replay}
            onApply={reviewing.apply}
            onShare={sharing.share}
          />
        )
      }
    >
      <LineList
        replay={replay}
        changes={reviewing.changes}
        above={<ReceivedNotice replay={replay} {...reviewing} />}
        below={<ReviewDetails {...reviewing} />}
      />
      {sharing.sheet}
    </ScreenFrame>
  );
}
