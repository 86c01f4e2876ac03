import { Blank } from '../../components/Blank';
import { Frame, Page } from '../../components/Frame';
import type { ScreenProps } from '../../navigation/routes';

export function LinkProblemScreen({
  route,
  navigation,
}: ScreenProps<'LinkProblem'>) {
  return (
    <Frame title="Replay link" onBack={navigation.goBack}>
      <Page>
        <Blank
          icon="link-variant-off"
          title={route.params.message}
          advice="Nothing on this device changed. If the link was cut short, copy the whole message and use “Paste a link” under Replays."
        />
      </Page>
    </Frame>
  );
}
