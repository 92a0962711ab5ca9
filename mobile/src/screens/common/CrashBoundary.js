import { Component } from 'react';
import { EmptyState, Screen } from '../../components';
import { i18n } from '../../locales';

/** Keeps one screen's fault from blanking the whole app. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    const retry = () => this.setState({ hasCrashed: false });
    return (
      <Screen title={i18n.t('app.appName')}>
        <EmptyState
          role="alert"
          icon="alert-outline"
          tone="amber"
          title={i18n.t('app.crashTitle')}
          hint={i18n.t('app.crashHint')}
          action={{ label: i18n.t('common.retry'), onPress: retry }}
        />
      </Screen>
    );
  }
}
