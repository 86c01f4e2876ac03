import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { EmptyMessage } from '../../components/messages/EmptyMessage';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectMergeInput, selectReplay } from '../../store/replays/selectors';
import { ReviewPane } from '../Review/ReviewPane';
import { Editor } from './components/Editor';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const { id } = route.params;
  const isHere = useAppSelector(state => !!selectReplay(state, id));
  const input = useAppSelector(state => selectMergeInput(state, id));
  if (input) {
    return (
      <ReviewPane key={id} id={id} input={input} onBack={navigation.goBack} />
    );
  }
  return isHere ? (
    <Editor key={id} id={id} onBack={navigation.goBack} />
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
