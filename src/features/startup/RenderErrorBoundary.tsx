import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

type Props = {
  /** Rendered above the error, for the Back button. */
  header?: ReactNode;
  children: ReactNode;
};

type State = {
  hasFailed: boolean;
};

/** Replaces `children` with an error screen in the user's theme and language when they throw. */
export class RenderErrorBoundary extends Component<Props, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        cause="render"
        header={this.props.header}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
