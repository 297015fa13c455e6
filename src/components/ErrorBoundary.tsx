import { Component, type ComponentType, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** Shown after a render error. `onReset` mounts `children` again, in their initial state. */
  Fallback: ComponentType<{ onReset: () => void }>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onReset={() => this.setState({ hasError: false })} />;
  }
}
