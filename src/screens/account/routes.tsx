import type { AreaRoutes, Audience } from '../../navigation/types';
import { AccountDetailsScreen } from './AccountDetailsScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { CloseAccountScreen } from './CloseAccountScreen';
import { SettingsScreen } from './SettingsScreen';

export type AccountParamList = {
  Settings: undefined;
  AccountDetails: undefined;
  ChangePassword: undefined;
  CloseAccount: undefined;
};

const SIGNED_IN_AUDIENCES: Audience[] = ['provider', 'manager'];

export const accountRoutes: AreaRoutes<AccountParamList> = {
  screens: {
    Settings: { component: SettingsScreen, audiences: SIGNED_IN_AUDIENCES },
    AccountDetails: { component: AccountDetailsScreen, audiences: SIGNED_IN_AUDIENCES },
    ChangePassword: { component: ChangePasswordScreen, audiences: SIGNED_IN_AUDIENCES },
    CloseAccount: { component: CloseAccountScreen, audiences: SIGNED_IN_AUDIENCES },
  },
  homeLists: [],
};
