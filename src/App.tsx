import { StatusBar } from 'react-native';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/common/ErrorBoundary';
import { PrivacyCover } from './screens/common/PrivacyCover';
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
      </AppProviders>
      <PrivacyCover />
    </>
  );
}
