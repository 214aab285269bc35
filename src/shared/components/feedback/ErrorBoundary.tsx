import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { ScreenContent } from '../layout/ScreenContent';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="warning-outline"
          tone="error"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
        />
      </ScreenContent>
    </Screen>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
