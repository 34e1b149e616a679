import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator } from 'react-native';
import { Provider } from 'react-redux';

import { CairnMark } from '../components/CairnMark';
import { iconFontAssets } from '../components/Icon';
import { Screen } from '../components/Screen';
import { Column } from '../components/Stack';
import { useServices } from '../services/ServicesContext';
import type { AppStore } from '../store/store';
import { fontAssets, useColors } from '../theme';
import { loadStore } from './loadStore';

/** Continues the native splash screen, with a spinner for the catalog import of a first launch. */
function LaunchScreen() {
  const colors = useColors();
  return (
    <Screen>
      <Column fill gap="xxl" align="center" style={{ justifyContent: 'center' }}>
        <CairnMark size={96} />
        <ActivityIndicator aria-label="Loading" color={colors.primary} />
      </Column>
    </Screen>
  );
}

export function FontLoader({ children }: { children: ReactNode }) {
  const [isLoaded, error] = useFonts({ ...fontAssets, ...iconFontAssets });
  const isSettled = isLoaded || error !== null;
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);
  return isSettled ? children : <LaunchScreen />;
}

/** Provides the store once the database is open. A failure goes to the error boundary. */
export function StoreLoader({ children }: { children: ReactNode }) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    void services.orientation.setMode('portrait');
    loadStore(services).then(setStore, showBoundary);
  }, [services, showBoundary]);
  return store ? <Provider store={store}>{children}</Provider> : <LaunchScreen />;
}
