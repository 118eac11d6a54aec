import { Component, type ReactNode } from 'react';

import { Recovery } from './Recovery';

export class RenderGuard extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? <Recovery problem="render" /> : this.props.children;
  }
}
