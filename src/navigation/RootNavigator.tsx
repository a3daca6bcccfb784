import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { skipToken } from '@reduxjs/toolkit/query';

import { useGetAccountQuery } from '../api';
import { selectAccount, selectToken, useAppSelector } from '../store';
import { colors } from '../theme';
import { navigationRef } from '.';
import { HomeScreen } from './HomeScreen';
import { createLinking } from './linking';
import { getAudiences, getInitialRouteName, getStackScreens } from './routeRegistry';
import type { RootParamList } from './types';

const ACCOUNT_POLLING_INTERVAL_MS = 5 * 60_000;

const Stack = createNativeStackNavigator<RootParamList>();

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function RootNavigator() {
  const account = useAppSelector(selectAccount);
  const token = useAppSelector(selectToken);
  useGetAccountQuery(token === null ? skipToken : undefined, {
    pollingInterval: ACCOUNT_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
  });

  const audiences = getAudiences(account);
  const initialRouteName = getInitialRouteName(audiences);
  // When no open screen remains allowed, the stack falls back to its first screen.
  const screens = getStackScreens(audiences).sort(
    (first, second) =>
      Number(second.name === initialRouteName) - Number(first.name === initialRouteName),
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={createLinking(initialRouteName)}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {/* A new key closes every screen of the previous session or set-up step. */}
          <Stack.Group navigationKey={`${token}:${initialRouteName}`}>
            {initialRouteName === 'Home' && <Stack.Screen name="Home" component={HomeScreen} />}
            {screens.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
