import type { AreaRoutes, Audience } from '../../navigation/types';
import { AcceptInviteScreen } from './AcceptInviteScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
  AcceptInvite: { inviteToken?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { resetToken?: string; sentTo?: string } | undefined;
};

/** An e-mailed link can open at any time. */
const ALL_AUDIENCES: Audience[] = ['signedOut', 'newProvider', 'provider', 'manager'];

export const authRoutes: AreaRoutes<AuthParamList> = {
  screens: {
    SignIn: { component: SignInScreen, audiences: ['signedOut'] },
    SignUp: { component: SignUpScreen, audiences: ['signedOut'] },
    AcceptInvite: { component: AcceptInviteScreen, audiences: ALL_AUDIENCES },
    ForgotPassword: { component: ForgotPasswordScreen, audiences: ALL_AUDIENCES },
    ResetPassword: { component: ResetPasswordScreen, audiences: ALL_AUDIENCES },
  },
  homeLists: [],
};
