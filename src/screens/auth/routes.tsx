import type { AreaRoutes } from '../../navigation/types';
import { SignInScreen } from './SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  AcceptInvite: { inviteToken?: string } | undefined;
  ResetPassword: { resetToken?: string } | undefined;
};

export const authRoutes: AreaRoutes<AuthParamList> = {
  screens: {
    SignIn: { component: SignInScreen, audiences: ['signedOut'] },
  },
  homeLists: [],
};
