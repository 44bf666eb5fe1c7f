import { Component } from 'react';

/** Removes a map that throws, so that the student list stays on screen. */
export default class MapErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
