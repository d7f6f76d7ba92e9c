import { Component, type ReactNode } from 'react';

import { RecoveryScreen, type AppFailure } from './recovery-screen';

interface ErrorBoundaryState {
  failure: AppFailure | null;
}

/** Retrying remounts the children, which restarts navigation and keeps the store above. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { kind: 'render_error', error } };
  }

  render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <RecoveryScreen failure={failure} onRetry={() => this.setState({ failure: null })} />;
  }
}
