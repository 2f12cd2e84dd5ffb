import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '../i18n';
import { colors } from '../theme';
import { EmptyState } from './EmptyState';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Recovers from a render error by remounting the screens. The session and the draft are kept. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <EmptyState
          icon="alert-triangle"
          tone="danger"
          title={i18n.t('errors.crash.title')}
          message={i18n.t('errors.crash.message')}
          action={{
            label: i18n.t('errors.crash.restart'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
});
