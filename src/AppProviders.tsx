import './localization';

import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components';
import { LogoCover } from './screens/common/LogoCover';
import { type Services, ServicesContext } from './services';
import { type AppStore, createAppStore, startDeviceListeners, startLiveUpdates } from './store';

type AppProvidersProps = {
  services: Services;
  children: ReactNode;
};

/** Renders `children` once the stored session has been read. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void createAppStore(services).then(setStore);
  }, [services]);

  useEffect(() => store && startDeviceListeners(store, services.networkStatus), [store, services]);
  useEffect(() => store && startLiveUpdates(store, services), [store, services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {store ? <Provider store={store}>{children}</Provider> : <LogoCover />}
          </ServicesContext>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
