import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { MonitorScope } from '../api';
import type { AccessLogParamList } from '../screens/accessLog/routes';
import type { AccountParamList } from '../screens/account/routes';
import type { AdminParamList } from '../screens/admin/routes';
import type { AuthParamList } from '../screens/auth/routes';
import type { ManagerParamList } from '../screens/manager/routes';
import type { NotificationsParamList } from '../screens/notifications/routes';
import type { ProviderParamList } from '../screens/provider/routes';
import type { RecordsParamList } from '../screens/records/routes';
import type { ReportsParamList } from '../screens/reports/routes';
import type { RequestFormParamList } from '../screens/requestForm/routes';

export type HomeListName = 'monitor' | 'open' | 'visits' | 'records' | 'reports' | 'team';

type HomeParams = {
  list?: HomeListName;
  /** Opens that request's preview over the `open` list. */
  previewRequestId?: string;
  /** A new value clears the Monitor's filters and selects `monitorScope`, which lists that request. */
  createdRequestId?: string;
  monitorScope?: MonitorScope;
};

export type RootParamList = { Home: HomeParams | undefined } & AccessLogParamList &
  AccountParamList &
  AdminParamList &
  AuthParamList &
  ManagerParamList &
  NotificationsParamList &
  ProviderParamList &
  RecordsParamList &
  ReportsParamList &
  RequestFormParamList;

export type RouteName = keyof RootParamList;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;
export type AppNavigation = NativeStackNavigationProp<RootParamList>;

/** Who is using the app. An admin is also a `manager`; `newProvider` has no profile yet. */
export type Audience = 'signedOut' | 'newProvider' | 'provider' | 'manager' | 'admin';

export interface StackScreen<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  audiences: Audience[];
}

export interface HomeList {
  name: HomeListName;
  audience: Audience;
  /** The text in the header's switch. */
  getLabel: () => string;
  getTitle: () => string;
  component: ComponentType;
  /** Runs for as long as Home is mounted, whichever list is shown. */
  useBadgeCount?: () => number | undefined;
  /** Runs the list's query in the same way, so that the list opens offline before its first visit. */
  usePrefetch?: () => void;
}

/** What one directory under `screens/` adds to the navigator. */
export interface AreaRoutes<ParamList> {
  screens: { [Name in keyof ParamList & RouteName]?: StackScreen<Name> };
  homeLists: HomeList[];
  /** Drawn in the home header, beside the avatar. */
  headerAction?: ComponentType;
}
