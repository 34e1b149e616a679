import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from './components/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { FailureScreen } from './startup/FailureScreen';
import { FontLoader, StoreLoader } from './startup/Startup';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <FontLoader>
            <ErrorBoundary FallbackComponent={FailureScreen}>
              <StoreLoader>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </StoreLoader>
            </ErrorBoundary>
          </FontLoader>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
