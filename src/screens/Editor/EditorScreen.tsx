import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { EmptyMessage } from '../../components/messages/EmptyMessage';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectReplay } from '../../store/replays/selectors';
import { Editor } from './components/Editor';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const replay = useAppSelector(state => selectReplay(state, route.params.id));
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
