import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';

import type { AppNavigation, RootParamList } from './types';

/** For navigating from outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootParamList>();

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export type * from './types';
