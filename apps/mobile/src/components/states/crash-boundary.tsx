import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { wipeCache } from '../../core/cache/saved-cache';
import { EmptyState } from './empty-state';

interface State {
  hasCrashed: boolean;
}

/** Without it, an error while drawing closes the app. React offers this only to a class. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    hideSplash();
  }

  startAgain = (): void => {
    // A saved reply may be the cause, and would then crash every start.
    void wipeCache();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle"
        title="Something went wrong"
        body="Your plans and messages are safe."
        action={{ label: 'Start again', onPress: this.startAgain }}
      />
    );
  }
}
