import { StatusBar } from 'react-native';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/common/ErrorBoundary';
import { PrivacyCover } from './screens/common/PrivacyCover';
import { PushListener } from './screens/notifications/PushListener';
import type { Services } from './services';

type AppProps = { services: Services };

export function App({ services }: AppProps) {
  return (
    <>
      <StatusBar barStyle="dark-content" />
      <AppProviders services={services}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
        <PushListener />
      </AppProviders>
      <PrivacyCover />
    </>
  );
}
