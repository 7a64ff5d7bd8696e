import { Component } from 'react';
import { t } from '../i18n/i18n.js';
import ErrorState from './ErrorState.js';
import Screen from './Screen.js';

/** Catches a render error. Its button remounts `children`, which returns to the first screen; services keep running. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          message={t('errors.crash.message')}
          action={{ label: t('errors.crash.restart'), onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
