import { Component, type PropsWithChildren, type ReactNode } from 'react';

import type { CrashReporter } from '@/lib/core/services/crashReporter';

import { FailureScreen } from './FailureScreen';

type Props = PropsWithChildren<{ crashReporter: CrashReporter }>;
type State = { hasCrashed: boolean };

export class CrashBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError('render', error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <FailureScreen kind="crash" onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
