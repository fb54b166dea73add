import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { TapGuard } from './src/components/buttons/TapGuard';
import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { KeyboardRoot } from './src/components/layout/keyboard';
import { AppNavigator } from './src/navigators/AppNavigator';
import { reportError } from './src/utils/device/crashReports';

/** @param {Pick<import('./src/redux/store').RunningStore, 'store' | 'persistor'>} props */
export default function App({ store, persistor }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <ErrorBoundary onError={reportError}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <TapGuard>
                  <AppNavigator />
                </TapGuard>
              </PersistGate>
            </Provider>
          </ErrorBoundary>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
