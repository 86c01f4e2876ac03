import { Component, type ReactNode } from 'react';
import { Blank } from './Blank';
import { Page } from './Frame';

/** After a render error, mounts the screens afresh over the same store. */
export class CrashGuard extends Component<
  { children: ReactNode },
  { crashed: boolean }
> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? (
      <Page>
        <Blank
          icon="alert-circle-outline"
          title="This screen could not be shown."
          advice="Your tape, Replays and drafts are kept."
          action={{
            label: 'Back to the calculator',
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </Page>
    ) : (
      this.props.children
    );
  }
}
