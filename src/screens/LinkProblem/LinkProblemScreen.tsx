import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { EmptyMessage } from '../../components/messages/EmptyMessage';
import type { ScreenProps } from '../../navigation/routes';

export function LinkProblemScreen({
  route,
  navigation,
}: ScreenProps<'LinkProblem'>) {
  return (
    <ScreenFrame title="Replay link" onBack={navigation.goBack}>
      <ScrollPage>
        <EmptyMessage
          icon="link-variant-off"
          title={route.params.message}
          advice="Nothing on this device changed. If the link was cut short, copy the whole message and use “Paste a link” under Replays."
        />
      </ScrollPage>
    </ScreenFrame>
  );
}
