import { ExpoRoot } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, useDeferredValue, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen } from './components/FailureScreen';
import { COLUMN_WIDTH } from './constants/layout';
import { ThemeContext, useThemeInForce } from './hooks/use-theme';
import { strings } from './i18n';
import type { Device } from './platform/device';
import { useAppStore } from './store/app-store';
import { launch } from './store/launch';

void preventAutoHideAsync();

/** ExpoRoot rebuilds every screen when it renders again, which would wipe a form at each change of theme. */
const Routes = memo(function Routes(): ReactNode {
  return <ExpoRoot context={require.context('../app')} />;
});

export function App({ device }: { device: Device }): ReactNode {
  const theme = useThemeInForce();
  const ready = useAppStore((state) => state.runtime !== null);
  const failure = useAppStore((state) => state.startFailure);

  useLayoutEffect(() => void launch(device), [device]);
  // The router waits one render, so that it is built while the database opens.
  const launched = useDeferredValue(true, false);
  useEffect(() => {
    if (ready || failure) hideSplash();
  }, [ready, failure]);

  return (
    <ThemeContext value={theme}>
      <View style={[styles.window, { backgroundColor: theme.background }]}>
        <View style={styles.column}>
          <ErrorBoundary fallback={(retry) => <FailureScreen {...strings.crash} onRetry={retry} />}>
            {failure && (
              <FailureScreen {...strings.startFailures[failure]} onRetry={() => launch(device)} />
            )}
            {launched && !failure && <Routes />}
          </ErrorBoundary>
        </View>
      </View>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
