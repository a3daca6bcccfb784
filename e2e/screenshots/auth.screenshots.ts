import type { CreatedInvite } from '../../src/api/generated';
import { enterInviteCode, signIn } from '../steps/auth';
import { createAgency } from '../support';
import { captureStates, DEMO_PASSWORD, signedOut } from './capture-states';
import {
  fill,
  goBack,
  goOffline,
  launchApp,
  press,
  scrollToEnd,
  stallWrites,
  type Step,
  waitForText,
} from './steps';

const enterNewInviteCode: Step = async (page, server) => {
  const admin = await createAgency(server);
  const { inviteToken } = await admin.api.post<CreatedInvite>('/auth/invite', {
    email: 'sam@lakeside.example',
    role: 'provider',
  });
  await enterInviteCode(page, inviteToken);
};

captureStates(signedOut, {
  'sign-in': [launchApp],
  'sign-in-invalid': [press('Sign in')],
  'sign-in-refused': [(page) => signIn(page, 'dana@lakeside.example', 'not her password')],
  'sign-in-disabled': [
    launchApp,
    (page) => signIn(page, 'tomas@lakeside.example', DEMO_PASSWORD),
    waitForText('Account disabled'),
  ],
  'sign-in-submitting': [stallWrites, press('Sign in')],
  'sign-in-offline': [launchApp, goOffline],
});
captureStates(signedOut, {
  'sign-up': [launchApp, press('Create an organisation')],
  'sign-up-invalid': [press('Create organisation')],
  'sign-up-end': [scrollToEnd],
  'sign-up-provider': [press(/^Provider/, 'radio')],
  'invite-code': [launchApp, press('I have an invite')],
  'invite-unusable': [goBack, (page) => enterInviteCode(page, '0'.repeat(32))],
  'invite-join': [launchApp, enterNewInviteCode, waitForText('Join Lakeside')],
  'forgot-password': [launchApp, press('Forgot password?')],
  'reset-password': [
    fill('E-mail', 'owen@lakeside.example'),
    press('Send reset link'),
    waitForText('Check your e-mail'),
  ],
});
