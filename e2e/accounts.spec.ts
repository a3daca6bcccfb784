import {
  confirmSheet,
  enterInviteCode,
  expectHeading,
  fillField,
  joinOrganisation,
  pressButton,
  readLinkToken,
  selectSetting,
  signIn,
  signUp,
} from './steps/auth';
import { getMonitorRow } from './steps/monitor';
import { sendInvites } from './steps/team';
import {
  createAgency,
  createEmail,
  createMember,
  createProvider,
  createVisitRequest,
  expect,
  getMondayTime,
  PASSWORD,
  test,
} from './support';

const NEW_PASSWORD = 'a newer passphrase';

test('Acceptance check 1: a first sign-up lands on an empty Monitor with the create prompt', async ({
  openApp,
}) => {
  const page = await openApp();

  await signUp(page, createEmail());

  await expect(page.getByText('No requests yet — create your first')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New request' }).first()).toBeEnabled();
});

test('an e-mailed invite link locks the role and works once', async ({ server, openApp }) => {
  const email = createEmail();
  await sendInvites(await openApp(await createAgency(server)), email);
  const invitePath = `/invite/${await readLinkToken(server, email)}`;

  const page = await openApp(undefined, invitePath);
  await expectHeading(page, 'Join Lakeside Home Health');
  await expect(page.getByRole('radio')).toHaveCount(0);
  await joinOrganisation(page, 'Priya Nair');
  await expect(page.getByRole('button', { name: 'Save profile' })).toBeVisible();

  const secondPage = await openApp(undefined, invitePath);
  await expect(secondPage.getByText('This invite was already used.')).toBeVisible();
});

test('a pasted invite code lets the invitee choose an open role', async ({ server, openApp }) => {
  const email = createEmail();
  await sendInvites(await openApp(await createAgency(server)), email, 'Let them choose');
  const page = await openApp();

  await enterInviteCode(page, ` ${(await readLinkToken(server, email)).toUpperCase()} `);
  await page.getByRole('radio', { name: 'Case manager' }).click();
  await joinOrganisation(page, 'Owen Fitzgerald');

  await expectHeading(page, 'Monitor');
  await expect(page.getByRole('tab', { name: 'Team' })).toHaveCount(0);
});

test('an invite link says so when it has expired', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const email = createEmail();
  await dana.api.post('/auth/invite', { email, role: 'provider' });
  const token = await readLinkToken(server, email);
  await server.setServerTime(getMondayTime('07:00', { days: 8 }));

  const page = await openApp(undefined, `/invite/${token}`);

  await expect(page.getByText('This invite has expired.')).toBeVisible();
});

test('an invite link opened while signed in replaces the session', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const email = createEmail();
  await dana.api.post('/auth/invite', { email, role: 'case_manager' });

  const page = await openApp(dana, `/invite/${await readLinkToken(server, email)}`);
  await expect(page.getByText('You’re signed in as Dana Kessler.')).toBeVisible();
  await joinOrganisation(page, 'Owen Fitzgerald');

  await pressButton(page, 'Settings');
  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('a forgotten password is reset by e-mail, which signs the old phone out', async ({
  server,
  openApp,
}) => {
  const priya = await createProvider(await createAgency(server));
  const oldPhone = await openApp(priya);
  await expectHeading(oldPhone, 'Open requests');
  const newPhone = await openApp();

  await pressButton(newPhone, 'Forgot password?');
  await fillField(newPhone, 'E-mail', priya.email);
  await pressButton(newPhone, 'Send reset link');
  await expect(newPhone.getByText('Check your e-mail.')).toBeVisible();
  await newPhone.goto(`/reset-password/${await readLinkToken(server, priya.email)}`);
  await fillField(newPhone, 'New password', NEW_PASSWORD);
  await pressButton(newPhone, 'Save and sign in');

  await expectHeading(newPhone, 'Open requests');
  await expect(oldPhone.getByText('Your session has ended.')).toBeVisible();
});

test('a lost phone is signed out from another one', async ({ server, openApp }) => {
  const priya = await createProvider(await createAgency(server));
  const lostPhone = await openApp(priya);
  const sparePhone = await openApp();
  await signIn(sparePhone, priya.email);

  await selectSetting(sparePhone, 'Sign out on all devices');
  await confirmSheet(sparePhone, 'Sign out everywhere');

  await expect(lostPhone.getByText('Your session has ended.')).toBeVisible();
  await expectHeading(sparePhone, 'HomeRounds');
  await expect(sparePhone.getByText('Your session has ended.')).toHaveCount(0);
});

test('a changed password signs the user in afterwards', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const page = await openApp(dana);

  await selectSetting(page, 'Change password');
  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Sign out');
  await confirmSheet(page, 'Sign out');
  await signIn(page, dana.email, NEW_PASSWORD);

  await expectHeading(page, 'Monitor');
});

test('closing an account hands its requests over and frees the address', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const owen = await createMember(dana, 'case_manager');
  const request = await createVisitRequest(owen);
  const [danaPage, owenPage] = [await openApp(dana), await openApp(owen)];

  await selectSetting(owenPage, 'Close account');
  await fillField(owenPage, 'Password', PASSWORD);
  await pressButton(owenPage, 'Continue');
  await expect(owenPage.getByText('1 unfinished request moves to a colleague.')).toBeVisible();
  await owenPage.getByRole('radio', { name: 'Dana Kessler' }).click();
  await confirmSheet(owenPage, 'Close my account');

  await expect(owenPage.getByText('Your account is closed')).toBeVisible();
  await expect(getMonitorRow(danaPage, request)).toBeVisible();
  await signUp(owenPage, owen.email);
});
