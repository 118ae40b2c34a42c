import {useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider} from 'react-redux';
import {ModalStack} from './components/ModalStack';
import type {AppRuntime} from './core/createAppRuntime';
import {NativeViewsContext} from './hooks/useNativeViews';
import {ServicesContext} from './hooks/useServices';
import {ThemeContext} from './hooks/useTheme';
import {RootNavigator} from './navigation/RootNavigator';
import {LoadingView} from './screens/Loading/LoadingView';
import {RecoveryContainer} from './screens/Recovery/RecoveryContainer';
import {ToastContainer} from './screens/Toast/ToastContainer';
import type {NativeViews} from './services/NativeViews';
import {DARK_THEME, LIGHT_THEME} from './theme/theme';

interface AppProps {
  runtime: AppRuntime;
  nativeViews: NativeViews;
}

export function App({runtime, nativeViews}: AppProps): ReactElement {
  const state = useSyncExternalStore(runtime.subscribe, runtime.getState);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const {SafeAreaProvider} = nativeViews;
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={runtime.services}>
            <NativeViewsContext value={nativeViews}>
              <ThemeContext value={theme}>
                <ModalStack>
                  {state.status === 'loading' && <LoadingView />}
                  {state.status === 'failed' && (
                    <RecoveryContainer runtime={runtime} error={state.error} />
                  )}
                  {state.status === 'ready' && (
                    <Provider store={state.store}>
                      <RootNavigator />
                      <ToastContainer />
                    </Provider>
                  )}
                </ModalStack>
              </ThemeContext>
            </NativeViewsContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
