import {useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider} from 'react-redux';
import {ModalStack} from './components/ModalStack';
import type {AppRuntime} from './core/createAppRuntime';
import {NativeViewsContext} from './hooks/useNativeViews';
import {ServicesContext} from './hooks/useServices';
import {RootNavigator} from './navigation/RootNavigator';
import {LoadingView} from './screens/Loading/LoadingView';
import {RecoveryContainer} from './screens/Recovery/RecoveryContainer';
import {ToastContainer} from './screens/Toast/ToastContainer';
import type {NativeViews} from './services/NativeViews';

interface AppProps {
  runtime: AppRuntime;
  nativeViews: NativeViews;
}

export function App({runtime, nativeViews}: AppProps): ReactElement {
  const state = useSyncExternalStore(runtime.subscribe, runtime.getState);
  const {SafeAreaProvider} = nativeViews;
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={runtime.services}>
            <NativeViewsContext value={nativeViews}>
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
            </NativeViewsContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
