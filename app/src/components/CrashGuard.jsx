import { Component } from 'react';
import { i18next } from '../config/i18n';
import { reloadApp } from '../helpers/lifecycle.helper';
import { EmptyView } from './EmptyView';
import { Box } from './primitives';

const fullScreen = (children) => (
  <Box flex={1} bg="ground" justifyContent="center">
    {children}
  </Box>
);

/** Keeps a fault in one screen from taking the app, and its sync, down with it. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { children, frame = fullScreen } = this.props;
    if (!this.state.crashed) return children;
    return frame(
      <EmptyView
        icon="alert-circle-outline"
        title={i18next.t('states.crashTitle')}
        message={i18next.t('states.crashMessage')}
        action={{ label: i18next.t('states.reload'), onPress: () => reloadApp() }}
      />,
    );
  }
}
