import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onError: () => void;
  onRestart: () => void;
  children: ReactNode;
}

/** Replaces the app with an offer to restart when rendering throws. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        className="flex-1 bg-background"
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your songs are saved. Restart Barline to carry on."
        action={{ label: 'Restart', variant: 'primary', onPress: this.props.onRestart }}
      />
    );
  }
}
