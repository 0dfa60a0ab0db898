import { Component, type ReactNode } from 'react';

import { reportUnexpectedError } from '@/src/utils/errors';

import { Button } from './Button';
import { dialogStack } from './dialogs/dialogStack';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Reports a rendering error and unmounts its children. An open project closes and saves when it is unmounted. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    reportUnexpectedError(error);
    for (const dialog of dialogStack.getState()) dialog.dismiss?.();
    dialogStack.setState([]);
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="error"
          title="Something went wrong"
          message="Chopwax had to close this screen. Your projects are safe."
        >
          <Button label="Continue" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
