import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface State {
  hasFailed: boolean;
}

/** An error boundary whose fallback is empty. */
export class CollapseOnError extends Component<PropsWithChildren, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
