import { Component, type ReactNode } from 'react';
import { ScrollPage } from '../layout/ScrollPage';
import { EmptyMessage } from '../messages/EmptyMessage';

/** After a render error, mounts the screens afresh over the same store. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { crashed: boolean }
> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? (
      <ScrollPage>
        <EmptyMessage
          icon="alert-circle-outline"
          title="This screen could not be shown."
          advice="Your tape, Replays and drafts are kept."
          action={{
            label: 'Back to the calculator',
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </ScrollPage>
    ) : (
      this.props.children
    );
  }
}
