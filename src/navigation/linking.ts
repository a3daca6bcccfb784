import type { LinkingOptions } from '@react-navigation/native';

import type { RootParamList, RouteName } from './types';

/** `initialRouteName` goes under the linked screen, so that Back has somewhere to go. */
export function createLinking(initialRouteName: RouteName): LinkingOptions<RootParamList> {
  return {
    prefixes: ['homerounds://'],
    config: {
      initialRouteName,
      screens: {
        AcceptInvite: 'invite/:inviteToken?',
        ResetPassword: 'reset-password/:resetToken?',
      },
    },
  };
}
