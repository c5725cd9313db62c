import PropTypes from 'prop-types';
import { Component } from 'react';

import { ErrorFallback } from './ErrorFallback';

/** Replaces a tree that failed to render with a way back to the site list. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
  }
}

ErrorBoundary.propTypes = { children: PropTypes.node };
