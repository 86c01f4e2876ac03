import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { EmptyMessage } from '../../components/messages/EmptyMessage';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectMergeInput, selectReplay } from '../../store/replays/selectors';
import { ReviewPane } from '../Review/ReviewPane';
import { Editor } from './components/Editor';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const replay = useAppSelector(state => selectReplay(state, route.params.id));
  const input = useAppSelector(state =>
    selectMergeInput(state, route.params.id),
  );
  if (input) {
    return (
      <ReviewPane
        key={route.params.id}
        id={route.params.id}
        input={input}
        onBack={navigation.goBack}
      />
    );
  }
  return replay ? (
    <Editor key={replay.id} replay={replay} onBack={navigation.goBack} />
  ) : (
    <ScreenFrame title="Replay" onBack={navigation.goBack}>
      <ScrollPage>
        <EmptyMessage
          icon="link-variant-off"
          title="This Replay is gone."
          advice="It was deleted, or its draft was replaced."
        />
      </ScrollPage>
    </ScreenFrame>
  );
}
