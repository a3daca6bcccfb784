import {
  confirmSheet,
  enterInviteCode,
  expectHeading,
  fillField,
  joinOrganisation,
  pressButton,
  selectSetting,
  signIn,
} from './steps/auth';
import { getMonitorRow } from './steps/monitor';
import { getOpenRequests } from './steps/provider';
import {
  addSuggestedSkill,
  openMember,
  openSkillList,
  openTeam,
  sendInvites,
  verifySkill,
} from './steps/team';
import {
  advanceVisit,
  createAgency,
  createEmail,
  createMember,
  createProvider,
  createVisitRequest,
  expect,
  test,
} from './support';

test('a request reaches a provider once the admin verifies its skill', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana, { verifiedSkills: [] });
  await createVisitRequest(dana);
  const [danaPage, priyaPage] = [await openApp(dana), await openApp(priya)];
  await expect(priyaPage.getByText('No matching requests')).toBeVisible();

  await verifySkill(danaPage, 'Priya Nair', 'Wound care');

  await expectHeading(danaPage, 'Providers · 1');
  await expect(getOpenRequests(priyaPage)).toHaveCount(1);
});

test('an admin adds, renames and removes skills, except one in use', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  await createVisitRequest(dana);
  const [page, priyaPage] = [await openApp(dana), await openApp(priya)];
  await openSkillList(page);

  await addSuggestedSkill(page, 'Blood draw');
  await fillField(page, 'New skill', 'iv  THERAPY');
  await pressButton(page, 'Add skill');
  await expect(page.getByText('“IV therapy” is already on the list.')).toBeVisible();

  await pressButton(page, 'Rename Wound care');
  await fillField(page, 'Skill name', 'Wound dressing');
  await confirmSheet(page, 'Save');
  await expect(getOpenRequests(priyaPage)).toContainText('Wound dressing');

  await pressButton(page, 'Remove Catheter care');
  await confirmSheet(page, 'Remove skill');
  await expectHeading(page, 'Your skills · 3');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await pressButton(page, 'Remove Wound dressing');
  await confirmSheet(page, 'Remove skill');
  await expect(page.getByText("can't be removed while request #")).toBeVisible();
});

test('a deactivated provider sees "Account disabled" until reactivated', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const request = await createVisitRequest(dana);
  await advanceVisit(priya, request, 'accept');
  const [danaPage, priyaPage] = [await openApp(dana), await openApp(priya)];

  await openMember(danaPage, 'Priya Nair');
  await pressButton(danaPage, 'Deactivate');
  await expect(danaPage.getByText('1 accepted visit returns to open.')).toBeVisible();
  await confirmSheet(danaPage, 'Deactivate');
  await expect(priyaPage.getByText('Account disabled')).toBeVisible();

  await pressButton(danaPage, 'Reactivate');
  await expect(danaPage.getByText('Priya Nair can sign in again')).toBeVisible();
  await signIn(priyaPage, priya.email);
  await expect(getOpenRequests(priyaPage)).toHaveCount(1);
});

test("a deactivated case manager's requests go to the chosen successor", async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const request = await createVisitRequest(await createMember(dana, 'case_manager'));
  const ruth = await createMember(dana, 'case_manager', { displayName: 'Ruth Okafor' });
  const [danaPage, ruthPage] = [await openApp(dana), await openApp(ruth)];

  await openMember(danaPage, 'Owen Fitzgerald');
  await pressButton(danaPage, 'Deactivate');
  await danaPage.getByRole('radio', { name: 'Ruth Okafor' }).click();
  await confirmSheet(danaPage, 'Deactivate');

  await expect(getMonitorRow(ruthPage, request)).toBeVisible();
});

test('sixty people are invited at once, then resent, revoked and sent a link', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const emails = Array.from({ length: 60 }, createEmail).sort();
  const [resentEmail, revokedEmail, sharedEmail] = emails as [string, string, string];
  const separators = [', ', ';', '\n', '\t'];
  const pastedText = emails
    .map((email, index) => email + separators[index % separators.length])
    .join('');
  const page = await openApp(dana);

  await sendInvites(page, `${pastedText} ${dana.email}, sam@lakeside`);
  await expect(page.getByText('60 invites sent.')).toBeVisible();
  await expect(page.getByText('On the team')).toBeVisible();
  await expect(page.getByText('Not an address')).toBeVisible();
  await pressButton(page, 'Done');
  await expectHeading(page, 'Invited · 60');

  const selectInviteAction = async (email: string, action: string) => {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByRole('button', { name: email }).click();
    await page.getByRole('button', { name: action }).click();
  };
  await selectInviteAction(resentEmail, 'Resend e-mail');
  await expect(page.getByText(`Invite sent to ${resentEmail}`)).toBeVisible();
  await expect.poll(() => server.readMail(resentEmail)).toHaveLength(2);

  await selectInviteAction(revokedEmail, 'Revoke invite');
  await confirmSheet(page, 'Revoke');
  await expectHeading(page, 'Invited · 59');

  await selectInviteAction(sharedEmail, 'Share link');
  const sharedText = await page.getByText(/Join Lakeside Home Health on HomeRounds/).innerText();
  const inviteePage = await openApp();
  await enterInviteCode(inviteePage, sharedText);
  await joinOrganisation(inviteePage, 'Grace Adeyemi');
  await expect(page.getByRole('button', { name: 'Grace Adeyemi' })).toBeVisible();

  await pressButton(page, 'Show all 58');
  await page.getByRole('button', { name: resentEmail }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: emails.at(-1) })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('an admin grants admin rights, and the new admin can take them back', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const owen = await createMember(dana, 'case_manager');
  const [danaPage, owenPage] = [await openApp(dana), await openApp(owen)];

  await openMember(danaPage, 'Owen Fitzgerald');
  await danaPage.getByRole('button', { name: 'Make admin' }).click();
  await confirmSheet(danaPage, 'Make admin');

  await openMember(owenPage, 'Dana Kessler');
  await owenPage.getByRole('button', { name: 'Remove admin rights' }).click();
  await confirmSheet(owenPage, 'Remove rights');

  await expectHeading(danaPage, 'Monitor');
  await expect(danaPage.getByRole('tab', { name: 'Team' })).toHaveCount(0);
});

test('a case manager transfers all requests before leave, and an admin transfers them back', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const owen = await createMember(dana, 'case_manager');
  const ruth = await createMember(dana, 'case_manager', { displayName: 'Ruth Okafor' });
  const request = await createVisitRequest(owen);
  await createVisitRequest(owen, { patientName: 'Harold Finch' });
  const [owenPage, ruthPage] = [await openApp(owen), await openApp(ruth)];

  await selectSetting(owenPage, 'Transfer all requests');
  await owenPage.getByRole('radio', { name: 'Ruth Okafor' }).click();
  await confirmSheet(owenPage, 'Transfer');
  await expect(owenPage.getByText('2 requests transferred to Ruth Okafor')).toBeVisible();
  await expect(getMonitorRow(ruthPage, request)).toBeVisible();

  const danaPage = await openApp(dana);
  await openMember(danaPage, 'Ruth Okafor');
  await danaPage.getByRole('button', { name: 'Transfer all requests' }).click();
  await danaPage.getByRole('radio', { name: 'Owen Fitzgerald' }).click();
  await confirmSheet(danaPage, 'Transfer');
  await expect(getMonitorRow(ruthPage, request)).toHaveCount(0);
  await pressButton(owenPage, 'Back');
  await expect(getMonitorRow(owenPage, request)).toBeVisible();
});

test('an admin changes the check-in radius', async ({ server, openApp }) => {
  const page = await openApp(await createAgency(server));
  await openTeam(page);

  await page.getByRole('button', { name: 'Check-in radius' }).click();
  await pressButton(page, 'Increase Radius');
  await confirmSheet(page, 'Save');

  await expect(page.getByText('450 m from the patient’s address')).toBeVisible();
});
