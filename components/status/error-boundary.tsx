import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './recovery-screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Retrying remounts the children, which restarts navigation and keeps the store above. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen failure="render_error" onRetry={() => this.setState({ hasError: false })} />
    );
  }
}
