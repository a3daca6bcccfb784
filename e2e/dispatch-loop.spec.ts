import { joinOrganisation, pressButton, readLinkToken, signUp } from './steps/auth';
import { getMonitorRow, getTimelineEntries, openRequest } from './steps/monitor';
import { acceptVisit, checkIn, completeVisit, setUpProfile, startTravel } from './steps/provider';
import { createRequestInApp } from './steps/request-form';
import { addSuggestedSkill, openSkillList, sendInvites, verifySkill } from './steps/team';
import { createEmail, expect, getMondayTime, test } from './support';

test('a new organisation takes its first visit from request to completion', async ({
  server,
  openApp,
}) => {
  test.slow();
  const nurseEmail = createEmail();
  const managerPage = await openApp();

  await test.step('the case manager signs up, lists a skill and invites a nurse', async () => {
    await signUp(managerPage, createEmail());
    await openSkillList(managerPage);
    await addSuggestedSkill(managerPage, 'Wound care');
    await pressButton(managerPage, 'Back');
    await sendInvites(managerPage, nurseEmail);
    await pressButton(managerPage, 'Done');
  });

  const nursePage = await openApp(undefined, `/invite/${await readLinkToken(server, nurseEmail)}`);
  await test.step('the nurse joins and sets up a profile', async () => {
    await joinOrganisation(nursePage, 'Priya Nair');
    await setUpProfile(nursePage);
  });

  const request =
    await test.step('the case manager verifies the skill and requests a visit', async () => {
      await verifySkill(managerPage, 'Priya Nair', 'Wound care');
      await managerPage.getByRole('tab', { name: 'Monitor' }).click();
      return { number: await createRequestInApp(managerPage) };
    });

  await test.step('the Monitor follows the nurse through the visit', async () => {
    const row = getMonitorRow(managerPage, request);
    await acceptVisit(nursePage);
    await expect(row).toContainText('Priya Nair');

    await server.setServerTime(getMondayTime('09:25'));
    await startTravel(nursePage);
    await expect(row).toContainText(/En route|Expected about/);

    await server.setServerTime(getMondayTime('10:05'));
    await nursePage.reload();
    await checkIn(nursePage);
    await expect(row).toContainText('Checked in');

    await server.setServerTime(getMondayTime('10:50'));
    await completeVisit(nursePage, 'Dressing changed, healing well.');
    await expect(row).toContainText('Completed');
  });

  await openRequest(managerPage, request);
  await expect(getTimelineEntries(managerPage)).toHaveCount(4);
  await expect(managerPage.getByText('Dressing changed, healing well.')).toBeVisible();
});
