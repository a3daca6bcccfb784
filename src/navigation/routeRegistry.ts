import type { ComponentType } from 'react';

import type { Account } from '../api';
import { accessLogRoutes } from '../screens/accessLog/routes';
import { accountRoutes } from '../screens/account/routes';
import { adminRoutes } from '../screens/admin/routes';
import { authRoutes } from '../screens/auth/routes';
import { managerRoutes } from '../screens/manager/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { providerRoutes } from '../screens/provider/routes';
import { recordsRoutes } from '../screens/records/routes';
import { reportsRoutes } from '../screens/reports/routes';
import { requestFormRoutes } from '../screens/requestForm/routes';
import type {
  AreaRoutes,
  Audience,
  HomeList,
  HomeListName,
  RootParamList,
  RouteName,
} from './types';

const AREAS: AreaRoutes<RootParamList>[] = [
  accessLogRoutes,
  accountRoutes,
  adminRoutes,
  authRoutes,
  managerRoutes,
  notificationsRoutes,
  providerRoutes,
  recordsRoutes,
  reportsRoutes,
  requestFormRoutes,
];
const HOME_LIST_ORDER: HomeListName[] = ['monitor', 'open', 'visits', 'records', 'reports', 'team'];

export function getAudiences(account: Account | null): Audience[] {
  if (account === null) {
    return ['signedOut'];
  }
  if (account.user.role === 'provider') {
    return [account.hasProviderProfile ? 'provider' : 'newProvider'];
  }
  return account.user.isAdmin ? ['manager', 'admin'] : ['manager'];
}

export function getInitialRouteName(audiences: Audience[]): RouteName {
  if (audiences.includes('signedOut')) {
    return 'SignIn';
  }
  return audiences.includes('newProvider') ? 'ProfileSetup' : 'Home';
}

export function getStackScreens(
  audiences: Audience[],
): { name: RouteName; component: ComponentType }[] {
  return AREAS.flatMap((area) => Object.entries(area.screens))
    .filter(([, screen]) => screen.audiences.some((audience) => audiences.includes(audience)))
    .map(([name, screen]) => ({
      name: name as RouteName,
      component: screen.component as ComponentType,
    }));
}

export function getHomeLists(audiences: Audience[]): HomeList[] {
  return AREAS.flatMap((area) => area.homeLists)
    .filter((list) => audiences.includes(list.audience))
    .sort(
      (first, second) => HOME_LIST_ORDER.indexOf(first.name) - HOME_LIST_ORDER.indexOf(second.name),
    );
}

export function getHeaderActions(): ComponentType[] {
  return AREAS.flatMap((area) => area.headerAction ?? []);
}
