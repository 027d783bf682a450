import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useObservable } from '@/shared/hooks/use-services';
import { createTheme, ThemeContext, type ColorScheme } from '@/shared/theme/theme';
import { AppErrorBoundary, ReadErrorScreen } from './ErrorScreens';
import { Navigation } from './Navigation';
import { Providers } from './Providers';
import type { AppRuntime } from './start-app';

interface Props {
  runtime: AppRuntime;
  colorScheme: ColorScheme;
}

/** Needs the safe-area contexts. While the store loads it shows only the background, like the launch screen. */
export function App({ runtime, colorScheme }: Props): ReactElement {
  const state = useObservable(runtime.launchState);
  const defaultTheme = createTheme(colorScheme, 0);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: defaultTheme.colors.background }]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <KeyboardProvider>
        <I18nextProvider i18n={runtime.i18n}>
          <ThemeContext value={defaultTheme}>
            {state.status === 'failed' && <ReadErrorScreen error={state.error} onRetry={runtime.launch} />}
            {state.status === 'ready' && (
              <AppErrorBoundary>
                <Providers services={state.services} colorScheme={colorScheme}>
                  <Navigation links={runtime.links} />
                </Providers>
              </AppErrorBoundary>
            )}
          </ThemeContext>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
