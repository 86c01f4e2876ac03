import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Blank } from '../../components/Blank';
import { Frame, Page } from '../../components/Frame';
import { titleOf, type Replay } from '../../core/replay/model';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectInHand } from '../../store/editorActions';
import { lineTaken } from '../../store/editorSlice';
import { selectReplay } from '../../store/replaySelectors';
import { useTheme } from '../../theme/theme';
import { EditorActions } from './components/EditorActions';
import { EditorFooter } from './components/EditorFooter';
import { FormulaDock } from './components/FormulaDock';
import { LineList } from './components/LineList';
import { ReceivedNotice, ReviewDetails } from './components/Review';
import { useReview } from './useReview';
import { useSharing } from './useSharing';

function Editor({ replay, onBack }: { replay: Replay; onBack(): void }) {
  const { compact } = useTheme();
  const dispatch = useAppDispatch();
  const editing = useAppSelector(state => selectInHand(state) !== null);
  const reviewing = useReview(replay);
  const sharing = useSharing(replay);
  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(lineTaken(null));
      },
      [dispatch],
    ),
  );
  return (
    <Frame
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
    </Frame>
  );
}

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const replay = useAppSelector(state => selectReplay(state, route.params.id));
  return replay ? (
    <Editor key={replay.id} replay={replay} onBack={navigation.goBack} />
  ) : (
    <Frame title="Replay" onBack={navigation.goBack}>
      <Page>
        <Blank
          icon="link-variant-off"
          title="This Replay is gone."
          advice="It was deleted, or its draft was replaced."
        />
      </Page>
    </Frame>
  );
}
