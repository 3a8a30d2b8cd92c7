// Catches a render error anywhere in the app and offers a retry.
import { Component } from 'react';
import AppFailureScreen from './AppFailureScreen';

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <AppFailureScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
