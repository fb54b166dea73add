import { Component } from 'react';
import { commonStrings } from '../../common/strings/common';
import { Screen } from '../layout/Screen';
import { EmptyState } from './StateViews';

/**
 * Keeps a render error in one screen from crashing the app, and offers a retry.
 * @extends {Component<{ children: import('react').ReactNode, onError: (error: Error) => void }>}
 */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  /** @param {Error} error */
  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="bandage-outline"
          title={commonStrings.crashTitle}
          message={commonStrings.crashMessage}
          action={{ label: commonStrings.retry, onPress: () => this.setState({ failed: false }) }}
        />
      </Screen>
    );
  }
}
