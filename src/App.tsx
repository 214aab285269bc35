import './shared/styles/global.css';

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { MatchdayUpdates } from './features/matchday/MatchdayUpdates';
import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import { loadRuntime, type Runtime } from './providers/runtime';
import { ErrorBoundary } from './shared/components/feedback/ErrorBoundary';
import { Logo } from './shared/components/ui/Logo';
import type { Services } from './shared/services/types';
import { colors } from './shared/styles/theme';

/** Continues the native splash screen while storage is read. */
function Splash(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center">
      <Logo size={120} />
    </View>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    void loadRuntime(services).then(setRuntime);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {runtime ? (
          <AppProviders runtime={runtime}>
            <ErrorBoundary>
              <MatchdayUpdates />
              <RootNavigator />
            </ErrorBoundary>
          </AppProviders>
        ) : (
          <Splash />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
