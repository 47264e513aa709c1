import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/** Replaces a subtree that failed to render. Retry mounts the subtree again from its first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function RenderErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="grow justify-center">
        <ErrorState message={t('states.crash')} onRetry={onRetry} />
      </View>
    </Screen>
  );
}
